import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SegmentedControl, type Segment } from '../../components/SegmentedControl';
import { capitalizeText } from '../../format/text';
import type { MarketsView } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/layout';
import { AddInstrumentButton } from '../common/AddInstrumentButton';
import { describeFeedAge } from '../common/priceFeed';
import { useManualRefresh } from '../common/useManualRefresh';
import { usePriceFeed } from '../common/usePriceFeed';
import { PortfolioHeaderActions } from '../portfolio/PortfolioHeaderActions';

/** From this window width, the view switch fits beside the title. */
const INLINE_SWITCH_MIN_WIDTH = 700;

const VIEW_SEGMENTS: readonly Segment<MarketsView>[] = [
  { value: 'markets', label: 'Markets' },
  { value: 'portfolio', label: 'Portfolio' },
];

interface MarketsHeaderProps {
  view: MarketsView;
  onChangeView: (view: MarketsView) => void;
}

export function MarketsHeader({ view, onChangeView }: MarketsHeaderProps): ReactNode {
  const isSwitchInline = useWindowDimensions().width >= INLINE_SWITCH_MIN_WIDTH;
  const feedAge = usePriceFeed(describeFeedAge);
  const { isRefreshing, startRefresh } = useManualRefresh();
  const ageCaption = feedAge === null ? undefined : capitalizeText(feedAge);
  const viewSwitch = (
    <SegmentedControl segments={VIEW_SEGMENTS} value={view} onChange={onChangeView} />
  );

  return (
    <>
      <ScreenHeader title="Tenki" caption={isRefreshing ? 'Updating…' : ageCaption}>
        {isSwitchInline && <View style={styles.inlineSwitch}>{viewSwitch}</View>}
        <View style={styles.actions}>
          {view === 'markets' && feedAge !== null && (
            <IconButton icon={RefreshCw} label="Refresh prices" onPress={startRefresh} />
          )}
          {view === 'markets' ? <AddInstrumentButton /> : <PortfolioHeaderActions />}
        </View>
      </ScreenHeader>
      {!isSwitchInline && <View style={styles.stackedSwitch}>{viewSwitch}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  inlineSwitch: { width: 300, marginRight: spacing.sm },
  stackedSwitch: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  // Reserves two buttons' width, so that the inline switch does not move between the views.
  actions: {
    minWidth: 2 * MIN_TOUCH_SIZE + spacing.xs,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
