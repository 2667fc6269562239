import { expect } from 'vitest';
import { FaultyDatabase } from '../stand-ins/faulty-database';
import {
  createSharedServer,
  dumpRecords,
  flushPromises,
  type SharedServer,
  startBackedUpApp,
} from '../support/account';
import { test } from '../support/account-test';
import { createTestDatabase, restartApp } from '../support/app';
import { listStoredData } from '../support/stored-data';

async function startFaultyApp(server: SharedServer) {
  const database = new FaultyDatabase(createTestDatabase());
  const app = await startBackedUpApp(server, 2, { database });
  await app.ports.fileExporter.shareCsv('rinde.csv', 'net');
  return { app, database };
}

/** Makes each call of the methods count as a write to `database`, and fail with it. Returns the undo. */
function linkFaults(database: FaultyDatabase, port: object, methodNames: string[]): () => void {
  for (const name of methodNames) {
    const method = port[name].bind(port);
    port[name] = async (...args: unknown[]) => {
      database.execute('DELETE FROM deviceValues WHERE FALSE');
      return method(...args);
    };
  }
  return () => {
    for (const name of methodNames) delete port[name];
  };
}

test('a deletion killed before its first write deletes nothing', async ({ server }) => {
  const { app, database } = await startFaultyApp(server);
  const expected = dumpRecords(app);
  database.killAfterWrites(0);
  await expect(app.deletion.deleteAllData()).rejects.toThrow('Process killed');
  const restartedApp = restartApp(app);
  await flushPromises();

  expect(dumpRecords(restartedApp)).toEqual(expected);
  expect(await restartedApp.account.isSignedIn()).toBe(true);
});

test('a deletion killed at any later write finishes at the next launch', async () => {
  // The request is recorded by two writes: its INSERT and its COMMIT.
  for (let writeCount = 2, wasKilled = true; wasKilled; writeCount += 1) {
    const server = createSharedServer();
    const { app, database } = await startFaultyApp(server);
    const unlinkSecretStore = linkFaults(database, app.ports.secretStore, ['setSecret', 'deleteSecret']);
    const unlinkFileExporter = linkFaults(database, app.ports.fileExporter, ['deleteExportedFiles']);
    database.killAfterWrites(writeCount);
    server.setOffline(true);
    await Promise.allSettled([app.deletion.deleteAllData(), flushPromises()]);
    wasKilled = database.isKilled;

    unlinkSecretStore();
    unlinkFileExporter();
    server.setOffline(false);
    const restartedApp = restartApp(app);
    await flushPromises();
    expect(listStoredData(restartedApp), `after ${writeCount} writes`).toEqual([]);
    expect(server.findAccount(), `after ${writeCount} writes`).toBeUndefined();
  }
});

test('a deletion works on a full disk', async ({ server }) => {
  const { app, database } = await startFaultyApp(server);
  linkFaults(database, app.ports.secretStore, ['setSecret', 'deleteSecret']);
  database.isDiskFull = true;
  await app.deletion.deleteAllData();
  await flushPromises();

  expect(listStoredData(app)).toEqual([]);
  expect(server.findAccount()).toBeUndefined();
});

test('a file that cannot be deleted is reported, and everything else is deleted', async ({ server }) => {
  const { app } = await startFaultyApp(server);
  app.ports.fileExporter.deleteExportedFiles = () => Promise.reject(new Error('EIO'));

  await expect(app.deletion.deleteAllData()).rejects.toThrow('EIO');
  await flushPromises();
  expect(listStoredData(app)).toEqual(['rinde.csv']);
});
