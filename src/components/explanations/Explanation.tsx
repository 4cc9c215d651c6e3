import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { Text } from '../Text';
import { TextButton } from '../TextButton';
import { GLOSSARY, type TermId } from './glossary';
import { TermFigure } from './TermFigure';

const CALCULATION_TITLE = 'How it is calculated';

function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="overline" color="textMuted">
        {title}
      </Text>
      {children}
    </View>
  );
}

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
      <Section title="How to read it">
        <TermFigure termId={termId} />
        <Text>{explanation}</Text>
      </Section>
      {showsCalculation ? (
        <Section title={CALCULATION_TITLE}>
          {calculation.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Section>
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
  column: { gap: spacing.lg, marginTop: spacing.xs },
  section: { gap: spacing.sm },
  disclosure: { alignSelf: 'flex-start', marginTop: -spacing.lg },
});
