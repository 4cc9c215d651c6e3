import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { AssetFilter } from '../../engine/instrument';
import { groupPositionsByCurrency, type PositionData } from '../../engine/portfolio/currencyGroups';
import { spacing } from '../../theme/layout';
import { PriceRefreshControl } from '../common/PriceRefreshControl';
import { PositionListRow, type PositionListItem } from './PositionListRow';
import { usePositionData } from './usePositionData';

function createListItems(data: PositionData, filter: AssetFilter): PositionListItem[] {
  const entries = groupPositionsByCurrency(data, filter).flatMap((group) => group.entries);
  return entries.map((entry, index) => ({
    ...entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
}

const renderRow: ListRenderItem<PositionListItem> = ({ item }) => <PositionListRow {...item} />;

interface PositionListProps {
  filter: AssetFilter;
  header?: ReactElement;
}

/** Reads no prices: each row reads its own, so a price change never re-renders the list. */
export function PositionList({ filter, header }: PositionListProps): ReactNode {
  const data = usePositionData();
  const items = useMemo(() => createListItems(data, filter), [data, filter]);
  const listRef = useRef<FlashListRef<PositionListItem>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList
      ref={listRef}
      testID="position-list"
      data={items}
      keyExtractor={({ position }) => position.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
      // Otherwise a filter change scrolls the totals away to keep the first row in place.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PriceRefreshControl />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
