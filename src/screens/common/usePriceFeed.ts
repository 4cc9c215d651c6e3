import { useLocale } from '../../components/LocaleProvider';
import { useNow } from '../../components/useNow';
import { useStoreSelector } from '../../state/hooks/useStoreSelector';
import { useSetting, useUserData } from '../../state/hooks/useUserData';
import { getQuoteEntry } from '../../state/market/quoteEntry';
import { useStores } from '../../state/StoresProvider';
import type { PriceFeed } from './priceFeed';

/** Re-renders when the selection changes, not when a price does. */
export function usePriceFeed<Selection>(selector: (feed: PriceFeed) => Selection): Selection {
  const instruments = useUserData((data) => data.instruments);
  const fallbackEnabled = useSetting('fallbackEnabled');
  const now = useNow();
  const locale = useLocale();
  const symbols = instruments.map(({ displaySymbol }) => displaySymbol);
  return useStoreSelector(useStores().quotes, (entriesById) => {
    const entries = instruments.map(({ id }) => getQuoteEntry(entriesById, id));
    return selector({ symbols, entries, fallbackEnabled, now, locale });
  });
}
