import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { GLOSSARY } from '../../../components/explanations/glossary';
import { useSheet } from '../../../components/sheet/SheetProvider';
import type { AnalysisItemId } from '../../../format/analysisItems';
import { useSeries } from '../../../state/hooks/useSeries';
import { spacing } from '../../../theme/layout';
import { AnalysisSkeleton } from './AnalysisSkeleton';
import { ItemSections } from './ItemSections';
import { ItemSheetContent } from './ItemSheetContent';
import { LevelsSection } from './LevelsSection';
import { PositionsSection } from './PositionsSection';
import { SummaryCard } from './SummaryCard';
import { SummaryText } from './SummaryText';
import { useAnalysisView, type AnalysisSelection } from './useAnalysisView';

interface AnalysisPanelProps extends AnalysisSelection {
  onExitReplay: () => void;
  onShowOnChart: (openTime: number) => void;
  /** `price` is exactly the level that the panel shows, and needs no further rounding. */
  onCreateAlert: (price: number) => void;
}

/**
 * Explains the chart in a column that neither scrolls nor has outer padding. It reads the stores;
 * the screen makes the series demands. It is empty when the series failed and has no cache.
 */
export const AnalysisPanel = memo(function AnalysisPanel({
  onExitReplay,
  onShowOnChart,
  onCreateAlert,
  ...selection
}: AnalysisPanelProps): ReactNode {
  const instrumentId = selection.instrument.id;
  const { openSheet, closeSheet } = useSheet();
  const { analysis: currentAnalysis, errorKind } = useSeries(instrumentId, selection.timeframe);
  const view = useAnalysisView(selection);

  function showOnChart(openTime: number): void {
    closeSheet();
    onShowOnChart(openTime);
  }

  function explainItem(itemId: AnalysisItemId): void {
    openSheet({
      title: GLOSSARY[itemId].title,
      content: (
        <ItemSheetContent itemId={itemId} selection={selection} onShowOnChart={showOnChart} />
      ),
    });
  }

  if (!view) return errorKind ? null : <AnalysisSkeleton />;
  return (
    <View style={{ gap: spacing.lg }}>
      <SummaryCard
        view={view}
        onExplainScore={() => explainItem('score')}
        onExitReplay={onExitReplay}
      >
        <SummaryText instrumentId={instrumentId} view={view} />
      </SummaryCard>
      {view.analysis && (
        <ItemSections analysis={view.analysis} context={view.context} onExplain={explainItem} />
      )}
      {currentAnalysis && (
        <LevelsSection
          instrumentId={instrumentId}
          analysis={currentAnalysis}
          title={view.context.isReplay ? 'Levels to watch now' : 'Levels to watch'}
          onCreateAlert={onCreateAlert}
        />
      )}
      <PositionsSection instrument={selection.instrument} />
    </View>
  );
});
