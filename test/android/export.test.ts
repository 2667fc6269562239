import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { runExpo } from './expo-cli';

const SERVER_URL = 'https://export-check.example';
const HERMES_MAGIC = 'c61fbc03c103191f';

const workDirectory = mkdtempSync(join(tmpdir(), 'rinde-export-'));
let bundle: Buffer;
let sourcePaths: string[];

beforeAll(async () => {
  const outputDirectory = join(workDirectory, 'dist');
  await runExpo(
    'cli',
    ['export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory],
    {
      EXPO_PUBLIC_SERVER_URL: SERVER_URL,
      // Metro caches under TMPDIR. A cache of its own keeps SERVER_URL out of later builds.
      TMPDIR: workDirectory,
    },
  );
  const metadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = join(outputDirectory, metadata.fileMetadata.android.bundle);
  bundle = readFileSync(bundlePath);
  sourcePaths = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
});

afterAll(() => rmSync(workDirectory, { recursive: true }));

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
  expect(bundle.includes(SERVER_URL)).toBe(true);
});
