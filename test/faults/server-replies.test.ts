import { expect, vi } from 'vitest';
import { createHttpAccounts } from '../../src/adapters/http/http-accounts';
import { createHttpBackups } from '../../src/adapters/http/http-backups';
import { createHttpBilling } from '../../src/adapters/http/http-billing';
import { createHttpClient } from '../../src/adapters/http/http-client';
import { succeed } from '../../src/domain/result';
import { DRIVER_EMAIL, dumpRecords, startBackedUpApp } from '../support/account';
import { test } from '../support/account-test';
import { startApp } from '../support/app';
import { addExpense } from '../support/driver';

const MALFORMED = { ok: false, error: 'malformedReply' };

function createPortsReplying(status: number, body: string) {
  const client = createHttpClient('http://127.0.0.1', async () => new Response(body, { status }));
  return {
    accounts: createHttpAccounts(client),
    billing: createHttpBilling(client),
    backups: createHttpBackups(client),
  };
}

type ReplyCase = [description: string, status: number, body: string];

/** Malformed even for an endpoint whose reply has no fields. */
const UNUSABLE_REPLIES: ReplyCase[] = [
  ["a captive portal's page", 200, '<html>Recarga tu saldo</html>'],
  ["a proxy's 401", 401, 'Unauthorized'],
  ["a proxy's 502", 502, '<html>Bad Gateway</html>'],
  ['an empty body', 200, ''],
  ['null', 200, 'null'],
  ['JSON cut short', 200, '{"state":"active","paidUntil":'],
  ['an unknown error code', 418, '{"code":"teapot","message":""}'],
  ['an error code under another status', 500, '{"code":"unauthorized","message":""}'],
];

const MALFORMED_REPLIES: ReplyCase[] = [
  ...UNUSABLE_REPLIES,
  [
    'fields of the wrong type',
    200,
    '{"token":1,"state":"active","paidUntil":"never","units":{},"revision":-1}',
  ],
];

test.for(MALFORMED_REPLIES)(
  '%s changes nothing on a signed-in phone',
  async ([, status, body], { server }) => {
    const previousApp = await startBackedUpApp(server, 1);
    addExpense(previousApp, 'toll', 10);
    const expectedRecords = dumpRecords(previousApp);
    const app = startApp({ ...previousApp.ports, ...createPortsReplying(status, body) });

    expect(await app.entitlement.checkStatus()).toEqual(MALFORMED);
    expect(await app.backup.syncBackup()).toEqual(MALFORMED);
    expect(app.entitlement.getEntitlement().subscriptionState).toBe('none');
    expect(app.account.getEmail()).toBe(DRIVER_EMAIL);
    expect(app.backup.getStatus().hasChanges).toBe(true);
    expect(dumpRecords(app)).toEqual(expectedRecords);
  },
);

test.for(MALFORMED_REPLIES)('%s signs nobody in', async ([, status, body]) => {
  const app = startApp(createPortsReplying(status, body));

  expect(await app.account.signIn(DRIVER_EMAIL, '123456')).toEqual(MALFORMED);
  expect(app.ports.secretStore.secrets.size).toBe(0);
});

test.for(UNUSABLE_REPLIES)('%s does not pass for a deleted account', async ([, status, body], { server }) => {
  const { ports } = await startBackedUpApp(server, 1);
  const app = startApp({ ...ports, ...createPortsReplying(status, body) });
  await app.deletion.deleteAllData();

  expect(await app.account.sendPendingDeletion()).toEqual(MALFORMED);
});

test.for([
  ['promises more without advancing', { remainingUnitCount: 5 }],
  ['skips revisions', { revision: 99 }],
  [
    'has units but no country',
    { revision: 99, country: null, units: [{ key: 'settings', formatVersion: 1, document: '{}' }] },
  ],
])('a backup page that %s ends the sync', async ([, fields], { server }) => {
  const app = await startBackedUpApp(server, 1);
  const { country, savedAt, revision } = server.findAccount().backup;
  const page = { country, savedAt, revision, units: [], remainingUnitCount: 0, ...fields };
  vi.spyOn(server.ports.backups, 'pullPage').mockResolvedValue(succeed(page));

  expect(await app.backup.syncBackup()).toEqual(MALFORMED);
});

test('a receipt that does not advance the revision leaves the changes pending', async ({ server }) => {
  const app = await startBackedUpApp(server, 1);
  addExpense(app, 'toll', 10);
  vi.spyOn(server.ports.backups, 'pushUnits').mockResolvedValue(succeed({ revision: 0, savedAt: 0 }));

  expect(await app.backup.syncBackup()).toEqual(MALFORMED);
  expect(app.backup.getStatus().hasChanges).toBe(true);
});

test("another country's price is not shown", async () => {
  const app = startApp(
    createPortsReplying(200, '{"productId":"rinde.monthly","country":"AR","priceCentavos":699900}'),
  );

  expect(await app.entitlement.fetchMonthlyPrice()).toEqual(MALFORMED);
});
