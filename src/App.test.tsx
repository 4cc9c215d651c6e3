import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../test/fakes/createFakeServices';
import { openTab, renderApp, TABLET_WINDOW } from '../test/support/renderApp';

test('the app opens on the Markets tab', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Markets tab' })).toBeSelected();
});

test('pressing a tab shows its screen', async () => {
  await renderApp();

  await openTab('Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('a phone has no Overview tab', async () => {
  await renderApp();

  expect(screen.queryByRole('button', { name: 'Overview tab' })).toBeNull();
});

test('a tablet has an Overview tab', async () => {
  await renderApp(createFakeServices(), TABLET_WINDOW);

  expect(screen.getByRole('button', { name: 'Overview tab' })).toBeOnTheScreen();
});
