import Info from 'lucide-react-native/icons/info';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { SearchField } from '../../components/form/SearchField';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import {
  createStockDraft,
  getInstrumentId,
  MAX_INSTRUMENT_COUNT,
  type Instrument,
} from '../../engine/instrument';
import { parseStockTicker } from '../../engine/stockTicker';
import { INSTRUMENT_LIMIT_MESSAGE } from '../../engine/watchlist';
import type { StackScreenProps } from '../../navigation/routes';
import { useStores } from '../../state/StoresProvider';
import { spacing } from '../../theme/layout';
import { AddFooter } from './AddFooter';
import { CryptoSearch } from './CryptoSearch';
import { StockLookup } from './StockLookup';
import { usePairSearch } from './usePairSearch';
import { useStockAccess } from './useStockAccess';

const KIND_SEGMENTS: readonly Segment<Instrument['kind']>[] = [
  { value: 'crypto', label: 'Crypto' },
  { value: 'stock', label: 'Stock' },
];

const FIELD_PROPS = {
  crypto: { label: 'Search pairs', placeholder: 'Bitcoin, ETH or SOL/USDT' },
  stock: { label: 'Ticker', placeholder: 'Ticker, such as AAPL', autoCapitalize: 'characters' },
} as const;

const INVALID_TICKER_MESSAGE = 'Enter a ticker of up to 5 letters, such as AAPL or BRK.B.';

export function AddInstrumentScreen({ navigation }: StackScreenProps<'AddInstrument'>): ReactNode {
  const { userData } = useStores();
  // Read once, so that a new instrument is not shown as a duplicate while the screen slides out.
  const [watchedInstruments] = useState(() => userData.getData().instruments);
  const [kind, setKind] = useState<Instrument['kind']>('crypto');
  const [text, setText] = useState('');
  const query = text.trim();
  const pairSearch = usePairSearch(query, watchedInstruments);
  const stockAccess = useStockAccess();

  const ticker = stockAccess === 'available' ? parseStockTicker(query) : null;
  const stockDraft = ticker === null ? null : createStockDraft(ticker);
  const draft = kind === 'crypto' ? pairSearch.draft : stockDraft;
  const draftId = draft && getInstrumentId(draft);
  const isWatched = watchedInstruments.some(({ id }) => id === draftId);
  const isTickerInvalid = kind === 'stock' && query !== '' && ticker === null;
  const isListFull = watchedInstruments.length >= MAX_INSTRUMENT_COUNT;

  const header = (
    <>
      <ScreenHeader title="Add instrument" onClose={() => navigation.goBack()} />
      <View style={styles.controls}>
        <SegmentedControl segments={KIND_SEGMENTS} value={kind} onChange={setKind} />
        {(kind === 'crypto' || stockAccess === 'available') && (
          <SearchField
            {...FIELD_PROPS[kind]}
            autoFocus
            value={text}
            error={isTickerInvalid ? INVALID_TICKER_MESSAGE : null}
            onChangeText={setText}
          />
        )}
      </View>
    </>
  );
  // The key clears the error of a previous draft.
  const footer = draft && (
    <AddFooter key={draftId} draft={draft} isWatched={isWatched} isListFull={isListFull} />
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      {isListFull && (
        <Banner icon={Info} title="Your list is full" message={INSTRUMENT_LIMIT_MESSAGE} />
      )}
      {kind === 'crypto' ? (
        <CryptoSearch query={query} search={pairSearch} isSelectionWatched={isWatched} />
      ) : (
        <StockLookup access={stockAccess} selectedTicker={ticker} onSelectTicker={setText} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 10, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
