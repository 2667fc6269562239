import type { CountryCode } from '../countries';
import type { Position } from './position';

export interface City {
  name: string;
  state: string;
  position: Position;
}

/** A country's entry in `cities.generated.json`: parallel arrays, most populous city first. */
export interface CityColumns {
  states: string[];
  names: string[];
  stateIndexes: number[];
  latitudes: number[];
  longitudes: number[];
}

const MAX_MATCH_COUNT = 20;

/** Most populous first. The import is dynamic to keep the list out of the app's launch. */
export async function loadCities(country: CountryCode): Promise<City[]> {
  const columns: CityColumns = (await import('./cities.generated.json')).default[country];
  return columns.stateIndexes.map((stateIndex, index) => ({
    name: columns.names[index] ?? '',
    state: columns.states[stateIndex] ?? '',
    position: { latitude: columns.latitudes[index] ?? 0, longitude: columns.longitudes[index] ?? 0 },
  }));
}

/**
 * Each word of the query must start a word of the city's name or state, ignoring accents and case.
 * Cities that match by name alone come first.
 */
export function createCitySearch(cities: readonly City[]): (query: string) => City[] {
  const entries = cities.map((city) => ({
    city,
    nameWords: toSearchWords(city.name),
    allWords: toSearchWords(`${city.name} ${city.state}`),
  }));

  return (query) => {
    const prefixes = toSearchWords(query);
    const isMatch = (words: string[]) =>
      prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
    const matches = entries.filter((entry) => isMatch(entry.allWords));
    const nameMatches = matches.filter((entry) => isMatch(entry.nameWords));
    return [...new Set([...nameMatches, ...matches])].slice(0, MAX_MATCH_COUNT).map((entry) => entry.city);
  };
}

export function toSearchWords(text: string): string[] {
  const unaccented = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return unaccented.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}
