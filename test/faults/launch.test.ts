import { expect, test } from 'vitest';
import { createLauncher } from '../../src/services/launcher';
import { openStore } from '../../src/store/store';
import { FaultyDatabase } from '../stand-ins/faulty-database';
import { createTestDatabase, createTestPorts } from '../support/app';
import { startPlannedApp, takeOffer } from '../support/driver';

const createCorruptFile = () => new Uint8Array(8192).fill(7);
const launchApp = (database) => createLauncher({ ...createTestPorts(), database });

test('a migration interrupted at any write is completed by the next launch', () => {
  const completeDatabase = new FaultyDatabase(createTestDatabase());
  openStore(completeDatabase, createTestPorts().clock);
  const listSchema = (database) => database.execute('SELECT sql FROM sqlite_schema');
  expect(completeDatabase.writeCount).toBeGreaterThan(1);

  for (let writeIndex = 0; writeIndex < completeDatabase.writeCount; writeIndex += 1) {
    const interruptedDatabase = new FaultyDatabase(createTestDatabase());
    interruptedDatabase.killAfterWrites(writeIndex);
    expect(launchApp(interruptedDatabase).getResult().ok).toBe(false);

    const database = createTestDatabase(interruptedDatabase.exportFile());
    launchApp(database);
    expect(listSchema(database)).toEqual(listSchema(completeDatabase));
  }
});

test('an unreadable database is reported and not replaced', () => {
  const database = createTestDatabase(createCorruptFile());

  expect(launchApp(database).retryLaunch()).toEqual({ ok: false, error: 'unreadableDatabase' });
  expect(() => database.execute('SELECT * FROM sqlite_schema')).toThrow('not a database');
});

test('an unreadable database is replaced when the driver asks', () => {
  const launcher = launchApp(createTestDatabase(createCorruptFile()));

  expect(launcher.replaceDatabase().ok).toBe(true);
});

test('a database from a newer release is reported and keeps its records', () => {
  const { database } = startPlannedApp().ports;
  database.execute('PRAGMA user_version = 999');

  expect(launchApp(database).getResult()).toEqual({ ok: false, error: 'newerDatabase' });
  expect(database.execute('SELECT goalNet FROM plans')).toEqual([{ goalNet: 120_000 }]);
});

test('a launch retried after any failed statement answers "Took it" once', async () => {
  const file = startPlannedApp().ports.database.exportFile();
  for (let failedIndex = 0, hasFailed = true; hasFailed; failedIndex += 1) {
    const ports = { ...createTestPorts(), database: createTestDatabase(file.slice()) };
    const { execute } = ports.database;
    let statementCount = 0;
    ports.database.execute = (sql, parameters) => {
      statementCount += 1;
      if (statementCount > failedIndex) throw new Error('SQLITE_IOERR: disk I/O error');
      return execute(sql, parameters);
    };
    const launcher = createLauncher(ports);
    hasFailed = !launcher.getResult().ok;
    ports.database.execute = execute;

    const app = { ...launcher.retryLaunch().value, ports };
    await app.session.startSession();
    const offerId = takeOffer(app);
    expect(ports.offerReader.saveResults, `statement ${failedIndex}`).toEqual([{ offerId, isSaved: true }]);
  }
});
