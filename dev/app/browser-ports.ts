import type { Ports } from '../../src/ports/ports';
import { createBrowserFuelPorts } from '../fuel/browser-fuel-ports';
import { fetchBackend, HOST_URL } from '../host/client';
import type { Phone } from '../phone/phone';
import { openBrowserDatabase } from './browser-database';
import { createBrowserDevice } from './browser-device';
import { createBrowserFileExporter } from './browser-file-exporter';
import { createBrowserOfferReader } from './browser-offer-reader';
import { browserSecretStore } from './browser-secret-store';
import { createHttpPorts, createLocalPorts } from './server-ports';

export async function createBrowserPorts(phone: Phone): Promise<Ports> {
  const [backend, database] = await Promise.all([fetchBackend(), openBrowserDatabase()]);
  return {
    ...(backend ? createHttpPorts(phone, backend) : createLocalPorts(phone)),
    ...createBrowserFuelPorts(phone, HOST_URL),
    clock: phone.clock,
    database,
    device: createBrowserDevice(phone),
    fileExporter: createBrowserFileExporter(),
    offerReader: createBrowserOfferReader(phone),
    secretStore: browserSecretStore,
  };
}
