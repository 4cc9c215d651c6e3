import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FavouriteButton } from '../../../components/FavouriteButton';
import { IconButton } from '../../../components/IconButton';
import { BackButton } from '../../../components/ScreenHeader';
import type { Instrument } from '../../../engine/instrument';
import type { Timeframe } from '../../../engine/timeframe';
import { setFavourite } from '../../../state/actions/instrumentActions';
import { useStores } from '../../../state/StoresProvider';
import { spacing } from '../../../theme/layout';
import { useActionRunner } from '../../shared/useActionRunner';
import { InstrumentTitle } from './InstrumentTitle';

interface DetailHeaderProps extends PropsWithChildren {
  instrument: Instrument;
  timeframe: Timeframe;
  onBack: () => void;
  onAddAlert: () => void;
}

export function DetailHeader({
  instrument,
  timeframe,
  onBack,
  onAddAlert,
}: DetailHeaderProps): ReactNode {
  const stores = useStores();
  const runAction = useActionRunner();
  return (
    <View style={styles.header}>
      <BackButton onPress={onBack} />
      <View style={styles.title}>
        <InstrumentTitle instrument={instrument} timeframe={timeframe} />
      </View>
      <FavouriteButton
        symbol={instrument.displaySymbol}
        isFavourite={instrument.isFavourite}
        onChange={(isFavourite) =>
          runAction(() => setFavourite(stores, instrument.id, isFavourite))
        }
        variant="muted"
      />
      <IconButton icon={BellPlus} label="Add price alert" variant="primary" onPress={onAddAlert} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  title: { flex: 1 },
});
