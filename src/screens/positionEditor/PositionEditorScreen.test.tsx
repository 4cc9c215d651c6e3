import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { buildPortfolioData } from '../../../test/fixtures/portfolio';
import {
  enterNewPosition,
  getPositionRow,
  renderPortfolio,
} from '../../../test/support/portfolioSteps';
import { advanceTime, pressButton, pressElement, typeText } from '../../../test/support/renderApp';
import { MINUTE_MS, SECOND_MS } from '../../engine/timeframe';
import { USER_DATA_KEY } from '../../storage/keys';

/** The device holds one position: 0.5 BTC/USDT at 50,000 with the broker "Main". */
function createServices() {
  return createFakeServices(buildPortfolioData([{ instrumentId: 'BTC/USDT' }]));
}

async function openStoredPosition(services = createServices()) {
  const app = await renderPortfolio(services);
  await pressButton(/^BTC\/USDT position/);
  return app;
}

describe('the form', () => {
  test('previews the typed numbers', async () => {
    await openStoredPosition();

    await typeText('Quantity', '2');

    expect(screen.getByLabelText('Cost: 100,000.00 USDT')).toBeOnTheScreen();
    expect(screen.getByLabelText('Profit and loss: +30,000.00 · +30.00%')).toBeOnTheScreen();
  });

  test('names the problem of an invalid field and stores nothing', async () => {
    const { stores } = await openStoredPosition();
    await typeText('Quantity', '0');

    await pressButton('Save');

    expect(screen.getByText('The quantity must be above zero.')).toBeOnTheScreen();
    expect(stores.userData.getData().positions).toMatchObject([{ quantity: 0.5 }]);
  });

  test('Use current enters the market price', async () => {
    await openStoredPosition();

    await pressButton('Use current');

    expect(screen.getByLabelText('Average purchase price')).toHaveDisplayValue('65000');
  });

  test('a cached price is offered as the last price, not the current one', async () => {
    const { services } = await openStoredPosition();

    services.market.disconnectNetwork();
    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('button', { name: 'Use last' })).toBeOnTheScreen();
  });

  test('suggests the broker of another position', async () => {
    await renderPortfolio(createServices());
    await pressButton('Add position');

    await pressButton('Main');

    expect(screen.getByLabelText('Broker')).toHaveDisplayValue('Main');
  });

  test('keeps its input while a new instrument is added', async () => {
    await openStoredPosition();
    await typeText('Quantity', '80');
    await pressButton('Instrument: BTC/USDT');
    await pressButton('Add a new instrument');
    await typeText('Search pairs', 'SOL/USDT');

    await pressButton('Add SOL/USDT');

    expect(screen.getByRole('button', { name: 'Instrument: SOL/USDT' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('80');
  });
});

describe('saving', () => {
  test('a double tap stores one position', async () => {
    const { stores } = await renderPortfolio(createServices());
    await enterNewPosition('2');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressButton('Save');

    expect(stores.userData.getData().positions).toMatchObject([{ quantity: 0.5 }, { quantity: 2 }]);
  });

  async function saveWithFailingStorage() {
    const { services } = await openStoredPosition();
    await typeText('Quantity', '2');
    services.storage.isWriteFailing = true;
    await pressButton('Save');
    return services;
  }

  test('a failed write is shown, and the input is kept', async () => {
    await saveWithFailingStorage();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn’t save/);
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
  });

  test('a failed write can be repeated', async () => {
    const services = await saveWithFailingStorage();
    services.storage.isWriteFailing = false;

    await pressButton('Save');

    expect(getPositionRow('BTC/USDT')).toHaveTextContent(/2 at 50,000\.00/);
  });
});

describe('Add purchase', () => {
  async function enterPurchase() {
    await openStoredPosition();
    await pressButton('Add purchase');
    await typeText('Quantity bought', '0.25');
    await typeText('Purchase price', '80,000');
  }

  test('previews the new quantity and average', async () => {
    await enterPurchase();

    expect(screen.getByLabelText('New quantity: 0.75')).toBeOnTheScreen();
    expect(screen.getByLabelText('New average: 60,000.00')).toBeOnTheScreen();
  });

  test('is stored by Save', async () => {
    await enterPurchase();

    await pressButton('Save');

    expect(getPositionRow('BTC/USDT')).toHaveTextContent(/0\.75 at 60,000\.00/);
  });

  test('has no effect once it is removed', async () => {
    await enterPurchase();

    await pressButton('Remove purchase');

    expect(screen.getByLabelText('Holding: 0.5 at 50,000.00')).toBeOnTheScreen();
  });
});

describe('another currency', () => {
  async function chooseEuro() {
    const app = await openStoredPosition();
    await pressButton('Currency: USDT');
    await pressElement('radio', /^EUR/);
    return app;
  }

  test('is previewed at the price of its own pair', async () => {
    await chooseEuro();

    expect(screen.getByLabelText('Value now: 30,000.00 EUR')).toBeOnTheScreen();
  });

  test('adds its pair to Markets in the same write as the position', async () => {
    const { services } = await chooseEuro();
    const setItem = jest.spyOn(services.storage, 'setItem');

    await pressButton('Save');

    const documents = setItem.mock.calls
      .filter(([key]) => key === USER_DATA_KEY)
      .map(([, text]) => JSON.parse(text));
    expect(documents).toMatchObject([
      {
        instruments: [{ id: 'BTC/USDT' }, { id: 'BTC/EUR' }],
        positions: [{ instrumentId: 'BTC/EUR', currency: 'EUR' }],
      },
    ]);
  });

  test('adds no pair when the form is discarded', async () => {
    const { stores } = await chooseEuro();

    await pressButton('Close');
    await pressButton('Discard');

    expect(getPositionRow('BTC/USDT')).toBeOnTheScreen();
    expect(stores.userData.getData().instruments).toMatchObject([{ id: 'BTC/USDT' }]);
  });

  test('is offered after a retry when the exchanges were unreachable', async () => {
    const services = createServices();
    services.market.disconnectNetwork();
    await openStoredPosition(services);
    await pressButton('Currency: USDT');
    services.market.restoreSources();

    await pressButton('Retry');

    expect(screen.getByRole('radio', { name: /^EUR/ })).toBeOnTheScreen();
  });
});

describe('closing', () => {
  test('an unchanged form asks no question', async () => {
    await openStoredPosition();

    await pressButton('Close');

    expect(getPositionRow('BTC/USDT')).toBeOnTheScreen();
  });

  test('a save that ends after the user has left closes no other screen', async () => {
    const { services } = await openStoredPosition();
    services.storage.setItem = () => new Promise((resolve) => setTimeout(resolve, SECOND_MS));
    await pressButton('Save');
    await pressButton('Close');
    await pressButton('Add position');

    await advanceTime(MINUTE_MS);

    expect(screen.getByRole('heading', { name: 'New position' })).toBeOnTheScreen();
  });

  test('Keep editing returns to the changed input', async () => {
    await openStoredPosition();
    await typeText('Note', 'Gift');
    await pressButton('Close');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Gift');
  });
});

describe('Delete position', () => {
  test('removes the position after a confirmation', async () => {
    await openStoredPosition();
    await pressButton('Delete position');

    await pressButton('Delete');

    expect(screen.getByRole('button', { name: 'Record your first position' })).toBeOnTheScreen();
  });

  test('keeps the position when it is cancelled', async () => {
    const { stores } = await openStoredPosition();
    await pressButton('Delete position');

    await pressButton('Cancel');

    expect(stores.userData.getData().positions).toHaveLength(1);
  });
});
