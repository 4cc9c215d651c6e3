import type { ReactNode } from 'react';

import { ListSection } from '../../../components/list/ListSection';
import type { AnalysisResult } from '../../../engine/analysis/analyzeCandles';
import {
  formatAnalysisItem,
  type AnalysisItemId,
  type ItemContext,
} from '../../../format/analysisItems';
import { ItemRow } from './ItemRow';
import { PanelCell } from './PanelGrid';
import { ScoreTermList } from './ScoreTermList';

const SIGN_ITEM_IDS = ['structure', 'cloud', 'kijun', 'cross', 'momentum', 'divergence'] as const;

interface ItemSectionsProps {
  analysis: AnalysisResult;
  context: ItemContext;
  onExplain: (itemId: AnalysisItemId) => void;
}

/** The seven items: six signs in one card, and the score below the terms that add up to it. */
export function ItemSections({ analysis, context, onExplain }: ItemSectionsProps): ReactNode {
  const renderItem = (itemId: AnalysisItemId): ReactNode => (
    <ItemRow
      key={itemId}
      item={formatAnalysisItem(itemId, analysis, context)}
      onPress={() => onExplain(itemId)}
    />
  );
  return (
    <>
      <PanelCell>
        <ListSection>{SIGN_ITEM_IDS.map(renderItem)}</ListSection>
      </PanelCell>
      <PanelCell>
        <ListSection title={`Why the score ${context.isReplay ? 'was' : 'is'} ${analysis.score}`}>
          <ScoreTermList terms={analysis.scoreTerms} />
          {renderItem('score')}
        </ListSection>
      </PanelCell>
    </>
  );
}
