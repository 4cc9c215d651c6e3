import { screen, within } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { VALID_STOCK_API_KEY } from '../fakes/FakeMarket';
import { DECIMAL_COMMA_LOCALE, DECIMAL_POINT_LOCALE } from '../fixtures/locales';
import {
  buildAlert,
  buildInstrument,
  buildInstruments,
  buildPosition,
  buildSignal,
} from '../fixtures/userData';
import { createChartServices, renderDetail, withinChart } from '../support/chartSteps';
import { createWatchlistServices, getCard, getCardIds } from '../support/marketsSteps';
import { enterNewPosition, getPositionRow, renderPortfolio } from '../support/portfolioSteps';
import {
  advanceTime,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  TABLET_WINDOW,
  typeText,
} from '../support/renderApp';
import { openStockKeyScreen, submitStockKey } from '../support/stockSteps';
import { swipeRowLeft } from '../support/swipeRow';

describe('acceptance check 9: stocks need a key', () => {
  async function openStockLookup() {
    await pressButton('Add your first pair');
    await pressElement('tab', 'Stock');
  }

  async function addStock(ticker: string) {
    await typeText('Ticker', ticker);
    await pressButton(`Add ${ticker}`);
  }

  test('adding a stock without a key is blocked with a message', async () => {
    await renderApp();

    await openStockLookup();

    expect(screen.getByText('Add a stock data key in Settings')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Ticker')).toBeNull();
  });

  test('after a valid key is saved in Settings, AAPL is added and charted', async () => {
    await openStockKeyScreen();

    await submitStockKey(VALID_STOCK_API_KEY);
    await openTab('Markets');
    await openStockLookup();
    await addStock('AAPL');
    await pressButton(/^AAPL, /);

    expect(withinChart('1h').getByRole('img')).toHaveAccessibleName(/^1 hour chart/);
    expect(withinChart('1h').getByTestId('candles-layer')).toBeOnTheScreen();
  });

  test('a key saved from the message lets the user continue adding the stock', async () => {
    await renderApp();
    await openStockLookup();

    await pressButton('Add key');
    await submitStockKey(VALID_STOCK_API_KEY);
    await addStock('AAPL');

    expect(getCard('AAPL')).toHaveAccessibleName(/240\.00/);
  });
});

describe('acceptance check 10: a position shows its profit, and the widget filter hides it', () => {
  describe.each([
    { locale: DECIMAL_POINT_LOCALE, quantity: '0.5', price: '50,000', pnl: '+7,500.00 · +30.0%' },
    { locale: DECIMAL_COMMA_LOCALE, quantity: '0,5', price: '50.000', pnl: '+7.500,00 · +30,0%' },
  ])('typed as $quantity at $price', ({ locale, quantity, price, pnl }) => {
    async function recordPosition() {
      const services = createFakeServices({ instruments: [buildInstrument('BTC/USDT')] });
      await renderPortfolio({ ...services, locale });
      await enterNewPosition(quantity, price);
      await typeText('Broker', 'Main');
      await pressButton('Save');
      await advanceTime(1000);
      return services;
    }

    test('the row shows the broker and the profit', async () => {
      await recordPosition();

      const row = within(getPositionRow('BTC/USDT'));
      expect(row.getByText('Main')).toBeOnTheScreen();
      expect(row.getByText(pnl)).toBeOnTheScreen();
    });

    test('the widget shows the position until its filter is Stocks', async () => {
      const { widgetSnapshots } = await recordPosition();

      await openTab('Settings');
      await pressElement('tab', 'Stocks');
      await advanceTime(1000);

      expect(widgetSnapshots.slice(-2)).toMatchObject([
        { filter: 'all', topRows: [{ symbol: 'BTC', pnl: 7500 }] },
        { filter: 'stocks', totals: [], topRows: [] },
      ]);
    });
  });
});

describe('acceptance check 11: Overview and Detail on a tablet', () => {
  test('Overview shows the first 25 of 30 pairs', async () => {
    await renderApp(createFakeServices({ instruments: buildInstruments(30) }), TABLET_WINDOW);

    await openTab('Overview');

    expect(getCardIds()).toEqual(buildInstruments(25).map(({ id }) => id));
    expect(screen.getByText('First 25 of 30 · updated just now')).toBeOnTheScreen();
  });

  test('Detail shows four charts at once', async () => {
    await renderDetail(createChartServices(), { windowSize: TABLET_WINDOW });

    const charts = screen.getAllByLabelText(/ chart\. /);
    expect(charts.map((chart) => chart.props['aria-label'].split('.')[0])).toEqual([
      '5 minutes chart',
      '1 hour chart',
      '4 hours chart',
      '1 day chart',
    ]);
  });
});

describe('acceptance check 12: deleting an instrument', () => {
  async function requestDeletion() {
    const app = await renderApp(
      createWatchlistServices(['BTC/USDT', 'ETH/USDT'], {
        positions: [buildPosition()],
        alerts: [buildAlert()],
        signals: [buildSignal()],
      }),
    );
    await swipeRowLeft('BTC/USDT');
    return app;
  }

  test('a swipe asks first, and says what goes with the instrument', async () => {
    await requestDeletion();

    const message = 'This also deletes 1 position (0.5 BTC at Main), 1 price alert and 1 signal.';
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('confirming removes the card, its positions, its alerts and its signals', async () => {
    const { stores } = await requestDeletion();

    await pressButton('Delete');

    expect(getCardIds()).toEqual(['ETH/USDT']);
    expect(stores.userData.getData()).toMatchObject({ positions: [], alerts: [], signals: [] });
  });

  test('cancelling keeps the instrument', async () => {
    await requestDeletion();

    await pressButton('Cancel');

    expect(getCardIds()).toEqual(['BTC/USDT', 'ETH/USDT']);
  });

  test('a failed write is reported and keeps the instrument', async () => {
    const { services } = await requestDeletion();
    services.storage.isWriteFailing = true;

    await pressButton('Delete');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(getCardIds()).toEqual(['BTC/USDT', 'ETH/USDT']);
  });
});
