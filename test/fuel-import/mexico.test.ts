import fc from 'fast-check';
import { expect, test } from 'vitest';
import { importFeed } from '../../server/fuel/import-feed';
import {
  createFeedText,
  createSnapshot,
  FEED_EPOCH_MS,
  importText,
  withRegularPrices,
} from '../support/fuel';

const [PLACES, PRICES] = createFeedText('MX', [
  { name: 'PEÑA & HIJOS, S.A. DE C.V.', pesosByFuel: { regular: 23.99, diesel: 26 } },
  { name: 'SERVICIO SUR', pesosByFuel: { regular: 24.5, premium: 25.8 } },
]);
const EXPECTED_SNAPSHOT = {
  country: 'MX',
  fetchedAt: FEED_EPOCH_MS,
  ids: [1, 2],
  names: ['Peña & Hijos', 'Servicio Sur'],
  latitudes: [194310, 194320],
  longitudes: [-991300, -991300],
  prices: {
    regular: { centavos: [2399, 2450] },
    premium: { centavos: [null, 2580] },
    diesel: { centavos: [2600, null] },
  },
};

function importWithExtraPrice(id: number, fuelType: string, pesos: number) {
  const block = `<place place_id="${id}"><gas_price type="${fuelType}">${pesos}</gas_price></place>`;
  return importText('MX', [PLACES, PRICES.replace('</places>', `${block}</places>`)]);
}

test('places and prices are joined into columns', async () => {
  expect(await importText('MX', [PLACES, PRICES])).toEqual(EXPECTED_SNAPSHOT);
});

test("a station's later price block adds to its earlier one", async () => {
  const { prices } = await importWithExtraPrice(1, 'premium', 25.5);

  expect([prices.regular.centavos[0], prices.premium.centavos[0]]).toEqual([2399, 2550]);
});

test.each([
  [26.5, 2650],
  [25.5, 2600],
  [99, 2600],
])('of diesel at 26 and at %d, the higher sane price is kept', async (pesos, expectedCentavos) => {
  const stations = Array(5).fill({ pesosByFuel: { diesel: 26 } });
  const [places] = createFeedText('MX', stations);
  const [, prices] = createFeedText('MX', [...stations, { id: 1, pesosByFuel: { diesel: pesos } }]);

  expect((await importText('MX', [places, prices])).prices.diesel.centavos[0]).toBe(expectedCentavos);
});

test('a price without a place is ignored', async () => {
  expect(await importWithExtraPrice(99, 'regular', 24)).toEqual(EXPECTED_SNAPSHOT);
});

test('a price is kept from 0.6 to 1.6 times the median', async () => {
  const snapshot = await createSnapshot('MX', withRegularPrices(0.01, 14.99, 15, 25, 25, 40, 40.01));

  expect(snapshot.prices.regular.centavos).toEqual([1500, 2500, 2500, 4000]);
});

test.each([
  { latitude: 0, longitude: 0 },
  { latitude: -99.13, longitude: 19.43 },
  { latitude: 19.43, longitude: 99.13 },
  { latitude: '', longitude: '' },
])('a station at %j is dropped', async (position) => {
  expect((await createSnapshot('MX', [{}, position, {}])).ids).toEqual([1, 3]);
});

test('one malformed price among hundreds costs only that station', async () => {
  const snapshot = await createSnapshot('MX', withRegularPrices('N/D', ...Array(199).fill(24)));

  expect(snapshot.ids).toHaveLength(199);
});

test.each([
  ['no BOM', (text) => text.slice(1)],
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['empty lines', (text) => text.replaceAll('\n', '\n\n')],
  ['one line', (text) => text.replace(/>\s+</g, '><')],
  ['padded values', (text) => text.replace(/>([^<\n]+)</g, '> $1 <')],
  ['CDATA', (text) => text.replace('SERVICIO SUR', '<![CDATA[SERVICIO SUR]]>')],
  ['y before x', (text) => text.replace(/(<x>.*<\/x>)(\s+)(<y>.*<\/y>)/g, '$3$2$1')],
])('a feed with %s gives the same stations', async (_form, transform) => {
  expect(await importText('MX', [PLACES, PRICES].map(transform))).toEqual(EXPECTED_SNAPSHOT);
});

test('a feed that arrives one byte at a time gives the same stations', async () => {
  const files = [PLACES, PRICES].map((text) => ({
    name: 'feed.xml',
    readBytes: () => [...Buffer.from(text)].map((byte) => Uint8Array.of(byte)),
  }));

  expect((await importFeed({ country: 'MX', files }, FEED_EPOCH_MS)).snapshot).toEqual(EXPECTED_SNAPSHOT);
});

test.each([
  [PRICES.slice(0, -20), /prices\.xml: the XML is truncated/],
  ['', /prices\.xml: the file is empty/],
  ['<!DOCTYPE html><html><body>Service Unavailable</body></html>', /prices\.xml: the file is an HTML page/],
  ['{"error": "quota"}', /prices\.xml: the XML is malformed on line 1/],
  ['<Error>Not found</Error>', /prices\.xml: the root element is <Error>/],
  [PRICES.replace('23.99', '23,99'), /prices\.xml: .*<gas_price>.* line 4 has "23,99"/],
  [PRICES.replaceAll('regular', 'magna'), /prices\.xml: .*"magna", expected one of regular/],
  [PRICES.replace(/>(\d\d)[\d.]*</g, '>$199<'), /no station has a current, plausible price/],
  ['<places/>', /lists no station with a price/],
])('bad prices file %# is refused by name and cause', async (prices, expectedMessage) => {
  await expect(importText('MX', [PLACES, prices])).rejects.toThrow(expectedMessage);
});

test.each([
  [Buffer.from(PLACES.slice(1), 'latin1'), /places\.xml: .*not valid for encoding utf-8/],
  [
    PLACES.replace(/([xy])>/g, (tag) => (tag === 'x>' ? 'y>' : 'x>')),
    /0 of 2 stations have coordinates inside MX/,
  ],
  [PLACES.replaceAll('name>', 'nombre>'), /places\.xml: 2 of 2 values of <name> are malformed/],
])('bad places file %# is refused by name and cause', async (places, expectedMessage) => {
  await expect(importText('MX', [places, PRICES])).rejects.toThrow(expectedMessage);
});

test('a file cut at any point is refused', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(PRICES.length - 1), async (length) => {
      await expect(importText('MX', [PLACES, PRICES.slice(0, length)])).rejects.toThrow('prices.xml');
    }),
  ));

test('a stream that passes 100 MB is refused', async () => {
  const places = {
    name: 'places.xml',
    readBytes: () => [Buffer.from('<places>'), new Uint8Array(99_999_999)],
  };

  await expect(importFeed({ country: 'MX', files: [places, places] }, FEED_EPOCH_MS)).rejects.toThrow(
    'places.xml: the file exceeds 100 MB',
  );
});
