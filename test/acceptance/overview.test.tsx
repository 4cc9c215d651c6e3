import { screen, within } from '@testing-library/react-native';

import { MINUTE_MS } from '../../src/engine/timeframe';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { alignClosedCandles, createFlatCandles } from '../fixtures/candles';
import { buildInstruments } from '../fixtures/userData';
import { createWatchlistServices, getCard, getCardIds } from '../support/marketsSteps';
import { advanceTime, openTab, pressButton, renderApp, TABLET_WINDOW } from '../support/renderApp';

async function openOverview(services: FakeServices) {
  await renderApp(services, TABLET_WINDOW);
  await openTab('Overview');
}

describe('acceptance check 11: the tablet overview', () => {
  test('the first 25 of 30 pairs are shown', async () => {
    await openOverview(createFakeServices({ instruments: buildInstruments(30) }));

    expect(getCardIds()).toEqual(buildInstruments(25).map(({ id }) => id));
    expect(screen.getByText('First 25 of 30 · updated just now')).toBeOnTheScreen();
  });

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

    expect(within(getCard('BTC/USDT')).getByText('cached')).toBeOnTheScreen();
  });

  test('pressing a cell opens its instrument', async () => {
    await openOverview(createWatchlistServices(['BTC/USDT']));

    await pressButton(/^BTC\/USDT, /);

    expect(screen.getByText('What the chart says')).toBeOnTheScreen();
  });
});
