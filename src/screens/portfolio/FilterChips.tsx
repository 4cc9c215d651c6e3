import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ASSET_FILTERS, type AssetFilter } from '../../engine/instrument';
import { ASSET_FILTER_LABELS } from '../../format/labels';

interface FilterChipsProps {
  selectedFilter: AssetFilter;
  onSelect: (filter: AssetFilter) => void;
}

export function FilterChips({ selectedFilter, onSelect }: FilterChipsProps): ReactNode {
  return (
    <View style={styles.chips}>
      {ASSET_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={ASSET_FILTER_LABELS[filter]}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
