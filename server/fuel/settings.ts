import { type } from 'arktype';

const MEXICO_URL = 'https://publicacionexterna.azurewebsites.net/publicaciones';
// The host redirects HTTPS to HTTP, and "resolucin" is its own spelling.
const ARGENTINA_URL =
  'http://datos.energia.gob.ar/dataset/1c181390-5045-475e-94dc-410429be4b17/resource/80ac25de-a44a-4445-9215-090cf55cfda5/download/precios-en-surtidor-resolucin-3142016.csv';

const FeedUrl = type('string.url.http');

export const FuelEnvironment = type({
  FUEL_MX_PLACES_URL: FeedUrl.default(`${MEXICO_URL}/places`),
  FUEL_MX_PRICES_URL: FeedUrl.default(`${MEXICO_URL}/prices`),
  FUEL_AR_PRICES_URL: FeedUrl.default(ARGENTINA_URL),
  FUEL_REFRESH_HOURS: type('string.integer.parse').to('1 <= number <= 24').default('6'),
  FUEL_TIMEOUT_MS: type('string.integer.parse').to('0 < number <= 600000').default('300000'),
});

export type FuelSettings = typeof FuelEnvironment.infer;
