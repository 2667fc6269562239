import type { Accounts } from './accounts';
import type { Backups } from './backups';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Database } from './database';
import type { Device } from './device';
import type { FileExporter } from './file-exporter';
import type { FuelFeed } from './fuel-feed';
import type { Locator } from './locator';
import type { OfferReader } from './offer-reader';
import type { SecretStore } from './secret-store';

/** Everything that the services need from outside. The entry point supplies it. */
export interface Ports {
  accounts: Accounts;
  backups: Backups;
  billing: Billing;
  clock: Clock;
  database: Database;
  device: Device;
  fileExporter: FileExporter;
  fuelFeed: FuelFeed;
  locator: Locator;
  offerReader: OfferReader;
  secretStore: SecretStore;
}
