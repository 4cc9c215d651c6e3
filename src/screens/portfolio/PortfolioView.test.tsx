import { fireEvent, screen, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildPortfolioData } from '../../../test/fixtures/portfolio';
import { getPositionRow, renderPortfolio } from '../../../test/support/portfolioSteps';
import { advanceTime, pressButton, TABLET_WINDOW } from '../../../test/support/renderApp';
import { swipeRowLeft } from '../../../test/support/swipeRow';
import { MINUTE_MS } from '../../engine/timeframe';

const BTC_POSITION = { instrumentId: 'BTC/USDT', quantity: 0.5, avgPrice: 50_000 };
const ETH_POSITION = { instrumentId: 'ETH/USDT', quantity: 2, avgPrice: 4000 };
const EUR_POSITION = { instrumentId: 'BTC/EUR', quantity: 0.1, avgPrice: 50_000 };
/** Has no price, because the fake device holds no stock key. */
const STOCK_POSITION = { instrumentId: 'AAPL', quantity: 25, avgPrice: 200 };

function createServices(...positions: (typeof BTC_POSITION)[]) {
  return createFakeServices(buildPortfolioData(positions));
}

function getTotal(currency: string) {
  return screen.getByLabelText(new RegExp(`^Total in ${currency},`));
}

describe('totals', () => {
  test('each currency has its own total', async () => {
    await renderPortfolio(createServices(EUR_POSITION, BTC_POSITION, ETH_POSITION));

    expect(getTotal('USDT')).toHaveTextContent(/39,300\.00.*\+6,300\.00 · \+19\.09%All time/);
    expect(getTotal('EUR')).toHaveTextContent(/6,000\.00.*\+1,000\.00 · \+20\.00%All time/);
  });

  test('a tablet shows the allocation beside the positions', async () => {
    await renderPortfolio(createServices(BTC_POSITION, ETH_POSITION), TABLET_WINDOW);

    expect(screen.getByLabelText('Allocation: BTC 83%, ETH 17%')).toBeOnTheScreen();
    expect(within(screen.getByTestId('position-list')).queryByLabelText(/^Allocation/)).toBeNull();
  });

  test('a position without a price shows a dash, and the total says that it is excluded', async () => {
    await renderPortfolio(createServices(BTC_POSITION, STOCK_POSITION));

    expect(getPositionRow('AAPL')).toHaveTextContent(/— USD.*key needed/);
    expect(screen.getByText('Excludes 1 position without a price.')).toBeOnTheScreen();
  });

  test('a total that waits for its first price is busy, not incomplete', async () => {
    const services = createServices(BTC_POSITION);
    services.market.delaySource('binance', 3000);

    await renderPortfolio(services);

    expect(getTotal('USDT')).toBeBusy();
    expect(screen.queryByText(/^Excludes/)).toBeNull();
  });
});

describe('prices', () => {
  test('pulling to refresh updates the row and the total', async () => {
    const { services } = await renderPortfolio(createServices(BTC_POSITION, ETH_POSITION));
    services.market.setPrice('BTC/USDT', 70_000);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await advanceTime();

    expect(getPositionRow('BTC/USDT')).toHaveTextContent(/35,000\.00 USDT/);
    expect(getTotal('USDT')).toHaveTextContent(/41,800\.00/);
  });

  test('a changed price re-renders only the rows of its instrument', async () => {
    const { services } = await renderPortfolio(createServices(BTC_POSITION, ETH_POSITION));
    // Every render gives an element a new props object.
    const btcRowProps = getPositionRow('BTC/USDT').props;
    const ethRowProps = getPositionRow('ETH/USDT').props;

    services.market.setPrice('BTC/USDT', 70_000);
    await advanceTime(MINUTE_MS);

    expect(getPositionRow('BTC/USDT').props).not.toBe(btcRowProps);
    expect(getPositionRow('ETH/USDT').props).toBe(ethRowProps);
  });

  test('offline, the profit uses the last price and is marked as cached', async () => {
    const { services } = await renderPortfolio(createServices(BTC_POSITION));

    services.market.disconnectNetwork();
    await advanceTime(MINUTE_MS);

    expect(getPositionRow('BTC/USDT')).toHaveAccessibleName(/\+7,500\.00 · \+30\.0%, cached$/);
    expect(screen.getByText('Uses cached prices, as of 09:41.')).toBeOnTheScreen();
  });

  test('offline, the totals of two currencies share one note', async () => {
    const { services } = await renderPortfolio(createServices(BTC_POSITION, EUR_POSITION));

    services.market.disconnectNetwork();
    await advanceTime(MINUTE_MS);

    expect(screen.getAllByText(/^Uses cached prices/)).toHaveLength(1);
  });
});

describe('the filter', () => {
  test('Stocks leaves out the rows and totals of crypto', async () => {
    await renderPortfolio(createServices(BTC_POSITION, STOCK_POSITION));

    await pressButton('Stocks');

    expect(getPositionRow('AAPL')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/USDT/)).toHaveLength(0);
  });

  test('says when no position matches it', async () => {
    await renderPortfolio(createServices(BTC_POSITION));

    await pressButton('Stocks');

    expect(screen.getByRole('heading', { name: 'No stock positions' })).toBeOnTheScreen();
  });
});

describe('hidden amounts', () => {
  /** The quantity, value, profit and 24 h change of `BTC_POSITION`. */
  const ANY_AMOUNT = /0\.5 |32,500|7,500|792\.68/;

  test('appear in no text and no accessibility label', async () => {
    await renderPortfolio(createServices(BTC_POSITION));

    await pressButton('Hide amounts');

    expect(screen.queryAllByText(ANY_AMOUNT, { includeHiddenElements: true })).toHaveLength(0);
    expect(screen.queryAllByLabelText(ANY_AMOUNT)).toHaveLength(0);
  });

  test('return with Show amounts', async () => {
    await renderPortfolio(
      createFakeServices(buildPortfolioData([BTC_POSITION], { hideAmounts: true })),
    );

    await pressButton('Show amounts');

    expect(getTotal('USDT')).toHaveTextContent(/32,500\.00.*792\.68.*7,500\.00/);
  });
});

describe('a row', () => {
  test('is deleted by a swipe and a confirmation', async () => {
    await renderPortfolio(createServices(BTC_POSITION));

    await swipeRowLeft('position-1');
    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Record your first position' })).toBeOnTheScreen();
  });

  test('offers its chart as an accessibility action', async () => {
    await renderPortfolio(createServices(BTC_POSITION));

    fireEvent(getPositionRow('BTC/USDT'), 'accessibilityAction', {
      nativeEvent: { actionName: 'openChart' },
    });
    await advanceTime();

    expect(screen.getByText('What the chart says')).toBeOnTheScreen();
  });
});
