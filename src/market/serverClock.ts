/** Estimates the sources' time from the device clock, which the user can set to anything. */
export interface ServerClock {
  getServerTime: () => number;
  /** Records the server time of a response that has just arrived. */
  setServerTime: (serverTime: number) => void;
}

export function createServerClock(): ServerClock {
  let lastSync: { serverTime: number; deviceTime: number; monotonicTime: number } | null = null;
  return {
    getServerTime: () => {
      if (!lastSync) return Date.now();
      // The device clock can be set back, and on Android the monotonic one stops during sleep.
      const elapsedMs = Math.max(
        Date.now() - lastSync.deviceTime,
        Math.floor(performance.now() - lastSync.monotonicTime),
      );
      return lastSync.serverTime + elapsedMs;
    },
    setServerTime: (serverTime) => {
      lastSync = { serverTime, deviceTime: Date.now(), monotonicTime: performance.now() };
    },
  };
}
