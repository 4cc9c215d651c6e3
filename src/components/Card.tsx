import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, shadow, spacing } from '../theme/layout';
import { useTheme } from '../theme/ThemeProvider';

interface CardProps extends ViewProps {
  /** False for rows that reach the card's edges. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...props}
      style={[
        styles.card,
        isPadded ? styles.padded : styles.clipped,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    />
  );
}

interface CardSegmentProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One item of a virtualised list. Consecutive segments look like one card with separators. */
export function CardSegment({ isFirst, isLast, style, ...props }: CardSegmentProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...props}
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: 1, boxShadow: shadow.card },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  segment: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSegment: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
