import { useLocale } from '../../components/LocaleProvider';
import { AssetLogo } from '../../components/Logo';
import { useConfirmation } from '../../components/sheet/useConfirmation';
import type { Position } from '../../engine/userData';
import { findInstrument } from '../../engine/watchlist';
import { formatPositionDeletion } from '../../format/portfolio';
import { useStores } from '../../state/StoresProvider';

/** Returns a function that asks whether to delete a position. */
export function usePositionDeleteConfirmation(): (position: Position) => Promise<boolean> {
  const { userData } = useStores();
  const locale = useLocale();
  const requestConfirmation = useConfirmation();

  return (position) => {
    const data = userData.getData();
    const { hideAmounts } = data.settings;
    const instrument = findInstrument(data, position.instrumentId);
    return requestConfirmation({
      figure: instrument && <AssetLogo asset={instrument} size={48} />,
      title: 'Delete this position?',
      message: formatPositionDeletion(position, {
        currency: position.currency,
        locale,
        hideAmounts,
      }),
      confirmLabel: 'Delete',
    });
  };
}
