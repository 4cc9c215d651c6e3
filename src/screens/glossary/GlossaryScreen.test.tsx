import { screen } from '@testing-library/react-native';

import { openTab, pressButton, renderApp, typeText } from '../../../test/support/renderApp';

beforeEach(async () => {
  await renderApp();
  await openTab('Settings');
  await pressButton(/^Glossary/);
});

test('a term opens with its figure and its calculation', async () => {
  await pressButton(/^Cloud/);

  expect(
    screen.getByRole('img', { name: /^Price rises from below a red cloud/ }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/TradingView draws them one bar earlier/)).toBeOnTheScreen();
});

test('a search lists only the matching terms', async () => {
  await typeText('Search the glossary', 'overbought');

  expect(screen.getByRole('heading', { name: '1 result' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^RSI/ })).toBeOnTheScreen();
});

test('a search without a match names the query', async () => {
  await typeText('Search the glossary', ' Fibonacci ');

  expect(screen.getByText('No term matches “Fibonacci”')).toBeOnTheScreen();
});

test('"Show all terms" ends a search without a match', async () => {
  await typeText('Search the glossary', 'Fibonacci');

  await pressButton('Show all terms');

  expect(screen.getByRole('heading', { name: 'Basics' })).toBeOnTheScreen();
});
