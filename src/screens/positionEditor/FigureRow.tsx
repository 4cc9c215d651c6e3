import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/layout';

interface FigureRowProps {
  label: string;
  figure: string;
  color?: ColorName;
}

/** One line of a preview. A figure that does not fit beside its label moves below it. */
export function FigureRow({ label, figure, color }: FigureRowProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${figure}`} style={styles.row}>
      <Text color="textMuted">{label}</Text>
      <Text variant="number" color={color} align="right" style={styles.figure}>
        {figure}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  figure: { flexGrow: 1, flexShrink: 1 },
});
