import type { Messages } from '../es';

const introduction =
  'Pick your station and Rinde keeps its price up to date, or type it below. Your location never leaves the phone.';

export const fuel: Messages['fuel'] = {
  title: 'Fuel price',
  question: 'What do you pay?',
  introduction: { MX: introduction, AR: introduction },
  currentPrice: (unit) => `Your price per ${unit}`,
  noPrice: 'No price yet',
  manualSource: 'Manual',
  stale: 'Stale',
  saved: (price) => `Price saved: ${price}`,
  manualPrice: (unit) => `Manual price per ${unit}`,
  typePrice: 'Type the price',
  area: {
    nearMe: 'Near me',
    pickCity: 'Pick a city',
    nearCity: (city) => `Centre of ${city}`,
    nearPosition: 'Near you',
    nearLastPosition: 'Near your last location',
    failures: {
      denied: 'No location permission',
      unavailable: "Couldn't find your location",
    },
    failureAdvice: 'Pick your city or type the price below.',
  },
  list: {
    loading: 'Downloading prices…',
    date: (date) => `List of ${date}`,
    notRefreshed: "Couldn't update the list",
    unavailable: "Couldn't download the prices",
    unavailableAdvice: 'Check your connection or type the price below.',
    empty: (distance) => `No prices within ${distance}`,
    emptyAdvice: 'Try another city or type what you pay.',
    instruction: 'Tap a price to use it.',
    typicalPrice: 'Typical price in the area',
    typicalPriceBasis: (stationCount) => `Among the ${stationCount} nearest`,
    order: 'Sort',
    orders: { nearest: 'Nearest', cheapest: 'Cheapest' },
    priceDate: (date) => `price of ${date}`,
    inUse: 'In use',
    directions: {
      north: 'north',
      northeast: 'northeast',
      east: 'east',
      southeast: 'southeast',
      south: 'south',
      southwest: 'southwest',
      west: 'west',
      northwest: 'northwest',
    },
  },
  credit: (dataset, publisher, terms) =>
    `Source: “${dataset}”, ${publisher} (${terms}). Rinde filters this data and is not affiliated with the government.`,
  city: {
    title: 'Pick your city',
    search: 'City',
    credit: 'Cities: GeoNames (geonames.org, CC BY 4.0).',
    noMatch: 'No such city',
    noMatchAdvice: 'Check the name, or search for a larger city nearby.',
  },
};
