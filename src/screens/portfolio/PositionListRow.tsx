import { useNavigation } from '@react-navigation/native';
import ChartCandlestick from 'lucide-react-native/icons/chart-candlestick';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactNode } from 'react';
import type { AccessibilityProps } from 'react-native';

import { CardSegment } from '../../components/Card';
import { ListRow } from '../../components/list/ListRow';
import { AssetLogo } from '../../components/Logo';
import { SwipeRow } from '../../components/SwipeRow';
import type { PositionEntry } from '../../engine/portfolio/currencyGroups';
import { calculateValuation } from '../../engine/portfolio/valuation';
import { describePosition } from '../../format/portfolio';
import type { StackNavigation } from '../../navigation/routes';
import { deletePosition } from '../../state/actions/positionActions';
import { usePrice } from '../../state/hooks/usePrice';
import { useStores } from '../../state/StoresProvider';
import { PositionFigures } from '../common/PositionFigures';
import { useActionRunner } from '../common/useActionRunner';
import { useAmountOptions } from '../common/useAmountOptions';
import { usePositionDeleteConfirmation } from '../common/usePositionDeleteConfirmation';

const ACCESSIBILITY_ACTIONS = [
  { name: 'openChart', label: 'Open chart' },
  { name: 'delete', label: 'Delete' },
];

interface PricedRowProps extends PositionEntry, Pick<AccessibilityProps, 'onAccessibilityAction'> {
  onPress: () => void;
}

/** The only part of a row that a price change re-renders. */
function PricedRow({ position, instrument, ...handlers }: PricedRowProps): ReactNode {
  const { status, price } = usePrice(instrument.id);
  const options = useAmountOptions(position.currency);
  const valuation =
    price === null ? null : calculateValuation(position, { price, changePct: null });
  return (
    <ListRow
      {...handlers}
      aria-label={describePosition(position, valuation, status, options)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      leading={<AssetLogo asset={instrument} />}
      title={
        <PositionFigures
          position={position}
          instrument={instrument}
          valuation={valuation}
          status={status}
          options={options}
        />
      }
    />
  );
}

export interface PositionListItem extends PositionEntry {
  isFirst: boolean;
  isLast: boolean;
}

/** A tap edits the position. Swiping right opens its chart, and swiping left deletes it. */
export const PositionListRow = memo(function PositionListRow({
  position,
  instrument,
  isFirst,
  isLast,
}: PositionListItem): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const stores = useStores();
  const runAction = useActionRunner();
  const confirmDeletion = usePositionDeleteConfirmation();

  function openChart(): void {
    navigation.navigate('InstrumentDetail', { instrumentId: instrument.id });
  }

  function requestDeletion(): void {
    runAction(async () => {
      if (await confirmDeletion(position)) await deletePosition(stores, position.id);
    });
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <SwipeRow
        itemId={position.id}
        leadingAction={{
          label: 'Chart',
          icon: ChartCandlestick,
          tone: 'accent',
          onTrigger: openChart,
        }}
        trailingAction={{ label: 'Delete', icon: Trash2, tone: 'loss', onTrigger: requestDeletion }}
      >
        <PricedRow
          position={position}
          instrument={instrument}
          onPress={() => navigation.navigate('PositionEditor', { positionId: position.id })}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' ? requestDeletion() : openChart()
          }
        />
      </SwipeRow>
    </CardSegment>
  );
});
