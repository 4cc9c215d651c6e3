import { EXCHANGE_IDS, type Pair } from '../../engine/instrument';
import { addInstrument } from '../../state/actions/instrumentActions';
import type { Stores } from '../../state/createStores';

/** Adds `pair` on the default exchange, or on the first other one that answers when that fails. */
export async function addStarterPair(stores: Stores, pair: Pair): Promise<void> {
  const { defaultSource } = stores.userData.getData().settings;
  const draft = { ...pair, kind: 'crypto', primarySource: defaultSource } as const;
  stores.gateway.endCooldowns();
  const quote = await stores.gateway.fetchQuote(draft, {
    fallbackEnabled: true,
    lastAcceptedPrice: null,
  });
  const primarySource = EXCHANGE_IDS.find((id) => id === quote.source) ?? defaultSource;
  await addInstrument(stores, { ...draft, primarySource });
}
