import { type } from 'arktype';
import type { CountryCode } from '../src/domain/countries';
import type { FuelSnapshot } from '../src/domain/stations/snapshot';
import { CountryField, EpochMsField, LocalDateField } from './fields';

/** A GET without a session. It answers 304 when `If-None-Match` holds the current `ETag`. */
export const FUEL_SNAPSHOT_ROUTE = '/v1/fuel/:country';

export function getFuelSnapshotPath(country: CountryCode): string {
  return FUEL_SNAPSHOT_ROUTE.replace(':country', country);
}

const PriceColumns = type({
  centavos: '(number.integer > 0 | null)[]',
  'dates?': LocalDateField.or('null').array(),
});

function hasEqualColumnLengths({ ids, names, latitudes, longitudes, prices }: FuelSnapshot): boolean {
  const priceColumns = Object.values(prices).flatMap(({ centavos, dates }) => [centavos, dates ?? centavos]);
  return [names, latitudes, longitudes, ...priceColumns].every((column) => column.length === ids.length);
}

export const FuelSnapshotBody = type({
  country: CountryField,
  fetchedAt: EpochMsField,
  ids: 'number[]',
  names: 'string[]',
  latitudes: 'number[]',
  longitudes: 'number[]',
  prices: { '[string]': PriceColumns },
}).narrow(
  (snapshot, context) =>
    hasEqualColumnLengths(snapshot) || context.reject({ expected: 'columns of equal length', actual: '' }),
);
