import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListRow } from '../../../components/list/ListRow';
import { ListSection } from '../../../components/list/ListSection';
import { OptionRow } from '../../../components/list/OptionRow';
import { ExchangeLogo } from '../../../components/Logo';
import { useSheet } from '../../../components/sheet/SheetProvider';
import { TextButton } from '../../../components/TextButton';
import { EXCHANGE_IDS, type ExchangeId, type Instrument } from '../../../engine/instrument';
import { SOURCE_NAMES } from '../../../format/labels';
import { describeMarketError } from '../../../market/describeMarketError';
import { setPrimarySource } from '../../../state/actions/instrumentActions';
import { useSymbolLists } from '../../../state/hooks/useSymbolLists';
import { useSetting } from '../../../state/hooks/useUserData';
import { useStores } from '../../../state/StoresProvider';
import { useActionRunner } from '../../common/useActionRunner';

const UNAVAILABLE_LOGO_OPACITY = 0.4;

interface SourcePickerProps {
  instrument: Instrument;
  onSelect: (exchangeId: ExchangeId) => void;
}

/** Lists every exchange. Only those whose symbol list has the pair can be selected. */
function SourcePicker({ instrument, onSelect }: SourcePickerProps): ReactNode {
  const { symbolsByExchange, errors, retryFailed } = useSymbolLists();
  const footnote = useSetting('fallbackEnabled')
    ? 'If your source fails, Tenki uses the next exchange that lists this pair.'
    : 'Fallback is off, so Tenki uses only the source you choose.';

  function renderRow(exchangeId: ExchangeId): ReactNode {
    const symbols = symbolsByExchange[exchangeId];
    const logo = <ExchangeLogo exchangeId={exchangeId} />;
    if (symbols?.has(instrument.id)) {
      return (
        <OptionRow
          key={exchangeId}
          title={SOURCE_NAMES[exchangeId]}
          subtitle={`Lists ${instrument.displaySymbol}`}
          accessibilityLabel={SOURCE_NAMES[exchangeId]}
          leading={logo}
          isChecked={exchangeId === instrument.primarySource}
          onPress={() => onSelect(exchangeId)}
        />
      );
    }
    const error = errors.find(({ source }) => source === exchangeId);
    const listingStatus = symbols ? `Doesn’t list ${instrument.displaySymbol}` : 'Checking…';
    return (
      <ListRow
        key={exchangeId}
        title={SOURCE_NAMES[exchangeId]}
        subtitle={error ? describeMarketError(error) : listingStatus}
        leading={<View style={{ opacity: UNAVAILABLE_LOGO_OPACITY }}>{logo}</View>}
      >
        {error && <TextButton label="Retry" onPress={retryFailed} />}
      </ListRow>
    );
  }

  return <ListSection footnote={footnote}>{EXCHANGE_IDS.map(renderRow)}</ListSection>;
}

/** Returns a function that opens the sheet in which the user chooses a pair's primary source. */
export function useSourcePicker(instrument: Instrument): () => void {
  const stores = useStores();
  const runAction = useActionRunner();
  const { openSheet, closeSheet } = useSheet();

  function selectSource(exchangeId: ExchangeId): void {
    closeSheet();
    runAction(() => setPrimarySource(stores, instrument.id, exchangeId));
  }

  return () =>
    openSheet({
      title: 'Data source',
      content: <SourcePicker instrument={instrument} onSelect={selectSource} />,
    });
}
