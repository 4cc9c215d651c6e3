import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import type { TabScreenProps } from '../../navigation/routes';
import { useUserData } from '../../state/hooks/useUserData';
import { EmptyWatchlist } from '../common/EmptyWatchlist';
import { PriceFeedBanner } from '../common/PriceFeedBanner';
import { PortfolioView } from '../portfolio/PortfolioView';
import { MarketsHeader } from './MarketsHeader';
import { WatchlistView } from './WatchlistView';

export function MarketsScreen({ navigation, route }: TabScreenProps<'Markets'>): ReactNode {
  const view = route.params?.view ?? 'markets';
  const hasInstruments = useUserData((data) => data.instruments.length > 0);
  return (
    <Screen>
      <MarketsHeader
        view={view}
        onChangeView={(nextView) => navigation.setParams({ view: nextView })}
      />
      <PriceFeedBanner />
      {view === 'portfolio' && <PortfolioView />}
      {view === 'markets' && (hasInstruments ? <WatchlistView /> : <EmptyWatchlist />)}
    </Screen>
  );
}
