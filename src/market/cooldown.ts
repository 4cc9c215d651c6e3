import { MINUTE_MS, SECOND_MS } from '../engine/timeframe';
import { isRecent } from './isRecent';
import type { MarketError, MarketErrorKind } from './MarketError';

interface CooldownRule {
  durationMs: number;
  /** Consecutive failures that start the cooldown. Above 1 where one symbol can be the cause. */
  failureThreshold: number;
}

const COOLDOWN_RULES: Partial<Record<MarketErrorKind, CooldownRule>> = {
  network: { durationMs: 20 * SECOND_MS, failureThreshold: 1 },
  timeout: { durationMs: 90 * SECOND_MS, failureThreshold: 1 },
  region_block: { durationMs: 30 * MINUTE_MS, failureThreshold: 1 },
  server: { durationMs: 45 * SECOND_MS, failureThreshold: 5 },
  invalid_response: { durationMs: 45 * SECOND_MS, failureThreshold: 5 },
  invalid_key: { durationMs: 5 * MINUTE_MS, failureThreshold: 5 },
};

/** Decides when the app skips a failing source. A rate limit starts a `SourcePause` instead. */
interface Cooldown {
  /** Returns the error that started the current cooldown, or null outside a cooldown. */
  getActiveError: () => MarketError | null;
  recordSuccess: () => void;
  recordFailure: (error: MarketError) => void;
  endCooldown: () => void;
}

export function createCooldown(): Cooldown {
  let period: { error: MarketError; startTime: number; durationMs: number } | null = null;
  let failureCount = 0;

  return {
    getActiveError: () =>
      period && isRecent(period.startTime, period.durationMs) ? period.error : null,
    recordSuccess: () => {
      failureCount = 0;
    },
    recordFailure: (error) => {
      const rule = COOLDOWN_RULES[error.kind];
      if (!rule) return;
      failureCount++;
      if (failureCount < rule.failureThreshold) return;
      period = { error, startTime: Date.now(), durationMs: rule.durationMs };
    },
    endCooldown: () => {
      period = null;
      failureCount = 0;
    },
  };
}
