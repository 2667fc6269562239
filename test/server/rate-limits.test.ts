import { expect, test } from 'vitest';
import { ACCOUNT_ENDPOINTS } from '../../contract/accounts';
import { SUBSCRIPTION_ENDPOINTS } from '../../contract/subscriptions';
import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/units';
import { ApiClient } from './support/api-client';
import { advanceClock, createEmail, runInParallel, startDeployment } from './support/deployment';

const { url, database, signIn, startCopy, runJobs } = await startDeployment();

function requestCode(email: string, client = new ApiClient(url)) {
  return client.getOutcome(ACCOUNT_ENDPOINTS.requestCode, { email, language: 'es' });
}

function countRefusals(outcomes: string[]): number {
  return outcomes.filter((outcome) => outcome === 'rateLimited').length;
}

/** Sends one guess more than a client may make, and counts the refusals. */
async function exceedGuessLimit(
  serverUrl: string,
  getForwardedFor: (index: number) => string,
): Promise<number> {
  const outcomes = [];
  for (let index = 0; index <= 120; index++) {
    const client = new ApiClient(serverUrl, '', getForwardedFor(index));
    outcomes.push(
      await client.getOutcome(ACCOUNT_ENDPOINTS.verifyCode, { email: createEmail(), code: '123456' }),
    );
  }
  return countRefusals(outcomes);
}

test('an address gets five codes, whichever clients and copies ask', async () => {
  const urls = [url, await startCopy()];
  const email = createEmail();
  const outcomes = await runInParallel(8, (index) => requestCode(email, new ApiClient(urls[index % 2])));
  expect(countRefusals(outcomes)).toBe(3);
});

test('an address gets a code again when Retry-After has passed', async () => {
  const email = createEmail();
  await runInParallel(5, () => requestCode(email));
  const response = await new ApiClient(url).sendRequest(ACCOUNT_ENDPOINTS.requestCode, {
    email,
    language: 'es',
  });
  expect(response.headers.get('retry-after')).toBe('900');
  advanceClock(900_000);
  expect(await requestCode(email)).toBe('ok');
});

test('an address gets fifteen codes a day', async () => {
  const email = createEmail();
  for (let windowIndex = 0; windowIndex < 3; windowIndex++) {
    expect(countRefusals(await runInParallel(5, () => requestCode(email)))).toBe(0);
    advanceClock(15 * MS_PER_MINUTE);
  }
  expect(await requestCode(email)).toBe('rateLimited');
});

test('a client gets sixty codes, whichever addresses and copies it asks', async () => {
  const clients = [url, await startCopy()].map((serverUrl) => new ApiClient(serverUrl, '', '192.0.2.1'));
  const outcomes = [];
  for (let batchIndex = 0; batchIndex < 8; batchIndex++) {
    outcomes.push(...(await runInParallel(8, (index) => requestCode(createEmail(), clients[index % 2]))));
  }
  expect(countRefusals(outcomes)).toBe(4);
});

test('clients behind the proxy are counted separately', async () => {
  expect(await exceedGuessLimit(url, (index) => `198.51.100.${index}`)).toBe(0);
});

test('addresses that a client prepends to X-Forwarded-For are ignored', async () => {
  expect(await exceedGuessLimit(url, (index) => `203.0.113.${index}, 192.0.2.2`)).toBe(1);
});

test('X-Forwarded-For is ignored when no proxy is trusted', async () => {
  const directUrl = await startCopy({ TRUSTED_PROXIES: 'none' });
  expect(await exceedGuessLimit(directUrl, (index) => `203.0.113.${index}`)).toBe(1);
});

test('an IPv6 /64 network counts as one client', async () => {
  expect(await exceedGuessLimit(url, (index) => `2001:db8:ffff:1::${index}`)).toBe(1);
});

test('an account makes thirty payment calls a minute', async () => {
  const driver = await signIn();
  expect(
    countRefusals(await runInParallel(31, () => driver.getOutcome(SUBSCRIPTION_ENDPOINTS.confirm))),
  ).toBe(1);
});

test('the cleanup job removes only expired counters and codes', async () => {
  await requestCode(createEmail());
  advanceClock(2 * MS_PER_DAY);
  await requestCode(createEmail());
  await runJobs();
  expect(await database.query('SELECT 1 FROM one_time_codes')).toHaveLength(1);
  expect(await database.query('SELECT 1 FROM rate_limits')).toHaveLength(3);
});
