import { afterEach, expect, test, vi } from 'vitest';

import { startLoopbackServer, type Reply } from '../../../test/loopback/loopbackServer';

async function startClient(reply: Reply, clientHeaders?: Record<string, string>) {
  const { httpClient, requests } = await startLoopbackServer(() => reply, clientHeaders);
  const controller = new AbortController();
  const { signal } = controller;
  const sendRequest = () =>
    httpClient.sendRequest({ source: 'okx', url: 'https://exchange.test/route', signal });
  const waitForRequest = () => vi.waitUntil(() => requests.length > 0, { timeout: 5000 });
  return { sendRequest, waitForRequest, requests, controller };
}

afterEach(() => void vi.useRealTimers());

test('the headers of the client go with a request', async () => {
  const client = await startClient({ body: {} }, { 'Cache-Control': 'no-cache, no-store' });

  await client.sendRequest();

  expect(client.requests[0]?.headers['cache-control']).toBe('no-cache, no-store');
});

test('an error status resolves with its text', async () => {
  const client = await startClient({ status: 502, body: '<html>Bad gateway</html>' });

  expect(await client.sendRequest()).toMatchObject({
    status: 502,
    text: '<html>Bad gateway</html>',
    json: undefined,
  });
});

test('an unreadable Date header gives no server time', async () => {
  const client = await startClient({ body: {}, headers: { Date: 'yesterday' } });

  expect((await client.sendRequest()).serverTime).toBeNull();
});

test.each([
  ['30', 30_000],
  ['999999999', 259_200_000],
  ['0', null],
  ['soon', null],
])('Retry-After "%s" gives retryAfterMs %s', async (value, expectedMs) => {
  const client = await startClient({ body: {}, headers: { 'Retry-After': value } });

  expect((await client.sendRequest()).retryAfterMs).toBe(expectedMs);
});

test('a reset connection is a network error', async () => {
  const client = await startClient('connection_reset');

  await expect(client.sendRequest()).rejects.toMatchObject({ kind: 'network', source: 'okx' });
});

test('an aborted request is a timeout', async () => {
  const client = await startClient('no_response');
  const response = client.sendRequest();
  await client.waitForRequest();

  client.controller.abort();

  await expect(response).rejects.toMatchObject({ kind: 'timeout' });
});

test('a request that is never aborted times out after 8.5 seconds', async () => {
  const client = await startClient('no_response');
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const response = client.sendRequest();
  await client.waitForRequest();

  vi.advanceTimersByTime(8500);

  await expect(response).rejects.toMatchObject({ kind: 'timeout' });
});
