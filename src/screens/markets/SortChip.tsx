import { useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ListSection } from '../../components/list/ListSection';
import { OptionRow } from '../../components/list/OptionRow';
import { useSheet } from '../../components/sheet/SheetProvider';
import { MARKET_SORTS, type MarketSort } from '../../engine/userData';
import type { StackNavigation } from '../../navigation/routes';
import { useSetting } from '../../state/hooks/useUserData';
import { useSettingsUpdater } from '../common/useSettingsUpdater';

const SORT_TEXTS: Record<MarketSort, { title: string; subtitle: string }> = {
  manual: { title: 'My order', subtitle: 'As you arranged the list' },
  score: { title: 'Score', subtitle: 'Highest first' },
  change: { title: 'Change', subtitle: 'Biggest gain first' },
};

function SortOptions({ onReorder }: { onReorder: () => void }): ReactNode {
  const selectedSort = useSetting('marketSort');
  const { closeSheet } = useSheet();
  const saveSettings = useSettingsUpdater();

  function selectSort(marketSort: MarketSort): void {
    closeSheet();
    saveSettings({ marketSort });
  }

  return (
    <>
      <ListSection>
        {MARKET_SORTS.map((sort) => (
          <OptionRow
            key={sort}
            {...SORT_TEXTS[sort]}
            isChecked={sort === selectedSort}
            onPress={() => selectSort(sort)}
          />
        ))}
      </ListSection>
      <Button label="Reorder list" icon={ListOrdered} variant="secondary" onPress={onReorder} />
    </>
  );
}

export function SortChip(): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const sort = useSetting('marketSort');
  const { openSheet, closeSheet } = useSheet();

  function openReorderScreen(): void {
    closeSheet();
    navigation.navigate('ReorderInstruments');
  }

  return (
    <Chip
      accessibilityLabel={`Sort: ${SORT_TEXTS[sort].title}`}
      icon={ArrowUpDown}
      isSelected={sort !== 'manual'}
      onPress={() =>
        openSheet({ title: 'Sort by', content: <SortOptions onReorder={openReorderScreen} /> })
      }
    />
  );
}
