import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { GLOSSARY, type TermId } from './glossary';
import { TermFigure } from './TermFigure';

const CALCULATION_TITLE = 'How it is calculated';

interface ExplanationProps {
  termId: TermId;
  /** Hides the calculation until the reader asks for it. */
  isBrief?: boolean;
}

/** The figure, the explanation and the calculation of one glossary term. */
export function Explanation({ termId, isBrief = false }: ExplanationProps): ReactNode {
  const [showsCalculation, setShowsCalculation] = useState(!isBrief);
  const { explanation, calculation } = GLOSSARY[termId];
  return (
    <View style={styles.column}>
      <TermFigure termId={termId} />
      <Text>{explanation}</Text>
      {showsCalculation ? (
        <View style={styles.calculation}>
          <Text role="heading" variant="overline" color="textMuted">
            {CALCULATION_TITLE}
          </Text>
          <Text>{calculation}</Text>
        </View>
      ) : (
        <View style={styles.disclosure}>
          <TextButton
            label={CALCULATION_TITLE}
            icon={ChevronDown}
            onPress={() => setShowsCalculation(true)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  calculation: { gap: spacing.xs, marginTop: spacing.xs },
  disclosure: { alignSelf: 'flex-start', marginTop: -spacing.md },
});
