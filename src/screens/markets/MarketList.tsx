import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Instrument } from '../../engine/instrument';
import { useSeriesDemand } from '../../state/hooks/useSeries';
import { useSetting } from '../../state/hooks/useUserData';
import { spacing } from '../../theme/layout';
import { PriceRefreshControl } from '../common/PriceRefreshControl';
import { MarketCard } from './MarketCard';
import { useSortedInstruments } from './useSortedInstruments';

const MIN_COLUMN_WIDTH = 350;
/** Half of the gap between two cards. */
const CARD_MARGIN = 5;

const renderCard: ListRenderItem<Instrument> = ({ item }) => (
  <View style={styles.item}>
    <MarketCard instrument={item} />
  </View>
);

export function MarketList({ instruments }: { instruments: readonly Instrument[] }): ReactNode {
  const { width } = useWindowDimensions();
  const scoreTimeframe = useSetting('scoreTimeframe');
  const sortedInstruments = useSortedInstruments(instruments);
  const listRef = useRef<FlashListRef<Instrument>>(null);

  useScrollToTop(listRef);
  useSeriesDemand(
    useMemo(
      () => ({
        instrumentIds: instruments.map(({ id }) => id),
        timeframes: [scoreTimeframe],
        priority: 'idle',
      }),
      [instruments, scoreTimeframe],
    ),
  );

  return (
    <FlashList
      ref={listRef}
      testID="market-list"
      data={sortedInstruments}
      keyExtractor={({ id }) => id}
      renderItem={renderCard}
      numColumns={Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH))}
      // Otherwise the viewport follows its first card to that card's new index after a sort.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PriceRefreshControl />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CARD_MARGIN, paddingBottom: spacing.xs },
  item: { paddingHorizontal: CARD_MARGIN, paddingBottom: 2 * CARD_MARGIN },
});
