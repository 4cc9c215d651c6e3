import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import { PHONE_WINDOW, pressButton, pressElement, renderApp, typeText } from './renderApp';

/** Starts the app and switches from Markets to Portfolio. */
export async function renderPortfolio(services: FakeServices, windowSize = PHONE_WINDOW) {
  const app = await renderApp(services, windowSize);
  await pressElement('tab', 'Portfolio');
  return app;
}

export function getPositionRow(instrumentId: string) {
  return screen.getByRole('button', { name: new RegExp(`^${instrumentId} position`) });
}

/** Opens the editor from Portfolio and enters a BTC/USDT position, without saving it. */
export async function enterNewPosition(quantityText = '0.5', priceText = '50,000') {
  await pressButton('Add position');
  await pressButton('Instrument: Choose');
  await pressElement('radio', 'BTC/USDT');
  await typeText('Quantity', quantityText);
  await typeText('Average purchase price', priceText);
}
