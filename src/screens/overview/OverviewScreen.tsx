import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { capitalizeText } from '../../format/text';
import { useUserData } from '../../state/hooks/useUserData';
import { spacing } from '../../theme/layout';
import { AddInstrumentButton } from '../common/AddInstrumentButton';
import { EmptyWatchlist } from '../common/EmptyWatchlist';
import { describeFeedAge } from '../common/priceFeed';
import { PriceFeedBanner } from '../common/PriceFeedBanner';
import { ScoreTimeframeChip } from '../common/ScoreTimeframeChip';
import { usePriceFeed } from '../common/usePriceFeed';
import { CloudLegend } from './CloudDots';
import { MAX_CELL_COUNT } from './gridLayout';
import { OverviewGrid } from './OverviewGrid';

/** From this window width, at the default text size, the legend fits beside the title. */
const INLINE_LEGEND_MIN_WIDTH = 800;

function OverviewHeader(): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const instrumentCount = useUserData((data) => data.instruments.length);
  const feedAge = usePriceFeed(describeFeedAge) ?? '';
  const scope =
    instrumentCount > MAX_CELL_COUNT ? `first ${MAX_CELL_COUNT} of ${instrumentCount} · ` : '';
  const isLegendInline = width >= INLINE_LEGEND_MIN_WIDTH * fontScale;
  return (
    <>
      <ScreenHeader title="Overview" caption={capitalizeText(scope + feedAge)}>
        {isLegendInline && <CloudLegend />}
        <ScoreTimeframeChip />
        <AddInstrumentButton />
      </ScreenHeader>
      {!isLegendInline && (
        <View style={{ paddingBottom: spacing.sm }}>
          <CloudLegend />
        </View>
      )}
    </>
  );
}

export function OverviewScreen(): ReactNode {
  const instruments = useUserData((data) => data.instruments.slice(0, MAX_CELL_COUNT));
  if (instruments.length === 0) {
    return (
      <Screen>
        <ScreenHeader title="Overview" />
        <EmptyWatchlist />
      </Screen>
    );
  }
  return (
    <Screen>
      <OverviewHeader />
      <PriceFeedBanner />
      <OverviewGrid instruments={instruments} />
    </Screen>
  );
}
