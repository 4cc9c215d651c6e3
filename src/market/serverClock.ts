/** Estimates the sources' time from the device clock, which the user can set to anything. */
export interface ServerClock {
  getServerTime: () => number;
  /** Records the server time of a response that has just arrived. */
  setServerTime: (serverTime: number) => void;
}

export function createServerClock(): ServerClock {
  let offsetMs = 0;
  return {
    getServerTime: () => Date.now() + offsetMs,
    setServerTime: (serverTime) => {
      offsetMs = serverTime - Date.now();
    },
  };
}
