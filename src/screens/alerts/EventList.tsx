import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardSegment } from '../../components/Card';
import { SectionTitle } from '../../components/list/SectionTitle';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { NOT_ADVICE_LINE } from '../../format/labels';
import { useSetting } from '../../state/hooks/useUserData';
import { spacing } from '../../theme/layout';
import { PriceRefreshControl } from '../common/PriceRefreshControl';
import { AlertRow } from './AlertRow';
import { EmptyAlertSection, EmptySignalSection } from './emptyStates';
import type { ListItem } from './listItems';
import { SignalRow } from './SignalRow';

function Note({ text }: { text: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted" style={styles.note}>
      {text}
    </Text>
  );
}

function AlertNote(): ReactNode {
  const text = useSetting('backgroundChecks')
    ? 'Your device decides when background checks run.'
    : 'Background checks are off, so Tenki checks only while it is open.';
  return <Note text={text} />;
}

function renderListItem(item: ListItem, onShowAll: () => void): ReactElement {
  switch (item.type) {
    case 'title':
      return (
        <View style={styles.title}>
          <SectionTitle title={item.title} />
        </View>
      );
    case 'alert':
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <AlertRow alert={item.alert} isNew={item.isNew} />
        </CardSegment>
      );
    case 'signal':
      return (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <SignalRow signal={item.signal} isNew={item.isNew} />
        </CardSegment>
      );
    case 'showAll':
      return <TextButton label={`Show all ${item.alertCount} alerts`} onPress={onShowAll} />;
    case 'noAlerts':
      return <EmptyAlertSection />;
    case 'noSignals':
      return <EmptySignalSection />;
    case 'alertNote':
      return <AlertNote />;
    case 'signalNote':
      return <Note text={NOT_ADVICE_LINE} />;
  }
}

interface EventListProps {
  items: readonly ListItem[];
  onShowAll: () => void;
}

export function EventList({ items, onShowAll }: EventListProps): ReactNode {
  const listRef = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => renderListItem(item, onShowAll)}
      // Otherwise the viewport follows a row that a trigger moves to the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<PriceRefreshControl />}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  title: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  note: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
