import type { SourceId } from '../../src/engine/instrument';
import { MarketError } from '../../src/market/MarketError';
import { REQUEST_TIMEOUT_MS } from '../../src/market/sources';
import { simulation } from '../simulation';

const NORMAL_LATENCY_MS = 40;
const SLOW_LATENCY_MS = 6000;

/** Waits like a request to `source`, and rejects when the dev panel says that it fails. */
export async function simulateRequest(source: SourceId): Promise<void> {
  const { isOffline, isSlow, failingSources, failureKind } = simulation.getState();
  if (isOffline) throw new MarketError('network', source, 'simulated offline mode');

  const isFailing = failingSources.includes(source);
  const latencyMs = isSlow ? SLOW_LATENCY_MS : NORMAL_LATENCY_MS;
  const delayMs = isFailing && failureKind === 'timeout' ? REQUEST_TIMEOUT_MS : latencyMs;
  await new Promise((resolve) => setTimeout(resolve, delayMs));
  if (isFailing) throw new MarketError(failureKind, source, 'simulated failure');
}
