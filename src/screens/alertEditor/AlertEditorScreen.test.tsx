import { screen } from '@testing-library/react-native';

import { buildTriggeredAlert } from '../../../test/fixtures/events';
import { buildAlert } from '../../../test/fixtures/userData';
import { countDocumentWrites, createAlertServices } from '../../../test/support/alertServices';
import { ALERT_ROW, getAlertLabels, openAlerts } from '../../../test/support/alertSteps';
import { renderDetail } from '../../../test/support/chartSteps';
import { advanceTime, pressButton, pressElement, typeText } from '../../../test/support/renderApp';
import { MINUTE_MS } from '../../engine/timeframe';

async function openNewAlertForm(services = createAlertServices([])) {
  await openAlerts(services);
  await pressButton('New alert');
  await pressButton(/^Instrument/);
  await pressElement('radio', 'BTC/USDT');
  return services;
}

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

  describe('with the target of another alert', () => {
    const DUPLICATE_MESSAGE = 'BTC/USDT already has an alert at this price.';

    beforeEach(async () => {
      await openNewAlertForm(createAlertServices([buildAlert({ target: 70_000 })]));
      await typeText('Target price', '70,000');
      await pressButton('Save');
    });

    test('Save is refused with the cause', () => {
      expect(screen.getByText(DUPLICATE_MESSAGE)).toBeOnTheScreen();
    });

    test('changing the target removes the message', async () => {
      await typeText('Target price', '71,000');

      expect(screen.queryByText(DUPLICATE_MESSAGE)).toBeNull();
    });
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

  test('shows the price and the time at which an alert triggered', async () => {
    await openAlerts(createAlertServices([buildTriggeredAlert()]));

    await pressButton(ALERT_ROW);

    expect(screen.getByText('Triggered at 70,500.00')).toBeOnTheScreen();
    expect(screen.getByText('Around 09:15')).toBeOnTheScreen();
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

describe('the bell', () => {
  test('adds nothing on a second tap at the same target', async () => {
    const { stores } = await renderDetail(createAlertServices([]));

    await pressButton('Add price alert');
    await pressButton('Add price alert');

    expect(stores.userData.getData().alerts).toHaveLength(1);
  });

  test('says so when the target already has an alert', async () => {
    await renderDetail(createAlertServices([buildAlert({ target: 65_000 })]));

    await pressButton('Add price alert');

    expect(screen.getByText('Already set: BTC/USDT above 65,000')).toBeOnTheScreen();
  });

  test('offers Undo, which removes the alert', async () => {
    const { stores } = await renderDetail(createAlertServices([]));
    await pressButton('Add price alert');

    await pressButton('Undo');

    expect(stores.userData.getData().alerts).toEqual([]);
  });

  test('offers Edit, which opens the alert even after the chart has closed', async () => {
    await renderDetail(createAlertServices([]));
    await pressButton('Add price alert');
    await pressButton('Back');

    await pressButton('Edit');

    expect(screen.getByLabelText('Target price')).toHaveDisplayValue('65000');
  });

  test('opens the form with a choice of direction when the price is stale', async () => {
    const { services } = await renderDetail(createAlertServices([]));
    services.market.disconnectNetwork();
    await advanceTime(MINUTE_MS);

    await pressButton('Add price alert');

    expect(screen.getByRole('tab', { name: 'Falls below' })).toBeOnTheScreen();
  });
});
