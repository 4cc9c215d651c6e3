import { vi } from 'vitest';

/** Device time minus server time. */
let clockErrorMs = 0;

export function getServerTime() {
  return Date.now() - clockErrorMs;
}

/** Changes the device clock without affecting the server time, timers or the monotonic clock. */
export function setDeviceTime(deviceTime: number) {
  clockErrorMs = deviceTime - getServerTime();
  vi.setSystemTime(deviceTime);
}

/** Drops every timer and restarts the monotonic clock, as in a new process. */
export function resetProcessClock(deviceTime: number) {
  vi.useRealTimers();
  vi.useFakeTimers({ now: deviceTime });
}
