import { screen } from '@testing-library/react-native';

import { SECOND_MS } from '../../src/engine/timeframe';
import { STOCK_API_KEY_KEY } from '../../src/storage/keys';
import { createFakeServices } from '../fakes/createFakeServices';
import { VALID_STOCK_API_KEY } from '../fakes/FakeMarket';
import { withinChart } from '../support/chartSteps';
import { getCard } from '../support/marketsSteps';
import {
  advanceTime,
  openTab,
  pressButton,
  pressElement,
  renderApp,
  typeText,
} from '../support/renderApp';

function createServicesWithKey(apiKey = VALID_STOCK_API_KEY) {
  const services = createFakeServices({});
  services.secureStorage.items.set(STOCK_API_KEY_KEY, apiKey);
  return services;
}

async function openKeyScreen(services = createFakeServices()) {
  await renderApp(services);
  await openTab('Settings');
  await pressButton('Stock data key');
  return services;
}

async function saveKey(text: string) {
  await typeText('API key', text);
  await pressButton('Save');
}

async function openStockLookup() {
  await pressButton('Add your first pair');
  await pressElement('tab', 'Stock');
}

async function addStock(ticker: string) {
  await typeText('Ticker', ticker);
  await pressButton(`Add ${ticker}`);
}

describe('acceptance check 9: stocks need a key', () => {
  test('adding a stock without a key is blocked with a message', async () => {
    await renderApp();

    await openStockLookup();

    expect(screen.getByText('Add a stock data key in Settings')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Ticker')).toBeNull();
  });

  test('after a valid key is saved in Settings, AAPL is added and charted', async () => {
    await openKeyScreen();

    await saveKey(VALID_STOCK_API_KEY);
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
    await saveKey(VALID_STOCK_API_KEY);
    await addStock('AAPL');

    expect(getCard('AAPL')).toHaveAccessibleName(/240\.00/);
  });
});

describe('saving a key', () => {
  test('the field is masked until the user shows it', async () => {
    await openKeyScreen();
    expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', true);

    await pressButton('Show key');

    expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', false);
  });

  test('Settings shows only the end of the saved key', async () => {
    await openKeyScreen();

    await saveKey(VALID_STOCK_API_KEY);

    expect(screen.getByRole('button', { name: 'Stock data key' })).toHaveTextContent(/••••1234$/);
  });

  test('a key pasted with spaces and a newline is saved without them', async () => {
    const { secureStorage } = await openKeyScreen();

    await saveKey(`  ${VALID_STOCK_API_KEY} \n`);

    expect(secureStorage.items.get(STOCK_API_KEY_KEY)).toBe(VALID_STOCK_API_KEY);
  });

  test('a key that cannot be a header value gets a message and is not sent', async () => {
    const { market } = await openKeyScreen();

    await saveKey('“my-key”');

    expect(screen.getByRole('alert')).toHaveTextContent(/no accents, curly quotes/);
    expect(market.requests).toEqual([]);
  });

  test('a rejected key stays in the field with the cause', async () => {
    await openKeyScreen();

    await saveKey('wrong-key');

    expect(screen.getByRole('alert')).toHaveTextContent(/The key was rejected/);
    expect(screen.getByLabelText('API key')).toHaveDisplayValue('wrong-key');
  });

  test('a key saved offline is reported as not tested', async () => {
    const { market } = await openKeyScreen();
    market.disconnectNetwork();

    await saveKey(VALID_STOCK_API_KEY);

    expect(screen.getByText(/^Key saved, but not tested\. .*can’t be reached/)).toBeOnTheScreen();
  });

  test('a failed write is shown and keeps the input', async () => {
    const { secureStorage } = await openKeyScreen();
    secureStorage.isWriteFailing = true;

    await saveKey(VALID_STOCK_API_KEY);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save the key/);
    expect(screen.getByLabelText('API key')).toHaveDisplayValue(VALID_STOCK_API_KEY);
  });

  test('a save that ends after the user has left closes no other screen', async () => {
    const { market } = await openKeyScreen();
    market.delaySource('stock_provider', 5 * SECOND_MS);
    await saveKey(VALID_STOCK_API_KEY);
    await pressButton('Back');
    await pressButton('Back up and restore');

    await advanceTime(5 * SECOND_MS);

    expect(screen.getByRole('heading', { name: 'Back up and restore' })).toBeOnTheScreen();
  });
});

describe('testing a key', () => {
  test.each([
    [VALID_STOCK_API_KEY, /The key works/],
    ['expired-key', /The key was rejected/],
  ])('the saved key %s gives %s', async (apiKey, expectedMessage) => {
    await openKeyScreen(createServicesWithKey(apiKey));

    await pressButton('Test');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('an entered key is tested instead of the saved one', async () => {
    await openKeyScreen(createServicesWithKey('expired-key'));
    await typeText('API key', VALID_STOCK_API_KEY);

    await pressButton('Test');

    expect(screen.getByRole('alert')).toHaveTextContent(/The key works/);
  });

  test('an unreachable service is not reported as a rejected key', async () => {
    const { market } = await openKeyScreen(createServicesWithKey());
    market.disconnectNetwork();

    await pressButton('Test');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t test the key.*can’t be reached/);
  });
});

describe('unreadable secure storage', () => {
  function openUnreadableKey() {
    const services = createServicesWithKey();
    services.secureStorage.isReadFailing = true;
    return openKeyScreen(services);
  }

  test('it is named as the cause', async () => {
    await openUnreadableKey();

    expect(screen.getByRole('alert')).toHaveTextContent(/Secure storage can’t be read/);
  });

  test('Retry shows the key once it is readable', async () => {
    const { secureStorage } = await openUnreadableKey();
    secureStorage.isReadFailing = false;

    await pressButton('Retry');

    expect(screen.getByText('••••1234')).toBeOnTheScreen();
  });
});

test.each([
  { answer: 'Remove', expectedKeyCount: 0 },
  { answer: 'Cancel', expectedKeyCount: 1 },
])(
  'Remove key, then $answer, leaves $expectedKeyCount in secure storage',
  async ({ answer, expectedKeyCount }) => {
    const { secureStorage } = await openKeyScreen(createServicesWithKey());

    await pressButton('Remove key');
    await pressButton(answer);

    expect(secureStorage.items.size).toBe(expectedKeyCount);
  },
);

test('Settings in a build without a stock service says so and asks for no key', async () => {
  await renderApp({ ...createFakeServices(), stockSource: null });

  await openTab('Settings');

  expect(screen.getByText('Not available in this version of Tenki')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Stock data key' })).toBeNull();
});
