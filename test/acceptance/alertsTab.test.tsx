import { act, fireEvent, screen } from '@testing-library/react-native';
import { sort } from 'd3-array';

import { MINUTE_MS } from '../../src/engine/timeframe';
import { runBackgroundChecks } from '../../src/state/checks/runBackgroundChecks';
import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { buildTriggeredAlert } from '../fixtures/events';
import { buildAlert, buildInstrument, buildSignal } from '../fixtures/userData';
import { countDocumentWrites, createAlertServices } from '../support/alertServices';
import {
  advanceTime,
  openTab,
  PHONE_WINDOW,
  pressButton,
  pressElement,
  renderApp,
  TABLET_WINDOW,
  typeText,
} from '../support/renderApp';
import { swipeRowLeft } from '../support/swipeRow';

const ALERT_ROW = /^BTC\/USDT (above|below)/;

async function openAlerts(services: FakeServices = createAlertServices(), size = PHONE_WINDOW) {
  const app = await renderApp(services, size);
  await openTab('Alerts');
  return app;
}

async function openNewAlertForm(services = createAlertServices([])) {
  await openAlerts(services);
  await pressButton('New alert');
  await pressButton(/^Instrument/);
  await pressElement('radio', 'BTC/USDT');
  return services;
}

/** FlashList positions its cells absolutely, so their order in the tree is not the visible order. */
function getListIndex(element: ReturnType<typeof screen.getByRole>): number {
  return element.props.index ?? getListIndex(element.parent!);
}

function getAlertLabels() {
  const rows = screen.queryAllByRole('button', { name: ALERT_ROW });
  return sort(rows, getListIndex).map((row) => row.props.accessibilityLabel);
}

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

describe('the editor', () => {
  test('a preset fills the target, and Save adds the alert', async () => {
    await openNewAlertForm();

    await pressButton('−10%');
    await pressButton('Save');

    expect(getAlertLabels()).toEqual(['BTC/USDT below 58,500, Active, 10.00% away']);
  });

  test('says when the alert fires as the target is typed', async () => {
    await openNewAlertForm();

    await typeText('Target price', '66,000');

    expect(screen.getByText('Alerts you once when BTC/USDT rises above 66,000.')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter the target price.'],
    ['0', 'The target price must be above zero.'],
    ['-5', 'The target price must be above zero.'],
    ['abc', 'Use digits only, as in 1,250.75.'],
  ])('a target of "%s" gets a message and saves nothing', async (text, expectedMessage) => {
    const services = await openNewAlertForm();

    await typeText('Target price', text);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(countDocumentWrites(services)).toBe(0);
  });

  test('without a price the user chooses the direction', async () => {
    const services = createAlertServices([]);
    services.market.disconnectNetwork();
    await openNewAlertForm(services);

    await typeText('Target price', '60000');
    await pressElement('tab', 'Falls below');
    await pressButton('Save');

    expect(getAlertLabels()).toEqual(['BTC/USDT below 60,000, Active, No price']);
  });

  test('a failed write is shown and keeps the input', async () => {
    const services = await openNewAlertForm();
    await typeText('Target price', '66000');
    services.storage.isWriteFailing = true;

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Target price')).toHaveDisplayValue('66000');
  });

  test('keeps the target while a new instrument is added', async () => {
    await openNewAlertForm();
    await typeText('Target price', '200');
    await pressButton(/^Instrument/);
    await pressButton('Add a new instrument');
    await typeText('Search pairs', 'SOL/USDT');

    await pressButton('Add SOL/USDT');

    expect(screen.getByText('Alerts you once when SOL/USDT rises above 200.')).toBeOnTheScreen();
  });

  test('closing with changes asks first', async () => {
    await openNewAlertForm();

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('editing a triggered alert re-arms it', async () => {
    await openAlerts(createAlertServices([buildTriggeredAlert()]));

    await pressButton(ALERT_ROW);
    await typeText('Target price', '78000');
    await pressButton('Save and turn on');

    expect(getAlertLabels()).toEqual(['BTC/USDT above 78,000, Active, 20.00% away']);
  });

  test('an alert that is turned off does not trigger', async () => {
    const { services } = await openAlerts();
    await pressButton(ALERT_ROW);

    await pressButton('Turn off');
    services.market.setPrice('BTC/USDT', 80_000);
    await advanceTime(MINUTE_MS);

    expect(getAlertLabels()).toEqual(['BTC/USDT above 70,000, Off, 12.50% away']);
  });

  test('Delete alert removes it', async () => {
    await openAlerts();
    await pressButton(ALERT_ROW);

    await pressButton('Delete alert');

    expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
  });
});
