import { useEffect, useState } from 'react';

import { getInstrumentId, type InstrumentDraft } from '../../engine/instrument';
import { toMarketError } from '../../market/MarketError';
import { usePrice, type PriceView } from '../../state/hooks/usePrice';
import { useInstrument, useSetting } from '../../state/hooks/useUserData';
import { useStores } from '../../state/StoresProvider';

export type FormPrice = Pick<PriceView, 'status' | 'price' | 'errorKind'>;

const LOADING_PRICE: FormPrice = { status: 'loading', price: null, errorKind: null };

/** Requests the price of `instrument` once. The quote store holds watched instruments only. */
function useUnwatchedPrice(instrument: InstrumentDraft | null): FormPrice {
  const { gateway } = useStores();
  const fallbackEnabled = useSetting('fallbackEnabled');
  const [prices, setPrices] = useState<ReadonlyMap<InstrumentDraft | null, FormPrice>>(new Map());

  useEffect(() => {
    if (!instrument) return;
    const recordPrice = (price: FormPrice): void =>
      setPrices((currentPrices) => new Map(currentPrices).set(instrument, price));
    gateway.fetchQuote(instrument, { fallbackEnabled, lastAcceptedPrice: null }).then(
      ({ price }) => recordPrice({ status: 'live', price, errorKind: null }),
      (error: unknown) => {
        const { kind } = toMarketError(error, instrument.primarySource);
        recordPrice({ status: 'failed', price: null, errorKind: kind });
      },
    );
  }, [gateway, instrument, fallbackEnabled]);

  return prices.get(instrument) ?? LOADING_PRICE;
}

/** Returns the price of the form's instrument, which need not be in Markets yet. */
export function useFormPrice(instrument: InstrumentDraft | null): FormPrice {
  const instrumentId = instrument ? getInstrumentId(instrument) : '';
  const isWatched = useInstrument(instrumentId) !== null;
  const watchedPrice = usePrice(instrumentId);
  const unwatchedPrice = useUnwatchedPrice(isWatched ? null : instrument);
  return isWatched ? watchedPrice : unwatchedPrice;
}
