import { useNavigation } from '@react-navigation/native';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import Star from 'lucide-react-native/icons/star';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useLocale } from '../../components/LocaleProvider';
import { AssetLogo } from '../../components/Logo';
import { useConfirmation } from '../../components/sheet/useConfirmation';
import type { Instrument } from '../../engine/instrument';
import { formatDeletionSummary } from '../../format/deletionSummary';
import type { StackNavigation } from '../../navigation/routes';
import { deleteInstrument, setFavourite } from '../../state/actions/instrumentActions';
import { useStores } from '../../state/StoresProvider';
import { playHaptic } from '../../theme/haptics';
import { useActionRunner } from '../common/useActionRunner';
import { useMenuSheet } from '../common/useMenuSheet';

export interface InstrumentActions {
  favouriteLabel: string;
  openDetail: () => void;
  toggleFavourite: () => void;
  requestDeletion: () => void;
  /** Offers the swipe actions without a swipe. */
  openMenu: () => void;
}

export function useInstrumentActions(instrument: Instrument): InstrumentActions {
  const stores = useStores();
  const locale = useLocale();
  const navigation = useNavigation<StackNavigation>();
  const openMenuSheet = useMenuSheet();
  const requestConfirmation = useConfirmation();
  const runAction = useActionRunner();
  const { id: instrumentId, displaySymbol, isFavourite } = instrument;
  const favouriteLabel = isFavourite ? 'Remove from favourites' : 'Add to favourites';

  function toggleFavourite(): void {
    runAction(() => setFavourite(stores, instrumentId, !isFavourite));
  }

  function requestDeletion(): void {
    runAction(async () => {
      const isConfirmed = await requestConfirmation({
        figure: <AssetLogo asset={instrument} size={48} />,
        title: `Delete ${displaySymbol}?`,
        message: formatDeletionSummary(instrument, stores.userData.getData(), locale),
        confirmLabel: 'Delete',
      });
      if (isConfirmed) await deleteInstrument(stores, instrumentId);
    });
  }

  function openMenu(): void {
    playHaptic('threshold');
    openMenuSheet(displaySymbol, [
      { label: favouriteLabel, icon: Star, onPress: toggleFavourite },
      {
        label: 'Reorder list',
        icon: ListOrdered,
        onPress: () => navigation.navigate('ReorderInstruments'),
      },
      { label: 'Delete', icon: Trash2, color: 'loss', onPress: requestDeletion },
    ]);
  }

  return {
    favouriteLabel,
    openDetail: () => navigation.navigate('InstrumentDetail', { instrumentId }),
    toggleFavourite,
    requestDeletion,
    openMenu,
  };
}
