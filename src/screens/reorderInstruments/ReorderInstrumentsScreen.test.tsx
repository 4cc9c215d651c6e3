import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createWatchlistServices, getCardIds } from '../../../test/support/marketsSteps';
import { advanceTime, pressButton, renderApp } from '../../../test/support/renderApp';

const PAIR_IDS = ['BTC/USDT', 'ETH/USDT', 'SOL/USDT'];

async function openReorderScreen(services = createWatchlistServices(PAIR_IDS)) {
  await renderApp(services);
  await pressButton(/^Sort/);
  await pressButton('Reorder list');
  return services;
}

async function dragRow(instrumentId: string, translationY: number) {
  fireGestureHandler(getByGestureTestId(`drag-${instrumentId}`), [
    { state: State.BEGAN },
    { state: State.ACTIVE, translationY: 0 },
    { translationY },
    { state: State.END, translationY },
  ]);
  await advanceTime();
}

test('dragging a handle down by two rows moves the instrument there', async () => {
  await openReorderScreen();

  await dragRow('BTC/USDT', 120);

  expect(screen.getByRole('button', { name: 'Move BTC/USDT, 3 of 3' })).toBeOnTheScreen();
});

test('a move from the menu of a row survives a restart', async () => {
  const services = await openReorderScreen();
  await pressButton('Move SOL/USDT, 3 of 3');
  await pressButton('Move to top');

  screen.unmount();
  await renderApp(services);

  expect(getCardIds()).toEqual(['SOL/USDT', 'BTC/USDT', 'ETH/USDT']);
});

test('an accessibility action moves a row', async () => {
  await openReorderScreen();

  fireEvent(screen.getByLabelText('Move SOL/USDT, 3 of 3'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move up' },
  });
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Move SOL/USDT, 2 of 3' })).toBeOnTheScreen();
});

test('a move switches Markets to the user’s own order', async () => {
  const settings = { marketSort: 'score' } as const;
  await openReorderScreen(createWatchlistServices(PAIR_IDS, { settings }));

  await dragRow('BTC/USDT', 60);
  await pressButton('Close');

  expect(screen.getByRole('button', { name: 'Sort: My order' })).toBeOnTheScreen();
});

test('a failed write is reported and keeps the order', async () => {
  const services = await openReorderScreen();
  services.storage.isWriteFailing = true;

  await dragRow('BTC/USDT', 120);

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Move BTC/USDT, 1 of 3' })).toBeOnTheScreen();
});
