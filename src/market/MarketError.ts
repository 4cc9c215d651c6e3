import type { SourceId } from '../engine/instrument';

export type MarketErrorKind =
  | 'timeout'
  | 'network'
  | 'rate_limit'
  | 'region_block'
  | 'unknown_symbol'
  /** The stock API key is missing, or the service rejected it. */
  | 'invalid_key'
  | 'invalid_response'
  | 'server'
  /** Secure storage could not be read, so it is unknown whether a key exists. */
  | 'unreadable_key'
  /** The build has no stock API base URL. */
  | 'not_configured';

interface MarketErrorOptions {
  cause?: unknown;
  /** For `rate_limit`: how long the source asks to receive no request. */
  retryAfterMs?: number;
}

/** `message` is technical; `describeMarketError` gives the user's text. */
export class MarketError extends Error {
  override name = 'MarketError';
  readonly kind: MarketErrorKind;
  readonly source: SourceId;
  readonly retryAfterMs: number | null;

  constructor(
    kind: MarketErrorKind,
    source: SourceId,
    detail: string,
    { cause, retryAfterMs }: MarketErrorOptions = {},
  ) {
    super(`${source} ${kind}: ${detail}`, { cause });
    this.kind = kind;
    this.source = source;
    this.retryAfterMs = retryAfterMs ?? null;
  }
}

export function isUnknownSymbolError(error: unknown): boolean {
  return error instanceof MarketError && error.kind === 'unknown_symbol';
}

/** Classifies any other exception from a source as `invalid_response`, keeping it as the cause. */
export function toMarketError(error: unknown, source: SourceId): MarketError {
  if (error instanceof MarketError) return error;
  return new MarketError('invalid_response', source, String(error), { cause: error });
}

/** Makes `request` reject only with a `MarketError`. */
export function classifyRejection<Result>(
  source: SourceId,
  request: Promise<Result>,
): Promise<Result> {
  return request.catch((error: unknown) => {
    throw toMarketError(error, source);
  });
}
