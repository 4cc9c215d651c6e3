import { memo, type ReactNode } from 'react';

import { useSheet } from '../../../components/sheet/SheetProvider';
import { ANALYSIS_ITEM_TITLES, type AnalysisItemId } from '../../../format/analysisItems';
import { useSeries } from '../../../state/hooks/useSeries';
import { AnalysisSkeleton } from './AnalysisSkeleton';
import { ItemSections } from './ItemSections';
import { ItemSheetContent } from './ItemSheetContent';
import { LevelsSection } from './LevelsSection';
import { PanelCell, PanelGrid } from './PanelGrid';
import { PositionsSection } from './PositionsSection';
import { SummaryCard } from './SummaryCard';
import { SummaryText } from './SummaryText';
import { useAnalysisView, type AnalysisSelection } from './useAnalysisView';

interface AnalysisPanelProps extends AnalysisSelection {
  onExitReplay: () => void;
  onShowOnChart: (openTime: number) => void;
  /** `price` is exactly the level that the panel shows. */
  onCreateAlert: (price: number) => void;
}

/**
 * Explains the chart. It neither scrolls nor has outer padding, and it reads the stores itself;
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
      title: ANALYSIS_ITEM_TITLES[itemId],
      content: (
        <ItemSheetContent itemId={itemId} selection={selection} onShowOnChart={showOnChart} />
      ),
    });
  }

  if (!view) return errorKind ? null : <AnalysisSkeleton />;
  return (
    <PanelGrid>
      <PanelCell>
        <SummaryCard
          view={view}
          onExplainScore={() => explainItem('score')}
          onExitReplay={onExitReplay}
        >
          <SummaryText instrumentId={instrumentId} view={view} />
        </SummaryCard>
      </PanelCell>
      {view.analysis && (
        <ItemSections analysis={view.analysis} context={view.context} onExplain={explainItem} />
      )}
      <PanelCell>
        {currentAnalysis && (
          <LevelsSection
            instrumentId={instrumentId}
            analysis={currentAnalysis}
            title={view.context.isReplay ? 'Levels to watch now' : 'Levels to watch'}
            onCreateAlert={onCreateAlert}
          />
        )}
        <PositionsSection instrument={selection.instrument} />
      </PanelCell>
    </PanelGrid>
  );
});
