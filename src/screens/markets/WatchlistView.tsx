import Star from 'lucide-react-native/icons/star';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { useSetting, useUserData } from '../../state/hooks/useUserData';
import { spacing } from '../../theme/layout';
import { EmptyState } from '../common/EmptyState';
import { ScoreTimeframeChip } from '../common/ScoreTimeframeChip';
import { MarketList } from './MarketList';
import { SortChip } from './SortChip';

function EmptyFavourites({ onShowAll }: { onShowAll: () => void }): ReactNode {
  return (
    <EmptyState
      icon={Star}
      title="No favourites yet"
      message="Tap the star on an instrument and Tenki tells you about its crosses, divergences and cloud breaks."
    >
      <Button label="Show all instruments" variant="secondary" onPress={onShowAll} />
    </EmptyState>
  );
}

export function WatchlistView(): ReactNode {
  const [filter, setFilter] = useState<'all' | 'favourites'>('all');
  const sort = useSetting('marketSort');
  const instruments = useUserData((data) =>
    data.instruments.filter(({ isFavourite }) => filter === 'all' || isFavourite),
  );

  return (
    <>
      <View style={styles.toolbar}>
        <View style={styles.chips}>
          <Chip label="All" isSelected={filter === 'all'} onPress={() => setFilter('all')} />
          <Chip
            label="Favourites"
            isSelected={filter === 'favourites'}
            onPress={() => setFilter('favourites')}
          />
        </View>
        <View style={styles.chips}>
          <ScoreTimeframeChip />
          <SortChip />
        </View>
      </View>
      {instruments.length === 0 ? (
        <EmptyFavourites onShowAll={() => setFilter('all')} />
      ) : (
        // The key starts a newly filtered or sorted list at its top.
        <MarketList key={`${filter}:${sort}`} instruments={instruments} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
  chips: { flexDirection: 'row', gap: 6 },
});
