import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { onTestFinished, vi } from 'vitest';

import { createHttpClient, type HttpClient } from '../../src/market/http/httpClient';
import { START_TIME } from '../fixtures/time';

interface HttpReply {
  status?: number;
  /** A string is sent as it is, and any other value as JSON. */
  body: unknown;
  headers?: Record<string, string>;
  /** By default a reply has a `Date` header of `START_TIME`. */
  omitsDateHeader?: boolean;
}

export type Reply = HttpReply | 'no_response' | 'connection_reset';

interface ReceivedRequest {
  /** The HTTPS URL that the app asked for. */
  url: URL;
  headers: IncomingHttpHeaders;
}

function sendReply(response: ServerResponse, reply: Reply) {
  if (reply === 'no_response') return;
  if (reply === 'connection_reset') return void response.destroy();
  const { status = 200, body, headers, omitsDateHeader } = reply;
  response.sendDate = false;
  if (!omitsDateHeader) response.setHeader('Date', new Date(START_TIME).toUTCString());
  response.writeHead(status, { 'Content-Type': 'application/json', ...headers });
  response.end(typeof body === 'string' ? body : JSON.stringify(body));
}

/**
 * Starts a server for the current test. The returned `httpClient` is the real one, with every
 * `https://host/path` rewritten to `http://127.0.0.1:port/host/path`.
 */
export async function startLoopbackServer(
  getReply: (url: URL) => Reply,
  clientHeaders?: Record<string, string>,
) {
  const requests: ReceivedRequest[] = [];
  const server = createServer((request, response) => {
    const url = new URL(`https:/${request.url}`);
    requests.push({ url, headers: request.headers });
    sendReply(response, getReply(url));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // In Node, axios would otherwise use a proxy from the environment.
  vi.stubEnv('no_proxy', '*');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });

  const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const realClient = createHttpClient(clientHeaders);
  const httpClient: HttpClient = {
    sendRequest: (request) =>
      realClient.sendRequest({
        ...request,
        url: `${origin}/${request.url.replace('https://', '')}`,
      }),
  };
  return { httpClient, requests };
}
