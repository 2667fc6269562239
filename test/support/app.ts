import initSqlJs from 'sql.js';
import { startServices } from '../../src/services/services';
import { FixedLocator } from '../stand-ins/fixed-locator';
import { createLocalServer } from '../stand-ins/local-server/local-server';
import { createManualClock } from '../stand-ins/manual-clock';
import { MemoryFileExporter } from '../stand-ins/memory-file-exporter';
import { MemoryFuelFeed } from '../stand-ins/memory-fuel-feed';
import { MemorySecretStore } from '../stand-ins/memory-secret-store';
import { RecordingOfferReader } from '../stand-ins/recording-offer-reader';
import { createSqlJsDatabase } from '../stand-ins/sql-js-database';
import { TestDevice } from '../stand-ins/test-device';

const sqlJs = await initSqlJs();

export const createTestDatabase = (file?: Uint8Array) => createSqlJsDatabase(sqlJs, file);

export function createTestPorts() {
  const clock = createManualClock();
  return {
    ...createLocalServer({ clock }).ports,
    clock,
    database: createTestDatabase(),
    device: new TestDevice(),
    fileExporter: new MemoryFileExporter(),
    fuelFeed: new MemoryFuelFeed(),
    locator: new FixedLocator(),
    offerReader: new RecordingOfferReader(),
    secretStore: new MemorySecretStore(),
  };
}

export type TestPorts = ReturnType<typeof createTestPorts>;

/** The real services on stand-in ports, as after a fresh install. */
export function startApp(overrides: Partial<TestPorts> = {}) {
  const ports = { ...createTestPorts(), ...overrides };
  return { ...startServices(ports), ports };
}

export type TestApp = ReturnType<typeof startApp>;

/** A new process on the same phone: storage and clock carry over, memory does not. */
export function restartApp({ ports }: TestApp): TestApp {
  return startApp({
    ...ports,
    database: createTestDatabase(ports.database.exportFile()),
    device: new TestDevice(),
    offerReader: new RecordingOfferReader(),
  });
}
