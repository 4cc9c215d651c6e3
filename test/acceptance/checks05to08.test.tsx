import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '../../src/engine/timeframe';
import { createAlertServices } from '../support/alertServices';
import { holdChart, renderDetail } from '../support/chartSteps';
import { createWatchlistServices, getCard, getCardText } from '../support/marketsSteps';
import { advanceTime, openTab, pressButton, renderApp } from '../support/renderApp';

async function returnToAlertsTab() {
  await pressButton('Back');
  await openTab('Alerts');
}

describe('acceptance check 5: fallback', () => {
  test('an unreachable primary gives the price and the tag of the fallback', async () => {
    const services = createWatchlistServices(['BTC/USDT']);
    services.market.failSource('binance', 'network');
    services.market.setPrice('BTC/USDT', 65_010, ['okx']);

    await renderApp(services);

    expect(getCardText('65,010.00')).toBeOnTheScreen();
    expect(getCardText('OKX · fallback')).toBeOnTheScreen();
  });

  test('a primary that takes over 8 s is replaced by the fallback', async () => {
    const services = createWatchlistServices(['BTC/USDT']);
    services.market.delaySource('binance', MINUTE_MS);
    await renderApp(services);

    await advanceTime(8 * SECOND_MS);

    expect(getCardText('OKX · fallback')).toBeOnTheScreen();
  });

  test('with fallback off, the banner names the cause', async () => {
    const settings = { fallbackEnabled: false };
    const services = createWatchlistServices(['BTC/USDT'], { settings });
    services.market.failSource('binance', 'region_block');

    await renderApp(services);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Binance isn’t available in your region/);
  });
});

describe('acceptance check 6: airplane mode', () => {
  async function restartOffline() {
    const { services } = await renderApp(createWatchlistServices(['BTC/USDT']));
    screen.unmount();
    services.market.disconnectNetwork();
    return renderApp(services);
  }

  test('a failed poll keeps the price and marks it as cached', async () => {
    const { services } = await renderApp(createWatchlistServices(['BTC/USDT']));

    services.market.disconnectNetwork();
    await advanceTime(MINUTE_MS);

    expect(getCardText('65,000.00')).toBeOnTheScreen();
    expect(getCardText('cached')).toBeOnTheScreen();
  });

  test('a restart shows the cached price and score', async () => {
    await restartOffline();

    expect(getCard('BTC/USDT')).toHaveAccessibleName(/^BTC\/USDT, 65,000.00, cached, score \d+/);
  });

  test('the banner gives the time of the cached prices', async () => {
    await restartOffline();

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.getByText('Showing prices saved at 09:41.')).toBeOnTheScreen();
  });

  test('Retry after reconnecting makes the price live again', async () => {
    const { services } = await restartOffline();
    services.market.restoreSources();

    await pressButton('Retry');

    expect(getCardText('+2.50%')).toBeOnTheScreen();
  });
});

describe('acceptance check 7: an alert from the bell triggers one notification', () => {
  /** The top of the chart is near 65,000, and the last price is 60,000. */
  async function addAlertAboveLastPrice() {
    const services = createAlertServices([]);
    services.market.setPrice('BTC/USDT', 60_000);
    await renderDetail(services);
    await holdChart([{ x: 100, y: 20 }]);
    await pressButton('Add price alert');
    return services;
  }

  test('the bell at a price above the last one adds an active alert', async () => {
    await addAlertAboveLastPrice();

    await returnToAlertsTab();

    expect(
      screen.getByRole('button', { name: /^BTC\/USDT above 6[45],.*, Active/ }),
    ).toBeOnTheScreen();
  });

  test('a price above the target sends one notification and shows the alert as triggered', async () => {
    const services = await addAlertAboveLastPrice();
    await returnToAlertsTab();

    services.market.setPrice('BTC/USDT', 70_000);
    await advanceTime(2 * MINUTE_MS);

    expect(services.notifier.notifications).toMatchObject([
      { body: 'Reached 70,000.00 around 09:42. Now 70,000.00.' },
    ]);
    expect(screen.getByText('Triggered')).toBeOnTheScreen();
  });
});

describe('acceptance check 8: an alert is saved without notification permission', () => {
  test('denying the prompt keeps the alert and shows a banner in Alerts', async () => {
    const services = createAlertServices([]);
    services.notifier.permissionStatus = 'undetermined';
    services.notifier.promptAnswer = 'denied';
    await renderDetail(services);

    await pressButton('Add price alert');
    await returnToAlertsTab();

    expect(
      screen.getByRole('button', { name: /^BTC\/USDT above 65,000, Active/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  });
});
