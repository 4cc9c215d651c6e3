import { STOCK_API_KEY_KEY } from '../../src/storage/keys';
import { createFakeServices } from '../fakes/createFakeServices';
import { VALID_STOCK_API_KEY } from '../fakes/FakeMarket';
import { openTab, pressButton, renderApp, typeText } from './renderApp';

export function createServicesWithStockKey(apiKey = VALID_STOCK_API_KEY) {
  const services = createFakeServices({});
  services.secureStorage.items.set(STOCK_API_KEY_KEY, apiKey);
  return services;
}

export async function openStockKeyScreen(services = createFakeServices()) {
  await renderApp(services);
  await openTab('Settings');
  await pressButton('Stock data key');
  return services;
}

export async function submitStockKey(text: string) {
  await typeText('API key', text);
  await pressButton('Save');
}
