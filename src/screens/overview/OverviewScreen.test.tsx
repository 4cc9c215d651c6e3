import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../test/fakes/createFakeServices';
import { alignClosedCandles, createFlatCandles } from '../../../test/fixtures/candles';
import {
  createWatchlistServices,
  getCard,
  getCardIds,
  getCardText,
} from '../../../test/support/marketsSteps';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  TABLET_WINDOW,
} from '../../../test/support/renderApp';
import { MINUTE_MS } from '../../engine/timeframe';

async function openOverview(services: FakeServices) {
  await renderApp(services, TABLET_WINDOW);
  await openTab('Overview');
}

test('a cell has the price, the score and the cloud position of each timeframe', async () => {
  const services = createWatchlistServices(['BTC/USDT']);
  const flatCandles = createFlatCandles(Array(100).fill(65_000));
  services.market.setCandles('BTC/USDT', '1h', alignClosedCandles(flatCandles, '1h'));

  await openOverview(services);

  expect(getCard('BTC/USDT')).toHaveAccessibleName(
    'BTC/USDT, 65,000.00, +2.50%, score 50, ' +
      '5 minutes above cloud, 1 hour inside cloud, 4 hours above cloud, 1 day above cloud',
  );
});

test('the cells keep the user’s order when Markets is sorted by change', async () => {
  const settings = { marketSort: 'change' } as const;
  const services = createWatchlistServices(['BTC/USDT', 'ETH/USDT'], { settings });
  services.market.setChangePct('ETH/USDT', 9);

  await openOverview(services);

  expect(getCardIds()).toEqual(['BTC/USDT', 'ETH/USDT']);
});

test('a failed poll marks a cell as cached', async () => {
  const services = createWatchlistServices(['BTC/USDT']);
  await openOverview(services);

  services.market.disconnectNetwork();
  await advanceTime(MINUTE_MS);

  expect(getCardText('cached')).toBeOnTheScreen();
});

test('pressing a cell opens its instrument', async () => {
  await openOverview(createWatchlistServices(['BTC/USDT']));

  await pressButton(/^BTC\/USDT, /);

  expect(screen.getByText('What the chart says')).toBeOnTheScreen();
});
