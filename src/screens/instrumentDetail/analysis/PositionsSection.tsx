import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactNode } from 'react';

import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/list/ListRow';
import { ListSection } from '../../../components/list/ListSection';
import { Text } from '../../../components/Text';
import type { Instrument } from '../../../engine/instrument';
import type { PositionEntry } from '../../../engine/portfolio/currencyGroups';
import { calculateValuation } from '../../../engine/portfolio/valuation';
import { describePosition } from '../../../format/portfolio';
import type { StackNavigation } from '../../../navigation/routes';
import { usePrice } from '../../../state/hooks/usePrice';
import { useUserData } from '../../../state/hooks/useUserData';
import { PositionFigures } from '../../common/PositionFigures';
import { useAmountOptions } from '../../common/useAmountOptions';

function PositionRow(entry: PositionEntry): ReactNode {
  const { position } = entry;
  const navigation = useNavigation<StackNavigation>();
  const options = useAmountOptions(position.currency);
  const { status, price } = usePrice(position.instrumentId);
  const valuation =
    price === null ? null : calculateValuation(position, { price, changePct: null });
  return (
    <ListRow
      aria-label={describePosition(position, valuation, status, options)}
      title={<PositionFigures {...entry} valuation={valuation} status={status} options={options} />}
      onPress={() => navigation.navigate('PositionEditor', { positionId: position.id })}
    />
  );
}

export const PositionsSection = memo(function PositionsSection({
  instrument,
}: {
  instrument: Instrument;
}): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const positions = useUserData((data) =>
    data.positions.filter((position) => position.instrumentId === instrument.id),
  );
  return (
    <ListSection title={positions.length > 1 ? 'Your positions' : 'Your position'}>
      {positions.map((position) => (
        <PositionRow key={position.id} position={position} instrument={instrument} />
      ))}
      <ListRow
        leading={<Icon glyph={Plus} color="accent" />}
        title={
          <Text variant="bodyStrong" color="accent">
            {positions.length > 0 ? 'Record another position' : 'Record a position'}
          </Text>
        }
        onPress={() => navigation.navigate('PositionEditor', { instrumentId: instrument.id })}
      />
    </ListSection>
  );
});
