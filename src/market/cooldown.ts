import { MINUTE_MS, SECOND_MS } from '../engine/timeframe';
import type { MarketError, MarketErrorKind } from './MarketError';

interface CooldownRule {
  durationMs: number;
  /** Consecutive failures that start the cooldown. Above 1 where one symbol can be the cause. */
  failureThreshold: number;
}

const COOLDOWN_RULES: Partial<Record<MarketErrorKind, CooldownRule>> = {
  network: { durationMs: 20 * SECOND_MS, failureThreshold: 1 },
  timeout: { durationMs: 90 * SECOND_MS, failureThreshold: 1 },
  rate_limit: { durationMs: MINUTE_MS, failureThreshold: 1 },
  region_block: { durationMs: 30 * MINUTE_MS, failureThreshold: 1 },
  server: { durationMs: 45 * SECOND_MS, failureThreshold: 5 },
  invalid_response: { durationMs: 45 * SECOND_MS, failureThreshold: 5 },
  invalid_key: { durationMs: 5 * MINUTE_MS, failureThreshold: 5 },
};

/** Decides when a failing source is skipped. It uses the monotonic clock. */
interface Cooldown {
  /** Returns the error that started the current cooldown, or null outside a cooldown. */
  getActiveError: () => MarketError | null;
  recordSuccess: () => void;
  recordFailure: (error: MarketError) => void;
  /** Ends the current cooldown, unless the source itself imposed it. */
  endCooldown: () => void;
}

function isImposedBySource(error: MarketError): boolean {
  return error.kind === 'rate_limit' || error.retryAfterMs !== null;
}

export function createCooldown(): Cooldown {
  let periods: { error: MarketError; endTime: number }[] = [];
  let failureCount = 0;

  return {
    getActiveError: () => {
      periods = periods.filter(({ endTime }) => performance.now() < endTime);
      return periods[0]?.error ?? null;
    },
    recordSuccess: () => {
      failureCount = 0;
    },
    recordFailure: (error) => {
      const rule = COOLDOWN_RULES[error.kind];
      if (!rule) return;
      failureCount++;
      if (failureCount < rule.failureThreshold && !isImposedBySource(error)) return;
      periods.push({ error, endTime: performance.now() + (error.retryAfterMs ?? rule.durationMs) });
    },
    endCooldown: () => {
      periods = periods.filter(({ error }) => isImposedBySource(error));
      failureCount = 0;
    },
  };
}
