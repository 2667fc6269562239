import type { Feed } from '../../server/fuel/import-feed';
import type { CountryCode } from '../../src/domain/countries';
import { type LocalDate, shiftDate } from '../../src/domain/local-date';
import { type City, loadCities } from '../../src/domain/stations/cities';
import { measureDistanceMetres } from '../../src/domain/stations/position';
import type { FuelType } from '../../src/domain/vehicle';
import { formatFeed, type InventedStation } from './feed-text';
import { createMemoryFeed } from './local-feeds';

const CITY_COUNT = 40;
const MIN_CITY_SPACING_METRES = 35_000;

/** Repeated around each of the largest cities. Offsets are in degrees; `markup` scales the base prices. */
const STATION_TEMPLATES = [
  { place: 'LOS PINOS', north: 0.005, east: 0.003, markup: 1, ageDays: 2 },
  { place: 'EL MIRADOR', north: -0.008, east: -0.006, markup: 1.02, ageDays: 1 },
  { place: 'LA GLORIETA', north: 0.002, east: -0.017, markup: 0.98, ageDays: 9 },
  { place: 'DEL VALLE', north: -0.019, east: 0.002, markup: 1, ageDays: 4 },
  { place: 'LAS TORRES', north: 0.022, east: -0.018, markup: 1.04, ageDays: 1 },
  { place: 'EL PUENTE', north: -0.004, east: 0.034, markup: 0.95, ageDays: 41 },
  { place: 'LA ALAMEDA', north: 0.041, east: 0.006, markup: 1.01, ageDays: 16 },
  { place: 'SAN ANDRÉS', north: -0.037, east: 0.039, markup: 0.99, ageDays: 6 },
];

const BASE_PESOS: Record<CountryCode, Partial<Record<FuelType, number>>> = {
  MX: { regular: 24, premium: 25.8, diesel: 26.2 },
  AR: { regular: 2100, premium: 2400, diesel: 2200, gnc: 800 },
};

/** Every station's name says "muestra" (sample). */
export async function createSampleFeed(country: CountryCode, today: LocalDate): Promise<Feed> {
  const cities = (await loadCities(country)).slice(0, CITY_COUNT).filter(isFarFromLargerCities);
  const stations = cities.flatMap(({ position }, cityIndex) =>
    STATION_TEMPLATES.map(
      ({ place, north, east, markup, ageDays }, index): InventedStation => ({
        id: cityIndex * STATION_TEMPLATES.length + index + 1,
        name: country === 'MX' ? `${place} (MUESTRA), S.A. DE C.V.` : `AV. ${place} ${index + 1}50`,
        brand: 'MUESTRA',
        latitude: position.latitude + north,
        longitude: position.longitude + east,
        pesosByFuel: scalePrices(country, markup),
        priceDate: shiftDate(today, -ageDays),
      }),
    ),
  );
  return createMemoryFeed(country, formatFeed(country, stations));
}

/** Leaves out suburbs, whose stations would repeat the names of their city's. */
function isFarFromLargerCities({ position }: City, index: number, cities: City[]): boolean {
  return cities
    .slice(0, index)
    .every((largerCity) => measureDistanceMetres(position, largerCity.position) > MIN_CITY_SPACING_METRES);
}

function scalePrices(country: CountryCode, markup: number): InventedStation['pesosByFuel'] {
  const entries = Object.entries(BASE_PESOS[country]);
  return Object.fromEntries(
    entries.map(([fuelType, pesos]) => [fuelType, Number((pesos * markup).toFixed(2))]),
  );
}
