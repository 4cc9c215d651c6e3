import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../../components/LocaleProvider';
import { Text } from '../../../components/Text';
import { BASE_SCORE, SCORE_WEIGHTS, type ScoreTerms } from '../../../engine/analysis/score';
import { formatNumber } from '../../../format/numbers';
import { radius, spacing } from '../../../theme/layout';
import { useTheme } from '../../../theme/ThemeProvider';

const TERMS: readonly { name: keyof ScoreTerms; label: string }[] = [
  { name: 'cloud', label: 'Cloud' },
  { name: 'tenkanVsKijun', label: 'Tenkan vs Kijun' },
  { name: 'priceVsKijun', label: 'Price vs Kijun' },
  { name: 'rsi', label: 'RSI' },
  { name: 'divergence', label: 'Divergence' },
];

const MAX_POINTS = Math.max(...Object.values(SCORE_WEIGHTS));

/** Grows from the middle of its track: to the right for positive `points`, otherwise to the left. */
function PointsBar({ points }: { points: number }): ReactNode {
  const { colors } = useTheme();
  const widthPct = (Math.abs(points) / MAX_POINTS) * 50;
  const leftPct = points > 0 ? 50 : 50 - widthPct;
  return (
    <View style={[styles.track, { backgroundColor: colors.surfaceElevated }]}>
      <View
        style={[
          styles.bar,
          { left: `${leftPct}%`, width: `${widthPct}%`, backgroundColor: colors.scoreRing },
        ]}
      />
      <View style={[styles.origin, { backgroundColor: colors.textMuted }]} />
    </View>
  );
}

interface TermRowProps {
  label: string;
  pointsText: string;
  bar?: ReactNode;
}

function TermRow({ label, pointsText, bar }: TermRowProps): ReactNode {
  return (
    <View accessible aria-label={`${label}: ${pointsText} points`} style={styles.row}>
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      {bar}
      <Text variant="number" align="right" style={styles.points}>
        {pointsText}
      </Text>
    </View>
  );
}

/** Lists the starting value and the five terms, which add up to the score. */
export function ScoreTermList({ terms }: { terms: ScoreTerms }): ReactNode {
  const locale = useLocale();
  return (
    <View style={styles.list}>
      <TermRow label="Every score starts at" pointsText={String(BASE_SCORE)} />
      {TERMS.map(({ name, label }) => (
        <TermRow
          key={name}
          label={label}
          pointsText={formatNumber(terms[name], locale, { maxDecimals: 0, isSigned: true })}
          bar={<PointsBar points={terms[name]} />}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  points: { minWidth: '14%' },
  track: { width: '44%', height: 6, justifyContent: 'center', borderRadius: radius.pill },
  bar: { position: 'absolute', height: '100%', borderRadius: radius.pill },
  origin: { position: 'absolute', alignSelf: 'center', width: 1, height: 12 },
});
