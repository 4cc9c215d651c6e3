import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/list/ListRow';
import { ListSection } from '../../components/list/ListSection';
import { OptionRow } from '../../components/list/OptionRow';
import { Pill } from '../../components/Pill';
import { useSheet } from '../../components/sheet/SheetProvider';
import { Skeleton } from '../../components/Skeleton';
import { getPairId, type InstrumentDraft } from '../../engine/instrument';
import { listCurrencyPairs, type PairDraft } from '../../engine/portfolio/currencyPairs';
import { SOURCE_NAMES } from '../../format/labels';
import { describeMarketError } from '../../market/describeMarketError';
import { useSymbolLists } from '../../state/hooks/useSymbolLists';
import { useUserData } from '../../state/hooks/useUserData';

interface CurrencyPickerProps {
  selectedPair: PairDraft;
  onSelect: (pair: InstrumentDraft) => void;
}

/** The sheet that lists the currencies in which the coin of `selectedPair` trades. */
export function CurrencyPicker({ selectedPair, onSelect }: CurrencyPickerProps): ReactNode {
  const { closeSheet } = useSheet();
  const instruments = useUserData((data) => data.instruments);
  const { symbolsByExchange, errors, isLoading, retryFailed } = useSymbolLists();
  const [firstError] = errors;

  return (
    <>
      {firstError && !isLoading && (
        <Banner
          icon={CloudOff}
          title="Some currencies may be missing"
          message={`${describeMarketError(firstError)}.`}
          action={{ label: 'Retry', onPress: retryFailed }}
        />
      )}
      <ListSection footnote="Choose the currency you paid in. The price you entered isn’t converted.">
        {listCurrencyPairs(selectedPair, instruments, symbolsByExchange).map((pair) => (
          <OptionRow
            key={pair.quote}
            title={pair.quote}
            subtitle={`${getPairId(pair)} on ${SOURCE_NAMES[pair.primarySource]}`}
            isChecked={pair.quote === selectedPair.quote}
            onPress={() => {
              closeSheet();
              onSelect(pair);
            }}
          >
            {instruments.some(({ id }) => id === getPairId(pair)) && <Pill label="In Markets" />}
          </OptionRow>
        ))}
        {isLoading && (
          <ListRow
            accessible
            aria-label="Loading more currencies"
            title={<Skeleton width={160} height={16} />}
          />
        )}
      </ListSection>
    </>
  );
}
