import { expect } from 'vitest';
import { flushPromises, type SharedServer, signIn } from '../support/account';
import { test } from '../support/account-test';
import type { TestApp } from '../support/app';
import { addExpense, getNetPesos, startCapturingApp } from '../support/driver';

/** Returns a signed-in, capturing phone on which the backup's query for changed units throws. */
async function startAppWithFailingRead(server: SharedServer): Promise<TestApp> {
  const app = await startCapturingApp(server.ports);
  await signIn(app, server);
  const { database } = app.ports;
  const { execute } = database;
  database.execute = (sql, parameters) => {
    if (/^SELECT .* FROM changedUnits/.test(sql)) throw new Error('SQLITE_IOERR: disk I/O error');
    return execute(sql, parameters);
  };
  return app;
}

test('a native signal is handled without an uncaught error', async ({ server }) => {
  const app = await startAppWithFailingRead(server);

  app.ports.offerReader.emitSignal({ code: 'stopped' });

  expect(app.session.getState()).toBe('idle');
});

test('a committed write does not throw', async ({ server }) => {
  const app = await startAppWithFailingRead(server);
  app.session.stopSession();

  addExpense(app, 'toll', 30);

  expect(getNetPesos(app)).toBe(-30);
});

test('the backup reports the failure', async ({ server }) => {
  const app = await startAppWithFailingRead(server);

  app.session.stopSession();
  await flushPromises();

  expect(app.backup.getSyncState().lastFailure).toBe('storageFailed');
});
