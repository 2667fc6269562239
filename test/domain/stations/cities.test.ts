import { expect, test } from 'vitest';
import { COUNTRIES, COUNTRY_CODES } from '../../../src/domain/countries';
import { createCitySearch, loadCities } from '../../../src/domain/stations/cities';

const SEARCHES = {
  MX: createCitySearch(await loadCities('MX')),
  AR: createCitySearch(await loadCities('AR')),
};

test.each([
  ['MX', '', 'Ciudad de México, CDMX'],
  ['MX', 'cdmx', 'Ciudad de México, CDMX'],
  ['MX', ' MERIDA ', 'Mérida, Yucatán'],
  ['MX', 'quéretaro', 'Santiago de Querétaro, Querétaro'],
  ['MX', 'guadalupe, zac', 'Guadalupe, Zacatecas'],
  ['MX', 'chihuahua', 'Chihuahua, Chihuahua'],
  ['AR', 'caba', 'Buenos Aires, Capital Federal (CABA)'],
  ['AR', 'santa fe', 'Santa Fe, Santa Fe'],
  ['AR', 'lanus', 'Lanús, Buenos Aires'],
])('in %s, "%s" first finds %s', (country, query, expectedCity) => {
  const [{ name, state }] = SEARCHES[country](query);

  expect(`${name}, ${state}`).toBe(expectedCity);
});

test("another country's city is not found", () => {
  expect(SEARCHES.AR('tijuana')).toEqual([]);
});

test.each(COUNTRY_CODES)('every city of %s lies within the bounds of its fuel feed', async (country) => {
  const bounds = COUNTRIES[country].fuelFeed;
  const isOutside = ({ position }) =>
    ['latitude', 'longitude'].some(
      (axis) => position[axis] < bounds[axis].min || position[axis] > bounds[axis].max,
    );

  expect((await loadCities(country)).filter(isOutside)).toEqual([]);
});
