import { AxiosError, create, isAxiosError, type AxiosResponse } from 'axios';

import type { SourceId } from '../../engine/instrument';
import { DAY_MS, SECOND_MS } from '../../engine/timeframe';
import { MarketError } from '../MarketError';
import { REQUEST_TIMEOUT_MS } from '../sources';

/**
 * Ends a request while Android pauses JavaScript timers. Android reports it as a network error, so
 * it is longer than the request queue's timeout, which otherwise comes first and names the cause.
 */
const NATIVE_TIMEOUT_MS = REQUEST_TIMEOUT_MS + 500;

/** The longest ban that any exchange documents. */
const MAX_RETRY_AFTER_MS = 3 * DAY_MS;

/** An array becomes a repeated parameter: `id=A&id=B`. */
export type QueryParams = Record<string, string | number | boolean | readonly string[]>;

interface HttpRequest {
  source: SourceId;
  url: string;
  params?: QueryParams;
  headers?: Record<string, string>;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  text: string;
  /** Undefined when `text` is not valid JSON. */
  json: unknown;
  /** From the `Date` header, which a browser hides from a cross-origin request. */
  serverTime: number | null;
  /** From a `Retry-After` header in seconds. */
  retryAfterMs: number | null;
}

export interface HttpClient {
  /** Sends a GET. Resolves for every HTTP status; rejects with a `timeout` or `network` error. */
  sendRequest: (request: HttpRequest) => Promise<HttpResponse>;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // An error page is rarely JSON, and its status still names the cause.
    return undefined;
  }
}

function toHttpResponse({ status, data, headers }: AxiosResponse<string>): HttpResponse {
  const serverTime = Date.parse(String(headers.date));
  const retryAfterMs = Number(headers['retry-after']) * SECOND_MS;
  return {
    status,
    text: data,
    json: parseJson(data),
    serverTime: serverTime > 0 ? serverTime : null,
    retryAfterMs: retryAfterMs > 0 ? Math.min(retryAfterMs, MAX_RETRY_AFTER_MS) : null,
  };
}

/** Keeps only the code: an axios error holds the request headers, and so the stock API key. */
function toTransportError(error: unknown, { source, signal }: HttpRequest): MarketError {
  const code = isAxiosError(error) ? error.code : undefined;
  const isTimeout = signal.aborted || code === AxiosError.ETIMEDOUT;
  return new MarketError(isTimeout ? 'timeout' : 'network', source, `request failed, code=${code}`);
}

/** `headers` are sent with every request. */
export function createHttpClient(headers: Record<string, string> = {}): HttpClient {
  const axiosInstance = create({
    headers,
    timeout: NATIVE_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    // React Native sends cookies by default.
    withCredentials: false,
    responseType: 'text',
    validateStatus: () => true,
    paramsSerializer: { indexes: null },
  });

  return {
    sendRequest: (request) =>
      axiosInstance
        .get<string>(request.url, {
          params: request.params,
          headers: request.headers,
          signal: request.signal,
        })
        .then(toHttpResponse, (error: unknown) => {
          throw toTransportError(error, request);
        }),
  };
}
