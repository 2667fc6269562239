import { parseArgs } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { type } from 'arktype';
import { CountryField, LocalDateField } from '../../contract/fields';
import { FuelSnapshotBody } from '../../contract/fuel';
import { encodeSnapshot } from '../../server/fuel/encode-snapshot';
import { importFeed } from '../../server/fuel/import-feed';
import { COUNTRIES } from '../../src/domain/countries';
import { toPesos } from '../../src/domain/money';
import { findNearestStations, type NearbyStation } from '../../src/domain/stations/nearby-stations';
import { toKm } from '../../src/domain/units';
import { FUEL_TYPES } from '../../src/domain/vehicle';
import { createDiskFeed, toNoonEpochMs } from '../fuel/local-feeds';

const USAGE = `Usage: npm run -s stations -- --country=MX|AR --near=LATITUDE,LONGITUDE [--fuel=regular] [--today=YYYY-MM-DD] FILE...
Prints the ten nearest stations as JSON. MX takes places.xml then prices.xml; AR takes one CSV.`;

const PositionOption = type(/^-?[\d.]+, ?-?[\d.]+$/)
  .describe('LATITUDE,LONGITUDE')
  .pipe((text) => text.split(',').map(Number))
  .to(['-90 <= number <= 90', '-180 <= number <= 180']);

const Options = type({
  country: CountryField,
  near: PositionOption,
  fuel: type.enumerated(...FUEL_TYPES).default('regular'),
  'today?': LocalDateField,
});

function parseCommandLine() {
  const stringOption = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { country: stringOption, near: stringOption, fuel: stringOption, today: stringOption },
  });
  const options = Options({ ...values });
  if (options instanceof type.errors) throw new Error(`${options.summary}\n${USAGE}`);
  if (!COUNTRIES[options.country].fuelTypes.includes(options.fuel)) {
    throw new Error(`The ${options.country} feed has no fuel ${options.fuel}`);
  }
  return { ...options, paths: positionals };
}

/** Takes the path of production: importer, encoding, the phone's validation and its search. */
async function listStations(): Promise<NearbyStation[]> {
  const { country, near, fuel, today, paths } = parseCommandLine();
  const nowMs = today ? toNoonEpochMs(today) : Date.now();
  const imported = await importFeed(createDiskFeed(country, paths), nowMs);
  const { gzipBody } = await encodeSnapshot(imported.snapshot);
  const snapshot = FuelSnapshotBody.assert(JSON.parse(gunzipSync(gzipBody).toString()));
  const [latitude, longitude] = near;
  return findNearestStations(
    snapshot,
    fuel,
    { latitude, longitude },
    { maxCount: 10, radiusMetres: Infinity },
  );
}

function formatStation({ id, name, pricePerLitre, priceDate, distanceMetres, direction }: NearbyStation) {
  return {
    id,
    name,
    price: toPesos(pricePerLitre),
    date: priceDate,
    km: toKm(Math.round(distanceMetres)),
    direction,
  };
}

try {
  console.log(JSON.stringify((await listStations()).map(formatStation), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
