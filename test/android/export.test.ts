import { expect, test } from 'vitest';
import { EXPORT_SERVER_URL, exportAndroidBundle } from './export-bundle';

const HERMES_MAGIC = 'c61fbc03c103191f';

const { bundle, sourcePaths } = await exportAndroidBundle();

test('the app compiles to Hermes bytecode', () => {
  expect(bundle.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC);
});

test('the export holds the phone entry and the real adapters', () => {
  expect(sourcePaths).toEqual(
    expect.arrayContaining([
      '/index.ts',
      '/modules/offer-reader/index.ts',
      '/src/adapters/native-offer-reader.ts',
      '/src/adapters/op-sqlite-database.ts',
    ]),
  );
});

test('the export holds nothing from dev/, test/, bench/ or server/', () => {
  expect(sourcePaths.filter((path) => /^\/(dev|test|bench|server)\//.test(path))).toEqual([]);
});

test("the export holds none of the browser stand-ins' libraries", () => {
  const pattern = /node_modules\/(sql\.js|idb-keyval|react-native-web|react-dom)\//;

  expect(sourcePaths.filter((path) => pattern.test(path))).toEqual([]);
});

test('the server address comes from EXPO_PUBLIC_SERVER_URL', () => {
  expect(bundle.includes(EXPORT_SERVER_URL)).toBe(true);
});
