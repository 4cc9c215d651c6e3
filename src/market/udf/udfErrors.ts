import { z } from 'zod/v3';

import type { ProtocolError } from '../http/assertSuccess';
import type { HttpResponse } from '../http/httpClient';
import type { MarketErrorKind } from '../MarketError';

/** UDF errors have free text and no code. The first match decides. */
const ERROR_KINDS_BY_PATTERN: readonly [pattern: RegExp, kind: MarketErrorKind][] = [
  [/rate.?limit|too many|quota/i, 'rate_limit'],
  [/api.?key|invalid (key|token)|unauthori[sz]ed/i, 'invalid_key'],
  [/symbol|ticker/i, 'unknown_symbol'],
];

const KEY_REFUSAL_STATUSES = [401, 403];

const errorSchema = z.object({ s: z.literal('error'), errmsg: z.string().catch('') });

function findErrorMessage(json: unknown): string | null {
  return errorSchema.safeParse(json).data?.errmsg ?? null;
}

/** The detail never quotes `errmsg`, which can echo the API key. */
export function findUdfError({ status, json }: HttpResponse): ProtocolError | null {
  if (KEY_REFUSAL_STATUSES.includes(status)) {
    return { kind: 'invalid_key', detail: `status=${status}` };
  }
  const message = findErrorMessage(json);
  if (message === null) return null;
  const kind = ERROR_KINDS_BY_PATTERN.find(([pattern]) => pattern.test(message))?.[1];
  return { kind: kind ?? 'server', detail: `s=error, status=${status}` };
}

/** True when the service accepts the key but has no candles of the requested resolution. */
export function isResolutionUnsupported({ status, json }: HttpResponse): boolean {
  if (KEY_REFUSAL_STATUSES.includes(status) || status === 429) return false;
  return /resolution/i.test(findErrorMessage(json) ?? '');
}
