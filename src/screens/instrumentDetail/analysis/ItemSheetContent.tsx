import type { ReactNode } from 'react';

import { Text } from '../../../components/Text';
import type { AnalysisItemId } from '../../../format/analysisItems';
import { formatItemStatement } from '../../../format/analysisStatements';
import { useAnalysisView, type AnalysisSelection } from './useAnalysisView';

interface ItemSheetContentProps {
  itemId: AnalysisItemId;
  selection: AnalysisSelection;
  onShowOnChart: (openTime: number) => void;
}

export function ItemSheetContent({ itemId, selection }: ItemSheetContentProps): ReactNode {
  const view = useAnalysisView(selection);
  return view?.analysis && <Text>{formatItemStatement(itemId, view.analysis, view.context)}</Text>;
}
