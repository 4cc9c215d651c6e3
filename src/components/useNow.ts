import { useEffect, useState } from 'react';

import { SECOND_MS } from '../engine/timeframe';

const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

/** Returns the device time, updated every 30 s, for labels that depend on today's date. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
