import { useCallback, useEffect, useState } from 'react';

import { EXCHANGE_IDS, type ExchangeId } from '../../engine/instrument';
import { toMarketError, type MarketError } from '../../market/MarketError';
import type { SymbolIndex } from '../../market/symbolCatalog';
import { useStores } from '../StoresProvider';

interface SymbolLists {
  /** Keeps its identity until another list arrives. */
  symbolsByExchange: Partial<Record<ExchangeId, SymbolIndex>>;
  /** One for each exchange whose list failed to load, in fallback order. */
  errors: readonly MarketError[];
  /** True until every exchange has answered or failed. */
  isLoading: boolean;
  retryFailed: () => void;
}

/** Loads the symbol list of every exchange, and re-renders as each one arrives. */
export function useSymbolLists(): SymbolLists {
  const { gateway } = useStores();
  const [symbolsByExchange, setSymbolsByExchange] = useState<SymbolLists['symbolsByExchange']>({});
  const [errorsByExchange, setErrorsByExchange] = useState<
    Partial<Record<ExchangeId, MarketError>>
  >({});

  const loadList = useCallback(
    (exchangeId: ExchangeId): void => {
      gateway.getSymbols(exchangeId).then(
        (symbols) => setSymbolsByExchange((lists) => ({ ...lists, [exchangeId]: symbols })),
        (cause: unknown) => {
          const error = toMarketError(cause, exchangeId);
          setErrorsByExchange((errors) => ({ ...errors, [exchangeId]: error }));
        },
      );
    },
    [gateway],
  );

  useEffect(() => EXCHANGE_IDS.forEach(loadList), [loadList]);

  function retryFailed(): void {
    gateway.endCooldowns();
    setErrorsByExchange({});
    EXCHANGE_IDS.filter((id) => errorsByExchange[id]).forEach(loadList);
  }

  return {
    symbolsByExchange,
    errors: EXCHANGE_IDS.flatMap((id) => errorsByExchange[id] ?? []),
    isLoading: EXCHANGE_IDS.some((id) => !symbolsByExchange[id] && !errorsByExchange[id]),
    retryFailed,
  };
}
