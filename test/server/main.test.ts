import { expect, onTestFinished, test, vi } from 'vitest';
import { getFuelSnapshotPath } from '../../contract/fuel';
import { SUBSCRIPTION_ENDPOINTS } from '../../contract/subscriptions';
import { ApiClient } from './support/api-client';
import { startDeployment } from './support/deployment';
import { spawnServer } from './support/server-process';

const { environment, testDatabase, mercadoPago, signIn } = await startDeployment();

function spawnServerForTest(overrides = {}) {
  const server = spawnServer({ ...environment, ...overrides });
  onTestFinished(async () => {
    await server.terminate();
  });
  return server;
}

function isServing(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    (response) => response.ok,
    () => false,
  );
}

test('missing settings stop the server with a message that names them', async () => {
  const { exitCode, errorOutput } = await spawnServerForTest({ HASH_SECRET: '', MX_PRICE_PESOS: '' }).exit;
  expect(exitCode).toBe(1);
  expect(errorOutput).toMatch(/HASH_SECRET must be .*\nMX_PRICE_PESOS must be/);
});

test('the server does not start without its database', async () => {
  await testDatabase.setAvailable(false);
  onTestFinished(() => testDatabase.setAvailable(true));
  expect(await spawnServerForTest().exit).toMatchObject({ exitCode: 1 });
});

test('the server runs while the fuel feeds are missing', async () => {
  const url = await spawnServerForTest().waitForUrl();
  expect(await (await fetch(url + getFuelSnapshotPath('MX'))).text()).toContain('No fuel feed');
  expect(await isServing(url)).toBe(true);
});

test('on SIGTERM the server refuses new requests, finishes the one in flight and exits with 0', async () => {
  const server = spawnServerForTest();
  const url = await server.waitForUrl();
  const { token, email } = await signIn();
  const heldReply = mercadoPago.holdNextReply('POST /preapproval');
  const input = { country: 'MX', payerEmail: email } as const;
  const outcome = new ApiClient(url, token).getOutcome(SUBSCRIPTION_ENDPOINTS.start, input);
  const releaseReply = await heldReply;

  const exit = server.terminate();
  await vi.waitUntil(async () => !(await isServing(url)), { timeout: 15_000 });
  releaseReply();
  expect(await outcome).toBe('ok');
  expect(await exit).toMatchObject({ exitCode: 0 });
});
