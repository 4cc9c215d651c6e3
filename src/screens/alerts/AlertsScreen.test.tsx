import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildTriggeredAlert, getTimeAt } from '../../../test/fixtures/events';
import { buildAlert, buildInstrument, buildSignal } from '../../../test/fixtures/userData';
import { createAlertServices } from '../../../test/support/alertServices';
import { ALERT_ROW, getAlertLabels, openAlerts } from '../../../test/support/alertSteps';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  TABLET_WINDOW,
} from '../../../test/support/renderApp';
import { swipeRowLeft } from '../../../test/support/swipeRow';
import type { NotificationTarget } from '../../notifications/notifier';
import { runBackgroundChecks } from '../../state/checks/runBackgroundChecks';

describe('the list', () => {
  test('says how to add an alert when it is empty', async () => {
    await openAlerts(createFakeServices());

    expect(screen.getByText('Hold the chart and tap the bell to add an alert')).toBeOnTheScreen();
  });

  test('shows the direction, target, state and distance of an alert', async () => {
    await openAlerts();

    expect(getAlertLabels()).toEqual(['BTC/USDT above 70,000, Active, 7.69% away']);
  });

  test('shows the time of the last check', async () => {
    await openAlerts();

    expect(screen.getByText('Last checked 09:41')).toBeOnTheScreen();
  });

  test('a swipe deletes an alert', async () => {
    await openAlerts();

    await swipeRowLeft('alert-1');

    expect(getAlertLabels()).toEqual([]);
  });

  test('Undo restores an alert that a screen reader deleted', async () => {
    await openAlerts();
    fireEvent(screen.getByRole('button', { name: ALERT_ROW }), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime();

    await pressButton('Undo');

    expect(getAlertLabels()).toEqual(['BTC/USDT above 70,000, Active, 7.69% away']);
  });
});

describe('with 20 alerts and a signal', () => {
  const createLongListServices = () =>
    createFakeServices({
      instruments: [buildInstrument('BTC/USDT')],
      alerts: Array.from({ length: 20 }, (_, index) => buildAlert({ id: `alert-${index}` })),
      signals: [buildSignal()],
    });

  test('a phone shows 12 alerts before the signals', async () => {
    await openAlerts(createLongListServices());

    expect(getAlertLabels()).toHaveLength(12);
  });

  test('Show all lists every alert', async () => {
    await openAlerts(createLongListServices());

    await pressButton('Show all 20 alerts');

    expect(getAlertLabels()).toHaveLength(20);
  });

  test('a tablet lists every alert in its own column', async () => {
    await openAlerts(createLongListServices(), TABLET_WINDOW);

    expect(getAlertLabels()).toHaveLength(20);
  });
});

describe('unseen events', () => {
  const createUnseenServices = () =>
    createFakeServices({
      instruments: [buildInstrument('BTC/USDT')],
      alerts: [buildAlert({ id: 'active', target: 78_000 }), buildTriggeredAlert({ seen: false })],
      signals: [buildSignal({ seen: false })],
    });

  test('are counted on the tab', async () => {
    await renderApp(createUnseenServices());

    expect(screen.getByRole('button', { name: 'Alerts tab, 2 new' })).toBeOnTheScreen();
  });

  test('are no longer counted once the tab is open', async () => {
    await openAlerts(createUnseenServices());

    expect(screen.getByRole('button', { name: 'Alerts tab' })).toBeOnTheScreen();
  });

  test('stay first during the visit', async () => {
    await openAlerts(createUnseenServices());

    expect(getAlertLabels()[0]).toBe(
      'BTC/USDT above 70,000, Triggered, Reached 70,500.00 around 09:15, new',
    );
  });

  test('follow the active alerts on the next visit', async () => {
    await openAlerts(createUnseenServices());

    await openTab('Markets');
    await openTab('Alerts');

    expect(getAlertLabels()[0]).toBe('BTC/USDT above 78,000, Active, 20.00% away');
  });

  test('stay unseen when they arrive with the app in the background', async () => {
    const { services, stores } = await openAlerts();
    act(() => services.appLifecycle.setForeground(false));
    services.market.setPrice('BTC/USDT', 71_000);

    await Promise.all([advanceTime(), runBackgroundChecks(stores)]);

    expect(screen.getByRole('button', { name: 'Alerts tab, 1 new' })).toBeOnTheScreen();
  });
});

test.each([
  ['denied', 'opens the system settings', { settingsOpenCount: 1, promptCount: 0 }],
  ['undetermined', 'shows the system prompt', { settingsOpenCount: 0, promptCount: 1 }],
] as const)('with permission %s the banner %s', async (status, _description, expectedCounts) => {
  const services = createAlertServices();
  services.notifier.permissionStatus = status;
  await openAlerts(services);

  await pressButton('Turn on');

  expect(services.notifier).toMatchObject(expectedCounts);
});

describe('the chart opens with the crosshair on the candle of an event', () => {
  const target: NotificationTarget = {
    instrumentId: 'BTC/USDT',
    timeframe: '4h',
    crosshairTime: getTimeAt(4),
  };

  test('from a notification while the app is open', async () => {
    const { services } = await renderApp(createAlertServices());

    act(() => services.notifier.tapNotification(target));
    await advanceTime();

    expect(screen.getByText('Jan 9, 04:00 · 4H')).toBeOnTheScreen();
  });

  test('from a notification that starts the app', async () => {
    const services = createAlertServices();
    services.notifier.tapNotification(target);

    await renderApp(services);
    await advanceTime();

    expect(screen.getByText('Jan 9, 04:00 · 4H')).toBeOnTheScreen();
  });

  test('from a signal in Alerts', async () => {
    await renderApp(
      createFakeServices({ instruments: [buildInstrument('BTC/USDT')], signals: [buildSignal()] }),
    );
    await openTab('Alerts');

    await pressButton(/^Tenkan crossed above Kijun/);

    expect(screen.getByText('Jan 9, 04:00 · 4H')).toBeOnTheScreen();
  });

  test('from a triggered alert', async () => {
    await renderApp(createAlertServices([buildTriggeredAlert()]));
    await openTab('Alerts');
    await pressButton(/^BTC\/USDT above/);

    await pressButton('Show on chart');

    expect(screen.getByText('Jan 9, 09:15 · 5M')).toBeOnTheScreen();
  });
});
