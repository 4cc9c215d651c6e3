import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../fakes/createFakeServices';
import { createAlertServices } from './alertServices';
import { getLabelsInDisplayOrder } from './displayOrder';
import { openTab, PHONE_WINDOW, renderApp } from './renderApp';

export const ALERT_ROW = /^BTC\/USDT (above|below)/;

export async function openAlerts(
  services: FakeServices = createAlertServices(),
  windowSize = PHONE_WINDOW,
) {
  const app = await renderApp(services, windowSize);
  await openTab('Alerts');
  return app;
}

export function getAlertLabels() {
  return getLabelsInDisplayOrder(screen.queryAllByRole('button', { name: ALERT_ROW }));
}
