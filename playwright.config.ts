import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

const PREVIEW_PORT = 4173;

/** Set PREVIEW_URL to test against a running `npm run dev` instead of a fresh static export. */
const previewUrl = process.env.PREVIEW_URL;

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    actionTimeout: 30_000,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'UTC',
    launchOptions: { executablePath: chromiumPath, args: ['--disable-quic', '--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.capture.ts' },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `expo export --platform web dev && sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
        url: `http://127.0.0.1:${PREVIEW_PORT}`,
        env: { EXPO_OFFLINE: '1' },
        timeout: 600_000,
      },
});
