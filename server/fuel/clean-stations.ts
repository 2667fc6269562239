import { COUNTRIES, type CountryCode, type NumberRange } from '../../src/domain/countries';
import { fromPesos } from '../../src/domain/money';
import { findMedian } from '../../src/domain/stations/median';
import type { FuelType } from '../../src/domain/vehicle';
import type { FeedPrice, FeedStation } from './feed-station';

/** Multiples of the national median, so that the rule survives inflation. */
const PLAUSIBLE_PRICE_RATIOS: NumberRange = { min: 0.6, max: 1.6 };

const isWithin = (value: number, { min, max }: NumberRange) => value >= min && value <= max;

export function dropOutOfBoundsStations(
  stations: readonly FeedStation[],
  country: CountryCode,
): FeedStation[] {
  const { latitude, longitude } = COUNTRIES[country].fuelFeed;
  return stations.filter(
    ({ position }) => isWithin(position.latitude, latitude) && isWithin(position.longitude, longitude),
  );
}

/** Leaves each station at most one price for each fuel, and drops the stations left with none. */
export function keepPlausiblePrices(stations: readonly FeedStation[], country: CountryCode): FeedStation[] {
  const plausibleRanges = COUNTRIES[country].fuelTypes.map((fuelType) => ({
    fuelType,
    range: getPlausibleRange(stations, fuelType, country),
  }));
  return stations.flatMap((station) => {
    const prices = plausibleRanges.flatMap(
      ({ fuelType, range }) => findHighestPrice(station, fuelType, range) ?? [],
    );
    return prices.length > 0 ? { ...station, prices } : [];
  });
}

function listPrices(station: FeedStation, fuelType: FuelType): FeedPrice[] {
  return station.prices.filter((price) => price.fuelType === fuelType);
}

/** In centavos. The limits of a typed price also apply, which catches a feed that changes its unit. */
function getPlausibleRange(
  stations: readonly FeedStation[],
  fuelType: FuelType,
  country: CountryCode,
): NumberRange {
  const prices = stations.flatMap((station) => listPrices(station, fuelType));
  const median = findMedian(prices.map((price) => price.pricePerLitre)) ?? 0;
  return {
    min: Math.max(median * PLAUSIBLE_PRICE_RATIOS.min, fromPesos(1)),
    max: Math.min(median * PLAUSIBLE_PRICE_RATIOS.max, fromPesos(COUNTRIES[country].maxFuelPricePesos)),
  };
}

/** Of conflicting prices the highest wins, because a fuel price that is too low turns a bad offer green. */
function findHighestPrice(
  station: FeedStation,
  fuelType: FuelType,
  range: NumberRange,
): FeedPrice | undefined {
  return listPrices(station, fuelType)
    .filter((price) => isWithin(price.pricePerLitre, range))
    .sort((first, second) => second.pricePerLitre - first.pricePerLitre)[0];
}
