import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { XML } from 'expo/config-plugins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { PROJECT_ROOT, runExpo } from './expo-cli';

const MODULE_DIRECTORY = join(PROJECT_ROOT, 'modules/offer-reader/android');

// Prebuild writes android/ and edits package.json, so it runs on a copy.
const copyDirectory = mkdtempSync(join(tmpdir(), 'rinde-prebuild-'));
const appDirectory = join(copyDirectory, 'android/app');
let expoProjects: { sourceDir: string; modules: { classifier: string }[] }[];
let reactNativeProjects: Record<string, { platforms: { android: { sourceDir: string } } }>;

beforeAll(async () => {
  for (const name of ['app.json', 'package.json', 'assets']) {
    cpSync(join(PROJECT_ROOT, name), join(copyDirectory, name), { recursive: true });
  }
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(copyDirectory, 'node_modules'), 'junction');
  await runExpo('cli', ['prebuild', copyDirectory, '--platform', 'android', '--no-install']);
  expoProjects = (await runAutolinking('resolve')).modules.flatMap((module) => module.projects);
  reactNativeProjects = (await runAutolinking('react-native-config')).dependencies;
});

afterAll(() => rmSync(copyDirectory, { recursive: true }));

async function runAutolinking(command: string) {
  return JSON.parse(await runExpo('autolinking', [command, '--platform', 'android', '--json']));
}

/** A library without a manifest gives an empty one. */
async function readManifest(gradleProjectDirectory: string) {
  const path = join(gradleProjectDirectory, 'src/main/AndroidManifest.xml');
  return (await XML.readXMLAsync({ path, fallback: '<manifest />' })).manifest;
}

async function readPermissions(gradleProjectDirectory: string) {
  const elements = (await readManifest(gradleProjectDirectory))['uses-permission'] ?? [];
  return elements.map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    isRemoved: attributes['tools:node'] === 'remove',
  }));
}

describe('autolinking', () => {
  test('finds the offer reader module', () => {
    const project = expoProjects.find(({ sourceDir }) => sourceDir === MODULE_DIRECTORY);

    expect(project?.modules).toMatchObject([{ classifier: 'app.rinde.offerreader.OfferReaderModule' }]);
  });

  test('finds the database', () => {
    expect(Object.keys(reactNativeProjects)).toContain('@op-engineering/op-sqlite');
  });
});

describe("the module's manifest", () => {
  test('declares the permissions of capture, overlay and alerts', async () => {
    const permissions = await readPermissions(MODULE_DIRECTORY);

    expect(permissions.map(({ name }) => name)).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PROJECTION',
      'POST_NOTIFICATIONS',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ]);
  });

  test('declares a private media projection service', async () => {
    const { application } = await readManifest(MODULE_DIRECTORY);

    expect(application[0].service.map((service) => service.$)).toMatchObject([
      {
        'android:name': 'app.rinde.offerreader.CaptureService',
        'android:exported': 'false',
        'android:foregroundServiceType': 'mediaProjection',
      },
    ]);
  });
});

describe('the generated app', () => {
  test('requests, with its linked packages, only the permissions that it uses', async () => {
    const directories = [
      appDirectory,
      ...expoProjects.map((project) => project.sourceDir),
      ...Object.values(reactNativeProjects).map((project) => project.platforms.android.sourceDir),
    ];
    const permissions = (await Promise.all(directories.map(readPermissions))).flat();
    const removedNames = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
    const requestedNames = permissions.map(({ name }) => name).filter((name) => !removedNames.includes(name));

    expect([...new Set(requestedNames)].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PROJECTION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'SYSTEM_ALERT_WINDOW',
      'VIBRATE',
    ]);
  });

  test('turns off cloud backup and applies the rules of expo-secure-store', async () => {
    const { application } = await readManifest(appDirectory);

    expect(application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': '@xml/secure_store_backup_rules',
      'android:dataExtractionRules': '@xml/secure_store_data_extraction_rules',
    });
  });

  test('keeps the database and the token out of a phone-to-phone transfer', async () => {
    const path =
      'node_modules/expo-secure-store/android/src/main/res/xml/secure_store_data_extraction_rules.xml';
    const document = await XML.readXMLAsync({ path: join(PROJECT_ROOT, path) });

    expect(document['data-extraction-rules']['device-transfer']).toMatchObject([
      {
        include: [{ $: { domain: 'sharedpref' } }],
        exclude: [{ $: { path: expect.stringMatching(/^SecureStore/) } }],
      },
    ]);
  });

  test('requires Android 8, as the module does', () => {
    expect(readFileSync(join(copyDirectory, 'android/gradle.properties'), 'utf8')).toContain(
      'android.minSdkVersion=26',
    );
  });

  test('has an adaptive icon with a monochrome layer', () => {
    const path = join(appDirectory, 'src/main/res/mipmap-anydpi-v26/ic_launcher.xml');

    expect(readFileSync(path, 'utf8')).toContain('<monochrome');
  });
});
