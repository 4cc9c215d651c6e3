import type { SourceId } from '../../engine/instrument';
import { MarketError, type MarketErrorKind } from '../MarketError';
import type { HttpResponse } from './httpClient';

/** An error in a source's own protocol, which can arrive with HTTP 200. */
export interface ProtocolError {
  kind: MarketErrorKind;
  detail: string;
  /** The pause that the source documents for this rate limit. */
  retryAfterMs?: number;
}

const ERROR_KINDS_BY_STATUS: Record<number, MarketErrorKind> = {
  403: 'region_block',
  408: 'timeout',
  // Binance answers 418 once it has banned an address for ignoring 429.
  418: 'rate_limit',
  429: 'rate_limit',
  451: 'region_block',
};

/** These statuses name the cause whatever the body says: Binance's 451 body has `code: 0`. */
const CONCLUSIVE_STATUSES = [418, 429, 451];

function findStatusError(status: number): ProtocolError | null {
  if (status === 200) return null;
  const defaultKind = status >= 500 ? 'server' : 'invalid_response';
  return { kind: ERROR_KINDS_BY_STATUS[status] ?? defaultKind, detail: `status=${status}` };
}

/** Throws a `MarketError` unless `response` is HTTP 200 with JSON and `protocolError` is null. */
export function assertSuccess(
  source: SourceId,
  response: HttpResponse,
  protocolError: ProtocolError | null,
): void {
  const statusError = findStatusError(response.status);
  const error = CONCLUSIVE_STATUSES.includes(response.status)
    ? statusError
    : (protocolError ?? statusError);
  if (error) {
    throw new MarketError(error.kind, source, error.detail, {
      retryAfterMs: response.retryAfterMs ?? error.retryAfterMs,
    });
  }
  if (response.json === undefined) {
    throw new MarketError('invalid_response', source, 'body is not valid JSON');
  }
}
