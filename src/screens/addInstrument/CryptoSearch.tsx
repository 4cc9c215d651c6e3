import { range } from 'd3-array';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/list/ListRow';
import { ListSection } from '../../components/list/ListSection';
import { Skeleton } from '../../components/Skeleton';
import { StatusView } from '../../components/StatusView';
import { Text } from '../../components/Text';
import { EXCHANGE_IDS } from '../../engine/instrument';
import { SOURCE_NAMES } from '../../format/labels';
import { formatCount, formatList } from '../../format/text';
import { describeError } from '../common/describeError';
import { PairResults } from './PairResults';
import { SourceOptions } from './SourceOptions';
import type { PairSearch } from './usePairSearch';

const SKELETON_ROW_COUNT = 5;

interface CryptoSearchProps {
  query: string;
  search: PairSearch;
  /** A watched pair keeps its source, so none is offered. */
  isSelectionWatched: boolean;
}

function ResultsSkeleton({ title }: { title?: string }): ReactNode {
  return (
    <View accessible aria-label="Loading pairs" aria-busy>
      <ListSection title={title}>
        {range(SKELETON_ROW_COUNT).map((rowIndex) => (
          <ListRow
            key={rowIndex}
            leading={<Skeleton width={36} height={36} />}
            title={<Skeleton width="55%" height={16} />}
          />
        ))}
      </ListSection>
    </View>
  );
}

function SearchOutcome({ query, search }: Pick<CryptoSearchProps, 'query' | 'search'>): ReactNode {
  const { isLoading, symbolsByExchange } = search.lists;
  const title = query === '' ? 'Popular' : undefined;
  if (search.results.length > 0) return <PairResults search={search} title={title} />;
  if (isLoading) return <ResultsSkeleton title={title} />;
  if (query === '') return null;

  const searchedIds = EXCHANGE_IDS.filter((id) => symbolsByExchange[id]);
  const searchedNames = formatList(searchedIds.map((id) => SOURCE_NAMES[id]));
  return (
    <StatusView
      icon={SearchX}
      tone="neutral"
      title={`No pair matches “${query}”`}
      message={`Tenki searched ${searchedNames}. Try the coin’s code, such as BTC. For a share or an ETF, choose Stock.`}
    />
  );
}

export function CryptoSearch({ query, search, isSelectionWatched }: CryptoSearchProps): ReactNode {
  const { errors, isLoading, retryFailed } = search.lists;
  const causes = errors.map(describeError).join(' ');

  if (errors.length === EXCHANGE_IDS.length) {
    const isOffline = errors.every(({ kind }) => kind === 'network');
    return (
      <StatusView
        icon={CloudOff}
        tone="neutral"
        title="Couldn’t load the pairs"
        message={isOffline ? 'No exchange can be reached. Check your connection.' : causes}
      >
        <Button label="Retry" onPress={retryFailed} />
      </StatusView>
    );
  }

  return (
    <>
      <SearchOutcome query={query} search={search} />
      {search.selectedPair && search.draft && !isSelectionWatched && (
        <SourceOptions
          exchangeIds={search.selectedPair.exchangeIds}
          selectedSource={search.draft.primarySource}
          onSelect={search.setPreferredSource}
        />
      )}
      {isLoading && search.results.length > 0 && (
        <Text variant="caption" color="textMuted" align="center">
          Still searching other exchanges…
        </Text>
      )}
      {errors.length > 0 && (
        <Banner
          icon={CloudOff}
          title={`${formatCount(errors.length, 'exchange')} not searched`}
          message={causes}
          action={{ label: 'Retry', onPress: retryFailed }}
        />
      )}
    </>
  );
}
