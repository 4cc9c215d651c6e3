import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import { VALID_STOCK_API_KEY } from '../../../test/fakes/FakeMarket';
import {
  advanceTime,
  openTab,
  pressButton,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import {
  createServicesWithStockKey,
  openStockKeyScreen,
  submitStockKey,
} from '../../../test/support/stockSteps';
import { SECOND_MS } from '../../engine/timeframe';
import { STOCK_API_KEY_KEY } from '../../storage/keys';

describe('saving a key', () => {
  test('the field is masked until the user shows it', async () => {
    await openStockKeyScreen();
    expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', true);

    await pressButton('Show key');

    expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', false);
  });

  test('Settings shows only the end of the saved key', async () => {
    await openStockKeyScreen();

    await submitStockKey(VALID_STOCK_API_KEY);

    expect(screen.getByRole('button', { name: 'Stock data key' })).toHaveTextContent(/••••1234$/);
  });

  test('a key pasted with spaces and a newline is saved without them', async () => {
    const { secureStorage } = await openStockKeyScreen();

    await submitStockKey(`  ${VALID_STOCK_API_KEY} \n`);

    expect(secureStorage.items.get(STOCK_API_KEY_KEY)).toBe(VALID_STOCK_API_KEY);
  });

  test('a key that cannot be a header value gets a message and is not sent', async () => {
    const { market } = await openStockKeyScreen();

    await submitStockKey('“my-key”');

    expect(screen.getByRole('alert')).toHaveTextContent(/no accents, curly quotes/);
    expect(market.requests).toEqual([]);
  });

  test('a rejected key stays in the field with the cause', async () => {
    await openStockKeyScreen();

    await submitStockKey('wrong-key');

    expect(screen.getByRole('alert')).toHaveTextContent(/The key was rejected/);
    expect(screen.getByLabelText('API key')).toHaveDisplayValue('wrong-key');
  });

  test('a key saved offline is reported as not tested', async () => {
    const { market } = await openStockKeyScreen();
    market.disconnectNetwork();

    await submitStockKey(VALID_STOCK_API_KEY);

    expect(screen.getByText(/^Key saved, but not tested\. .*can’t be reached/)).toBeOnTheScreen();
  });

  test('a failed write is shown and keeps the input', async () => {
    const { secureStorage } = await openStockKeyScreen();
    secureStorage.isWriteFailing = true;

    await submitStockKey(VALID_STOCK_API_KEY);

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t save the key/);
    expect(screen.getByLabelText('API key')).toHaveDisplayValue(VALID_STOCK_API_KEY);
  });

  test('a save that ends after the user has left closes no other screen', async () => {
    const { market } = await openStockKeyScreen();
    market.delaySource('stock_provider', 5 * SECOND_MS);
    await submitStockKey(VALID_STOCK_API_KEY);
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
    await openStockKeyScreen(createServicesWithStockKey(apiKey));

    await pressButton('Test');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('an entered key is tested instead of the saved one', async () => {
    await openStockKeyScreen(createServicesWithStockKey('expired-key'));
    await typeText('API key', VALID_STOCK_API_KEY);

    await pressButton('Test');

    expect(screen.getByRole('alert')).toHaveTextContent(/The key works/);
  });

  test('an unreachable service is not reported as a rejected key', async () => {
    const { market } = await openStockKeyScreen(createServicesWithStockKey());
    market.disconnectNetwork();

    await pressButton('Test');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t test the key.*can’t be reached/);
  });
});

describe('unreadable secure storage', () => {
  function openUnreadableKey() {
    const services = createServicesWithStockKey();
    services.secureStorage.isReadFailing = true;
    return openStockKeyScreen(services);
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
    const { secureStorage } = await openStockKeyScreen(createServicesWithStockKey());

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
