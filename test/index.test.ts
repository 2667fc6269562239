import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { bubblePalette } from '../src/ui/tokens';
import { RecordingOfferReader } from './stand-ins/recording-offer-reader';
import { createTestDatabase } from './support/app';
import { completeOnboarding, planDay, STANDARD_OFFER } from './support/driver';

const NATIVE_PACKAGE_IMPORT =
  /from '((?!\.)[^']*(?:expo|react-native|react-navigation|flash-list|op-sqlite)[^']*)'/g;

/** Accepts any call and any property access, which is all that screens do with a package until they render. */
const inertValue = new Proxy(class {}, {
  apply: () => inertValue,
  construct: () => inertValue,
  get: (_target, key) => (key === Symbol.toPrimitive ? () => 0 : inertValue),
});

/** Replaces every third-party package in src/ that needs a phone. Exports not listed are inert. */
function mockNativePackages(exportsByPackage: Record<string, object>) {
  const sources = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => readFileSync(`src/${name}`, 'utf8'));
  const importedNames = [...sources.join('').matchAll(NATIVE_PACKAGE_IMPORT)].map(([, name]) => name);
  for (const name of new Set([...importedNames, ...Object.keys(exportsByPackage)])) {
    const packageExports = new Proxy(exportsByPackage[name] ?? {}, {
      has: () => true,
      get: (target, key) => (key === 'then' ? undefined : (target[key] ?? inertValue)),
    });
    vi.doMock(name, () => packageExports);
  }
}

async function launchPhoneEntry() {
  const events = new EventEmitter();
  const database = createTestDatabase();
  const registerRootComponent = vi.fn();
  const nativeModule = Object.assign(new RecordingOfferReader(), {
    setPalette: vi.fn(),
    addListener: events.on.bind(events),
  });
  mockNativePackages({
    expo: { registerRootComponent, requireNativeModule: () => nativeModule },
    'expo-crypto': { randomUUID },
    'expo-secure-store': { getItem: () => null, getItemAsync: async () => null },
    'react-native-localize': { getCountry: () => 'MX', getLocales: () => [{ languageCode: 'es' }] },
    '@op-engineering/op-sqlite': {
      open: () => ({ executeSync: (sql, parameters) => ({ rows: database.execute(sql, parameters) }) }),
    },
  });

  await import('../index');

  const [[Root]] = registerRootComponent.mock.calls;
  return { services: Root().props.launcher.getResult().value, nativeModule, events, database };
}

beforeEach(() => {
  vi.resetModules();
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', 'https://rinde.example');
  vi.stubGlobal('fetch', () => Promise.reject(new TypeError('Network request failed')));
});

afterEach(() => {
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});

test('an offer event and a tap end in a saved trip, with nothing rendered', async () => {
  const { services, nativeModule, events, database } = await launchPhoneEntry();
  completeOnboarding(services);
  planDay(services);
  await services.session.startSession();

  events.emit('offer', STANDARD_OFFER);
  const [{ offerId }] = nativeModule.shownOffers;
  events.emit('signal', { code: 'took', offerId });

  expect(database.execute('SELECT id, verdict FROM trips')).toEqual([{ id: offerId, verdict: 'green' }]);
  expect(nativeModule.saveResults).toEqual([{ offerId, isSaved: true }]);
  expect(nativeModule.status.idleValue).toBe('$1,124');
});

test("the native module receives the bubble's colours", async () => {
  const { nativeModule } = await launchPhoneEntry();

  expect(nativeModule.setPalette).toHaveBeenCalledWith(bubblePalette);
});

test('a build without a server address names the missing setting', async () => {
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', '');

  await expect(launchPhoneEntry()).rejects.toThrow('EXPO_PUBLIC_SERVER_URL');
});
