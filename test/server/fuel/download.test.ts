import { expect, onTestFinished, test } from 'vitest';
import { registerFuelRoutes } from '../../../server/fuel/routes';
import { createApp } from '../../../server/http/create-app';
import { createHttpClient } from '../../../src/adapters/http/http-client';
import { createHttpFuelFeed } from '../../../src/adapters/http/http-fuel-feed';
import { createSnapshot } from '../../support/fuel';
import { createStoreFactory, silentLogger, startLoopbackServer } from './support';

const SNAPSHOT = await createSnapshot('AR', Array(50).fill({}));

const createPhoneFeed = (url: string) => createHttpFuelFeed(createHttpClient(url, fetch));

async function startFuelServer() {
  const store = (await createStoreFactory())();
  await store.saveSnapshot({ snapshot: SNAPSHOT, listedCount: 50 });
  const app = await createApp([], silentLogger);
  registerFuelRoutes(app, store);
  onTestFinished(() => app.close());
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { store, url, phoneFeed: createPhoneFeed(url) };
}

test('the phone downloads the snapshot without signing in', async () => {
  const { phoneFeed } = await startFuelServer();

  expect(await phoneFeed.downloadSnapshot('AR', null)).toEqual({
    outcome: 'changed',
    snapshot: SNAPSHOT,
    etag: expect.any(String),
  });
});

test('the current ETag is answered with "unchanged"', async () => {
  const { phoneFeed } = await startFuelServer();
  const { etag } = await phoneFeed.downloadSnapshot('AR', null);

  expect(await phoneFeed.downloadSnapshot('AR', etag)).toEqual({ outcome: 'unchanged' });
});

test('a later fetch of the same prices reaches the phone with its date', async () => {
  const { store, phoneFeed } = await startFuelServer();
  const { etag } = await phoneFeed.downloadSnapshot('AR', null);
  const fetchedAt = SNAPSHOT.fetchedAt + 1;

  await store.saveSnapshot({ snapshot: { ...SNAPSHOT, fetchedAt }, listedCount: 50 });

  expect(await phoneFeed.downloadSnapshot('AR', etag)).toMatchObject({ snapshot: { fetchedAt } });
});

test.each([
  ['zstd, br, gzip', 'gzip'],
  ['identity', null],
])('Accept-Encoding "%s" gets Content-Encoding %s', async (acceptedEncodings, expectedEncoding) => {
  const { url } = await startFuelServer();

  const response = await fetch(`${url}/v1/fuel/AR`, { headers: { 'accept-encoding': acceptedEncodings } });

  expect([response.headers.get('content-encoding'), await response.json()]).toEqual([
    expectedEncoding,
    SNAPSHOT,
  ]);
});

test.each([
  ['MX', 404],
  ['BR', 400],
])('a request for %s, which has no snapshot, gets status %d', async (country, expectedStatus) => {
  const { url } = await startFuelServer();

  expect((await fetch(`${url}/v1/fuel/${country}`)).status).toBe(expectedStatus);
});

test.each([
  ["a captive portal's page", '<html>Sign in to this network</html>'],
  ['truncated JSON', JSON.stringify(SNAPSHOT).slice(0, -1)],
  ['columns of unequal length', JSON.stringify({ ...SNAPSHOT, names: SNAPSHOT.names.slice(1) })],
  ['an impossible date', JSON.stringify(SNAPSHOT).replace('2027-03-01', '2027-13-01')],
  ["another country's snapshot", JSON.stringify({ ...SNAPSHOT, country: 'MX' })],
])('the phone rejects %s', async (_description, body) => {
  const url = await startLoopbackServer((_request, response) => response.end(body));

  expect(await createPhoneFeed(url).downloadSnapshot('AR', null)).toEqual({ outcome: 'failed' });
});
