import { useStoreSelector } from '../../state/hooks/useStoreSelector';
import { useStores } from '../../state/StoresProvider';

export type StockAccess = 'available' | 'key_needed' | 'not_configured';

/** An unreadable key is not a missing one: the ticker check reads it again and reports the cause. */
export function useStockAccess(): StockAccess {
  const { services, stockKey } = useStores();
  const isKeyAbsent = useStoreSelector(stockKey, ({ status }) => status === 'absent');
  if (services.stockSource === null) return 'not_configured';
  return isKeyAbsent ? 'key_needed' : 'available';
}
