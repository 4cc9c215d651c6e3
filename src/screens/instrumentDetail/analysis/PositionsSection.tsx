import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/list/ListRow';
import { ListSection } from '../../../components/list/ListSection';
import { useLocale } from '../../../components/LocaleProvider';
import { Text } from '../../../components/Text';
import { calculateValuation } from '../../../engine/portfolio/valuation';
import type { Position } from '../../../engine/userData';
import { formatPnl, formatQuantityAtPrice, formatValue } from '../../../format/valuation';
import type { StackNavigation } from '../../../navigation/routes';
import { usePrice } from '../../../state/hooks/usePrice';
import { useSetting, useUserData } from '../../../state/hooks/useUserData';
import { WrappingRow } from './WrappingRow';

interface PositionFiguresProps {
  position: Position;
  price: number | null;
}

function PositionFigures({ position, price }: PositionFiguresProps): ReactNode {
  const { currency, broker } = position;
  const options = { currency, locale: useLocale(), hideAmounts: useSetting('hideAmounts') };
  const valuation =
    price === null ? null : calculateValuation(position, { price, changePct: null });
  const pnl = formatPnl(valuation, options);
  return (
    <>
      <WrappingRow>
        <Text variant="numberHeading">
          {formatValue(valuation && valuation.value, options)}{' '}
          <Text variant="caption" color="textMuted">
            {currency}
          </Text>
        </Text>
        <Text variant="number" color={pnl.tone === 'neutral' ? 'textMuted' : pnl.tone}>
          {pnl.text}
        </Text>
      </WrappingRow>
      <WrappingRow>
        <Text variant="numberCaption" color="textMuted">
          {formatQuantityAtPrice(position, options)}
        </Text>
        <Text variant="caption" color="textMuted">
          {broker}
        </Text>
      </WrappingRow>
    </>
  );
}

export const PositionsSection = memo(function PositionsSection({
  instrumentId,
}: {
  instrumentId: string;
}): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const { price, cachedAt } = usePrice(instrumentId);
  const positions = useUserData((data) =>
    data.positions.filter((position) => position.instrumentId === instrumentId),
  );
  const isHeld = positions.length > 0;
  return (
    <ListSection
      title={positions.length > 1 ? 'Your positions' : 'Your position'}
      footnote={isHeld && cachedAt !== null ? 'Valued at the last known price.' : undefined}
    >
      {positions.map((position) => (
        <ListRow
          key={position.id}
          accessibilityHint="Edits the position"
          title={<PositionFigures position={position} price={price} />}
          onPress={() => navigation.navigate('PositionEditor', { positionId: position.id })}
        />
      ))}
      <ListRow
        leading={<Icon glyph={Plus} color="accent" />}
        title={
          <Text variant="bodyStrong" color="accent">
            {isHeld ? 'Record another position' : 'Record a position'}
          </Text>
        }
        onPress={() => navigation.navigate('PositionEditor', { instrumentId })}
      />
    </ListSection>
  );
});
