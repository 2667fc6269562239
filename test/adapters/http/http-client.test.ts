import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { ACCOUNT_ENDPOINTS } from '../../../contract/accounts';
import { BACKUP_ENDPOINTS } from '../../../contract/backups';
import { createHttpClient } from '../../../src/adapters/http/http-client';

const CODE_REQUEST = { email: 'driver@example.com', language: 'es' } as const;

async function connectClient(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return createHttpClient(`http://127.0.0.1:${server.address().port}/`, fetch);
}

async function captureRequest(endpoint, fields, options?) {
  let captured: object;
  const client = await connectClient(async (request, response) => {
    const { authorization, 'content-type': contentType } = request.headers;
    captured = { url: request.url, authorization, contentType, body: await text(request) };
    response.end();
  });
  await client.callEndpoint(endpoint, fields, options);
  return captured;
}

test('a POST carries its fields as JSON', async () => {
  expect(await captureRequest(ACCOUNT_ENDPOINTS.requestCode, CODE_REQUEST)).toEqual({
    url: '/v1/sign-in-codes',
    contentType: 'application/json',
    body: JSON.stringify(CODE_REQUEST),
  });
});

test('a GET carries its fields in the query, and the token as the bearer', async () => {
  expect(
    await captureRequest(BACKUP_ENDPOINTS.pull, { afterRevision: 0, country: 'MX' }, { token: 'abc' }),
  ).toEqual({
    url: '/v1/backup?afterRevision=0&country=MX',
    authorization: 'Bearer abc',
    body: '',
  });
});

test("a refusal gives the server's code", async () => {
  const client = await connectClient((_request, response) => {
    response.writeHead(429).end('{"code":"rateLimited","message":"Too many codes"}');
  });

  expect(await client.callEndpoint(ACCOUNT_ENDPOINTS.requestCode, CODE_REQUEST)).toEqual({
    ok: false,
    error: 'rateLimited',
  });
});

test.each<[string, RequestListener]>([
  ['never answers', () => {}],
  ['stalls in the body', (_request, response) => response.write('{')],
  ['drops the connection', (request) => request.socket.destroy()],
])('a server that %s is unreachable', async (_description, listener) => {
  const client = await connectClient(listener);
  const result = await client.callEndpoint(ACCOUNT_ENDPOINTS.requestCode, CODE_REQUEST, { timeoutMs: 200 });

  expect(result).toEqual({ ok: false, error: 'unreachable' });
});
