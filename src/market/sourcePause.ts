import type { SourceId } from '../engine/instrument';
import { MINUTE_MS, SECOND_MS } from '../engine/timeframe';
import { MarketError } from './MarketError';

/** For a rate limit without a `Retry-After` header. */
const DEFAULT_PAUSE_MS = MINUTE_MS;
const RECOVERY_DURATION_MS = 10 * MINUTE_MS;
const MAX_CLOCK_DRIFT_MS = SECOND_MS;

interface StoredPause {
  /** Device time. */
  savedAt: number;
  remainingMs: number;
}

/** Neither method rejects. */
export interface PauseCache {
  read: () => Promise<StoredPause | null>;
  write: (pause: StoredPause) => Promise<void>;
}

/**
 * The period without requests that follows a rate limit. Ignoring it leads to a ban, so it
 * outlasts a manual retry, a change of the device clock and a restart.
 */
interface SourcePause {
  /** Continues the pause of the previous process. */
  loadPause: () => Promise<void>;
  /** Returns a `rate_limit` error during a pause, and null otherwise. */
  getActiveError: () => MarketError | null;
  /** True until 10 minutes after a pause. */
  isRecovering: () => boolean;
  recordFailure: (error: MarketError) => void;
}

export function createSourcePause(source: SourceId, cache: PauseCache): SourcePause {
  let monotonicEndTime = -Infinity;
  let savedDeviceEndTime = 0;

  const getRemainingMs = (): number => monotonicEndTime - performance.now();

  function savePause(): void {
    const pause = { savedAt: Date.now(), remainingMs: getRemainingMs() };
    savedDeviceEndTime = pause.savedAt + pause.remainingMs;
    void cache.write(pause);
  }

  async function loadPause(): Promise<void> {
    const pause = await cache.read();
    if (!pause) return;
    const elapsedMs = Math.max(0, Date.now() - pause.savedAt);
    monotonicEndTime = performance.now() + pause.remainingMs - elapsedMs;
    savedDeviceEndTime = pause.savedAt + pause.remainingMs;
  }

  function getActiveError(): MarketError | null {
    const remainingMs = Math.ceil(getRemainingMs());
    if (remainingMs <= 0) return null;
    // Only the device clock spans a restart, so the stored pause follows a change of that clock.
    if (Math.abs(Date.now() + remainingMs - savedDeviceEndTime) > MAX_CLOCK_DRIFT_MS) savePause();
    return new MarketError('rate_limit', source, `requests are paused, remainingMs=${remainingMs}`);
  }

  function recordFailure(error: MarketError): void {
    if (error.kind !== 'rate_limit') return;
    const durationMs = error.retryAfterMs ?? DEFAULT_PAUSE_MS;
    if (durationMs <= getRemainingMs()) return;
    monotonicEndTime = performance.now() + durationMs;
    savePause();
  }

  return {
    loadPause,
    getActiveError,
    isRecovering: () => performance.now() < monotonicEndTime + RECOVERY_DURATION_MS,
    recordFailure,
  };
}
