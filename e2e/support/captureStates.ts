import { expect, test, type Page } from '@playwright/test';

import { TABLET_MIN_SIDE } from '../../src/theme/layout';
import { openApp, WINDOW_SIZES } from './app';

const ANIMATION_SETTLE_MS = 800;
const THEME_SETTLE_MS = 250;

type CaptureState = (stateName: string) => Promise<void>;

/**
 * Runs `scenario` at each of `sizes`. Each `captureState` call saves a light and a dark image as
 * `screenshots/<size>/<stateName>-<scheme>.png`. An error in the console fails the scenario.
 */
export function captureStates(
  title: string,
  scenario: (page: Page, captureState: CaptureState) => Promise<void>,
  sizes = Object.values(WINDOW_SIZES),
) {
  for (const size of sizes) {
    const sizeName = `${size.width}x${size.height}`;

    // Rendering a tablet at 2× in software would triple the duration of a run.
    const deviceScaleFactor = Math.min(size.width, size.height) < TABLET_MIN_SIDE ? 2 : 1;

    test.extend({ deviceScaleFactor })(`${title} at ${sizeName}`, async ({ page }) => {
      const consoleErrors: string[] = [];
      page.on('pageerror', (error) => consoleErrors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') consoleErrors.push(message.text());
      });
      await openApp(page, size);

      await scenario(page, async (stateName) => {
        await page.waitForTimeout(ANIMATION_SETTLE_MS);
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await page.waitForTimeout(THEME_SETTLE_MS);
          const path = `screenshots/${sizeName}/${stateName}-${colorScheme}.png`;
          await page.screenshot({ path, clip: { x: 0, y: 0, ...size } });
        }
      });

      expect(consoleErrors).toEqual([]);
    });
  }
}
