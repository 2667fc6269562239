import type { ServerResponse } from 'node:http';
import { gunzipSync } from 'node:zlib';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createFuelJob } from '../../../server/fuel/refresh';
import { FuelEnvironment } from '../../../server/fuel/settings';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE } from '../../../src/domain/units';
import { createFeedText, FEED_EPOCH_MS } from '../../support/fuel';
import { createStoreFactory, silentLogger, startLoopbackServer } from './support';

const REFRESH_INTERVAL_MS = 6 * MS_PER_HOUR;

const createCsv = (stationCount: number) => createFeedText('AR', Array(stationCount).fill({}))[0];
const sendStations = (stationCount: number) => (response: ServerResponse) =>
  response.end(createCsv(stationCount));
const advanceTime = (durationMs: number) => vi.setSystemTime(Date.now() + durationMs);

async function setUpRefresh(country = 'AR') {
  const connectStore = await createStoreFactory();
  const government = { respond: sendStations(200), requestCount: 0 };
  const url = await startLoopbackServer((_request, response) => {
    government.requestCount += 1;
    government.respond(response);
  });
  const urls = {
    FUEL_MX_PLACES_URL: `${url}/places`,
    FUEL_MX_PRICES_URL: `${url}/prices`,
    FUEL_AR_PRICES_URL: `${url}/precios.csv`,
  };

  return {
    government,
    /** Each run is a newly started copy of the server. */
    runJob({ environment = {}, signal = new AbortController().signal } = {}) {
      const settings = FuelEnvironment.assert({ ...urls, ...environment });
      return createFuelJob(country, connectStore(), settings, silentLogger).run(signal);
    },
    async readSnapshot() {
      const { gzipBody } = await connectStore().findSnapshot(country);
      const { ids, fetchedAt } = JSON.parse(gunzipSync(gzipBody).toString());
      return { stationCount: ids.length, fetchedAt };
    },
  };
}

async function setUpSecondRefresh() {
  const refresh = await setUpRefresh();
  await refresh.runJob();
  advanceTime(REFRESH_INTERVAL_MS);
  return refresh;
}

beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'], now: FEED_EPOCH_MS }));
afterEach(() => void vi.useRealTimers());

test("Mexico's two files are imported, although they are sent as text/html", async () => {
  const { government, runJob, readSnapshot } = await setUpRefresh('MX');
  const [places, prices] = createFeedText('MX', Array(1000).fill({}));
  government.respond = (response) =>
    response
      .writeHead(200, { 'content-type': 'text/html' })
      .end(response.req.url === '/places' ? places : prices);

  await runJob();

  expect(await readSnapshot()).toEqual({ stationCount: 1000, fetchedAt: FEED_EPOCH_MS });
});

test('a good feed replaces the snapshot once the interval has passed', async () => {
  const { government, runJob, readSnapshot } = await setUpSecondRefresh();
  government.respond = sendStations(160);

  await runJob();

  expect(await readSnapshot()).toEqual({ stationCount: 160, fetchedAt: Date.now() });
});

test('a restart within the interval downloads nothing', async () => {
  const { government, runJob } = await setUpRefresh();
  await runJob();
  advanceTime(REFRESH_INTERVAL_MS - 1);

  await runJob();

  expect(government.requestCount).toBe(1);
});

test('copies that start together download the feed once', async () => {
  const { government, runJob } = await setUpRefresh();

  await Promise.all([runJob(), runJob(), runJob(), runJob()]);

  expect(government.requestCount).toBe(1);
});

test.each([
  ['HTTP status 503', (response) => response.writeHead(503).end(createCsv(200))],
  ['is an HTML page', (response) => response.end('<html>Maintenance</html>')],
  ['malformed or truncated', (response) => response.end(createCsv(200).slice(0, -10))],
  ['other side closed', (response) => response.write(createCsv(190), () => response.socket.end())],
  ['159 stations, down from 200', sendStations(159)],
  ['exceeds 100 MB', (response) => response.writeHead(200, { 'content-length': 100_000_001 }).flushHeaders()],
])('the refusal "%s" keeps the last good snapshot and its date', async (expectedCause, respond) => {
  const { government, runJob, readSnapshot } = await setUpSecondRefresh();
  government.respond = respond;

  await expect(runJob()).rejects.toThrow(new RegExp(`precios\\.csv: .*${expectedCause}`));
  expect(await readSnapshot()).toEqual({ stationCount: 200, fetchedAt: FEED_EPOCH_MS });
});

test.each([
  ['before its headers', () => {}],
  ['inside its body', (response) => response.write(createCsv(190))],
])('a response that stalls %s times out', async (_stage, respond) => {
  const { government, runJob } = await setUpRefresh();
  government.respond = respond;

  await expect(runJob({ environment: { FUEL_TIMEOUT_MS: '300' } })).rejects.toThrow('timed out after 300 ms');
});

test('shutdown aborts a download', async () => {
  const { government, runJob } = await setUpRefresh();
  const shutdown = new AbortController();
  government.respond = () => shutdown.abort();

  await expect(runJob({ signal: shutdown.signal })).rejects.toThrow('aborted');
});

test('a short list is refused even without an earlier snapshot', async () => {
  const { government, runJob } = await setUpRefresh();
  government.respond = sendStations(99);

  await expect(runJob()).rejects.toThrow('99 regular prices, expected at least 100');
});

test('a list that has shrunk is accepted once the snapshot is five days old', async () => {
  const { government, runJob, readSnapshot } = await setUpRefresh();
  await runJob();
  government.respond = sendStations(120);
  advanceTime(5 * MS_PER_DAY);

  await runJob();

  expect((await readSnapshot()).stationCount).toBe(120);
});

test.each([
  [29, 1],
  [30, 2],
])('%d minutes after a refusal, there have been %d downloads', async (minutes, expectedCount) => {
  const { government, runJob } = await setUpRefresh();
  government.respond = sendStations(1);
  await expect(runJob()).rejects.toThrow('too short');
  government.respond = sendStations(200);
  advanceTime(minutes * MS_PER_MINUTE);

  await runJob();

  expect(government.requestCount).toBe(expectedCount);
});
