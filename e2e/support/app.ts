import type { Page } from '@playwright/test';

import { DEV_BAR_HEIGHT } from '../../dev/panel/panelState';

export const WINDOW_SIZES = {
  smallPhone: { width: 360, height: 640 },
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 834, height: 1194 },
  tabletLandscape: { width: 1194, height: 834 },
  wide: { width: 1280, height: 720 },
};

/** Opens the dev entry on sample data. The app itself gets `size`; the dev bar is added below it. */
export async function openApp(page: Page, size = WINDOW_SIZES.phone) {
  // On a development server, Fast Refresh would reload the page in the middle of a test.
  await page.routeWebSocket(/\/(hot|message)/, () => undefined);
  await page.setViewportSize({ width: size.width, height: size.height + DEV_BAR_HEIGHT });
  await page.goto('/');
  await getButton(page, 'Markets tab').waitFor();
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function tapButton(page: Page, name: string | RegExp) {
  return getButton(page, name).tap();
}

export function openTab(page: Page, name: 'Markets' | 'Overview' | 'Alerts' | 'Settings') {
  return tapButton(page, new RegExp(`^${name} tab`));
}

/** Opens the dev panel, taps the controls with these labels, and closes it. */
export async function tapDevControls(page: Page, ...labels: string[]) {
  const panel = page.getByTestId('dev-panel');
  await tapButton(page, 'Sample data');
  for (const label of labels) await panel.getByText(label, { exact: true }).tap();
  if (await panel.isVisible())
    await panel.getByRole('button', { name: 'Close', exact: true }).tap();
}
