import { registerRootComponent } from 'expo';
import { createElement, lazy } from 'react';
import { App } from './src/App';
import { androidDevice } from './src/adapters/android-device';
import { createExpoFileExporter } from './src/adapters/expo-file-exporter';
import { expoLocator } from './src/adapters/expo-locator';
import { expoSecretStore } from './src/adapters/expo-secret-store';
import { createHttpAccounts } from './src/adapters/http/http-accounts';
import { createHttpBackups } from './src/adapters/http/http-backups';
import { createHttpBilling } from './src/adapters/http/http-billing';
import { createHttpClient } from './src/adapters/http/http-client';
import { createHttpFuelFeed } from './src/adapters/http/http-fuel-feed';
import { createNativeOfferReader } from './src/adapters/native-offer-reader';
import { createOpSqliteDatabase } from './src/adapters/op-sqlite-database';
import { systemClock } from './src/adapters/system-clock';
import { createLauncher } from './src/services/launcher';
import { bubblePalette } from './src/ui/tokens';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the app is built');
const httpClient = createHttpClient(serverUrl, fetch);

// Started at module scope, so that offers are still judged after Android destroys the Activity.
const launcher = createLauncher({
  accounts: createHttpAccounts(httpClient),
  backups: createHttpBackups(httpClient),
  billing: createHttpBilling(httpClient),
  clock: systemClock,
  database: createOpSqliteDatabase(),
  device: androidDevice,
  fileExporter: createExpoFileExporter(),
  fuelFeed: createHttpFuelFeed(httpClient),
  locator: expoLocator,
  offerReader: createNativeOfferReader(bubblePalette),
  secretStore: expoSecretStore,
});
const Chart = lazy(() => import('./src/adapters/native-chart'));

registerRootComponent(() => createElement(App, { launcher, Chart }));
