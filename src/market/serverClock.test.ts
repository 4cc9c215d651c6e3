import { expect, test, vi } from 'vitest';

import { START_TIME } from '../../test/fixtures/time';
import { installFakeClock } from '../../test/support/marketStores';
import { createServerClock } from './serverClock';

installFakeClock();

test('before any response, the server time is the device time', () => {
  expect(createServerClock().getServerTime()).toBe(START_TIME);
});

test('the server time advances during sleep, when only the device clock runs', () => {
  const clock = createServerClock();
  clock.setServerTime(1_000_000);

  vi.setSystemTime(START_TIME + 500_000);

  expect(clock.getServerTime()).toBe(1_500_000);
});

test('the server time ignores a device clock that is set back', () => {
  const clock = createServerClock();
  clock.setServerTime(1_000_000);

  vi.setSystemTime(START_TIME - 500_000);
  vi.advanceTimersByTime(2000);

  expect(clock.getServerTime()).toBe(1_002_000);
});
