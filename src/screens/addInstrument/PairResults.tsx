import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ListSection } from '../../components/list/ListSection';
import { OptionRow } from '../../components/list/OptionRow';
import { AssetLogo } from '../../components/Logo';
import { Pill } from '../../components/Pill';
import { SymbolText } from '../../components/SymbolText';
import { TextButton } from '../../components/TextButton';
import { MAX_SEARCH_RESULT_COUNT, type ListedPair } from '../../engine/symbolSearch';
import { SOURCE_NAMES } from '../../format/labels';
import { formatCount } from '../../format/text';
import { useInstrument } from '../../state/hooks/useUserData';
import type { PairSearch } from './usePairSearch';

const COLLAPSED_ROW_COUNT = 3;

function describeListing({ coinName, exchangeIds }: ListedPair): string {
  const exchanges =
    exchangeIds.length === 1
      ? SOURCE_NAMES[exchangeIds[0]]
      : formatCount(exchangeIds.length, 'exchange');
  return coinName === null ? exchanges : `${coinName} · ${exchanges}`;
}

interface PairRowProps {
  pair: ListedPair;
  isSelected: boolean;
  onPress: () => void;
}

function PairRow({ pair, isSelected, onPress }: PairRowProps): ReactNode {
  const isWatched = useInstrument(pair.pairId) !== null;
  const asset = { ...pair, kind: 'crypto' } as const;
  const listing = describeListing(pair);
  return (
    <OptionRow
      title={<SymbolText instrument={asset} />}
      subtitle={listing}
      leading={<AssetLogo asset={asset} />}
      accessibilityLabel={`${pair.pairId}, ${listing}${isWatched ? ', added' : ''}`}
      isChecked={isSelected}
      onPress={onPress}
    >
      {isWatched && <Pill label="Added" />}
    </OptionRow>
  );
}

/** Keeps only the rows up to a pressed pair, so that its data sources come into view below. */
function getVisiblePairs({ results, pressedPair }: PairSearch): readonly ListedPair[] {
  if (!pressedPair) return results;
  const endIndex = Math.max(COLLAPSED_ROW_COUNT, results.indexOf(pressedPair) + 1);
  return results.slice(endIndex - COLLAPSED_ROW_COUNT, endIndex);
}

export function PairResults({ search, title }: { search: PairSearch; title?: string }): ReactNode {
  const visiblePairs = getVisiblePairs(search);
  const isAtLimit = visiblePairs.length === MAX_SEARCH_RESULT_COUNT;
  return (
    <ListSection
      title={title}
      footnote={
        isAtLimit ? 'These are the closest matches. Keep typing to find others.' : undefined
      }
    >
      {visiblePairs.map((pair) => (
        <PairRow
          key={pair.pairId}
          pair={pair}
          isSelected={pair === search.selectedPair}
          onPress={() => {
            Keyboard.dismiss();
            search.setPressedPair(pair.pairId);
          }}
        />
      ))}
      {visiblePairs.length < search.results.length && (
        <TextButton
          label="Show more"
          icon={ChevronDown}
          onPress={() => search.setPressedPair(null)}
        />
      )}
    </ListSection>
  );
}
