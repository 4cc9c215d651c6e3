import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { PressableScale } from '../../../components/PressableScale';
import { ScoreRing } from '../../../components/ScoreRing';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useNow } from '../../../components/useNow';
import { formatAnalysisCaption } from '../../../format/analysisCaption';
import {
  formatHeadline,
  formatHistoryProgress,
  SHORT_HISTORY_TITLE,
} from '../../../format/headline';
import { NOT_ADVICE_LINE, TIMEFRAME_LABELS } from '../../../format/labels';
import { MISSING_VALUE } from '../../../format/numbers';
import { spacing } from '../../../theme/layout';
import type { AnalysisView } from './useAnalysisView';

export const SCORE_RING_SIZE = 64;

/** Three digits at this text scale are the widest that fit inside the ring. */
const MAX_SCORE_FONT_SCALE = 1.2;

interface SummaryCardProps extends PropsWithChildren {
  view: AnalysisView;
  onExplainScore: () => void;
  onExitReplay: () => void;
}

function SummaryTitles({ candles, analysis, context }: AnalysisView): ReactNode {
  const now = useNow();
  return (
    <View style={styles.titles}>
      <Text role="heading" variant="overline" color={context.isReplay ? 'accent' : 'textMuted'}>
        {context.isReplay ? 'What the chart said then' : 'What the chart says'}
      </Text>
      <Text variant="title">{analysis ? formatHeadline(analysis) : SHORT_HISTORY_TITLE}</Text>
      <Text variant="caption" color="textMuted">
        {analysis
          ? formatAnalysisCaption(candles.at(-1)!, context, now)
          : `${TIMEFRAME_LABELS[context.timeframe]} · ${formatHistoryProgress(candles.length)}`}
      </Text>
    </View>
  );
}

/** The score and the headline. Children are the sentences below them. */
export function SummaryCard({
  view,
  onExplainScore,
  onExitReplay,
  children,
}: SummaryCardProps): ReactNode {
  const score = view.analysis?.score ?? null;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <PressableScale
          aria-label={score === null ? 'Explain the score' : `Explain the score of ${score}`}
          onPress={onExplainScore}
        >
          <ScoreRing score={score} size={SCORE_RING_SIZE} strokeWidth={6}>
            <Text
              variant="numberTitle"
              color={score === null ? 'textMuted' : 'text'}
              maxFontSizeMultiplier={MAX_SCORE_FONT_SCALE}
            >
              {score ?? MISSING_VALUE}
            </Text>
          </ScoreRing>
        </PressableScale>
        <SummaryTitles {...view} />
      </View>
      {children}
      <Text variant="caption" color="textMuted">
        {NOT_ADVICE_LINE}
      </Text>
      {view.context.isReplay && (
        <View style={styles.exitReplay}>
          <TextButton label="Back to now" icon={ArrowRight} onPress={onExitReplay} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  titles: { flex: 1 },
  exitReplay: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginBottom: -spacing.md },
});
