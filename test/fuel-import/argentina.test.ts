import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { listArgentineRows } from '../../dev/fuel/feed-text';
import { shiftDate } from '../../src/domain/local-date';
import {
  createFeedText,
  createSnapshot,
  createStations,
  FEED_DATE,
  FEED_EPOCH_MS,
  importText,
} from '../support/fuel';

const [CSV] = createFeedText('AR', [
  { brand: 'SHELL C.A.P.S.A.', name: 'AV. SAN MARTÍN 1050', pesosByFuel: { regular: 2085, premium: 2400.5 } },
  {
    brand: 'BLANCA',
    name: 'RUTA 8 Y MITRE 0',
    pesosByFuel: { diesel: 2200, gnc: 799 },
    priceDate: '2027-02-10',
  },
]);
const EXPECTED_SNAPSHOT = {
  country: 'AR',
  fetchedAt: FEED_EPOCH_MS,
  ids: [1, 2],
  names: ['Shell, Av. San Martín 1050', 'Sin marca, Ruta 8 y Mitre'],
  latitudes: [-346090, -346080],
  longitudes: [-583900, -583900],
  prices: {
    regular: { centavos: [208500, null], dates: [FEED_DATE, null] },
    premium: { centavos: [240050, null], dates: [FEED_DATE, null] },
    diesel: { centavos: [null, 220000], dates: [null, '2027-02-10'] },
    gnc: { centavos: [null, 79900], dates: [null, '2027-02-10'] },
  },
};

/** Imports rows of one station, and returns its prices. */
async function importRows(...overrides: object[]) {
  const [row] = listArgentineRows(createStations('AR', [{}])[0]);
  const snapshot = await importText('AR', [Papa.unparse(overrides.map((cells) => ({ ...row, ...cells })))]);
  return Object.values(snapshot.prices).flatMap(({ centavos }) => centavos[0] ?? []);
}

const reverseColumns = (text: string) =>
  Papa.unparse(Papa.parse(text.trim()).data.map((row) => row.reverse()));

test('rows become columns that hold nothing about the owner', async () => {
  expect(await importText('AR', [CSV])).toEqual(EXPECTED_SNAPSHOT);
});

test('the day price wins over a newer night price, in either order', async () => {
  const rows = [
    { precio: 2000, fecha_vigencia: '2027-02-01 06:00:00' },
    { precio: 1900, tipohorario: 'Nocturno' },
  ];

  expect([await importRows(...rows), await importRows(...rows.toReversed())]).toEqual([[200000], [200000]]);
});

test('the night price is used when there is no day price', async () => {
  expect(await importRows({ precio: 1900, tipohorario: 'Nocturno' })).toEqual([190000]);
});

test('of repeated rows the newest wins', async () => {
  const createRow = (precio, time) => ({ precio, fecha_vigencia: `${FEED_DATE} ${time}` });

  const prices = await importRows(
    createRow(2010, '07:00:00'),
    createRow(2005, '08:00:00'),
    createRow(2020, '06:00:00'),
  );

  expect(prices).toEqual([200500]);
});

test('premium diesel is skipped', async () => {
  expect(await importRows({ precio: 2000 }, { idproducto: 21, precio: 2500 })).toEqual([200000]);
});

test('a price is kept from its own day until it is 60 days old', async () => {
  const stations = [1, 0, -60, -61].map((dayCount) => ({ priceDate: shiftDate(FEED_DATE, dayCount) }));

  expect((await createSnapshot('AR', stations)).ids).toEqual([2, 3]);
});

test('the day changes at midnight in Argentina, not in UTC', async () => {
  const stations = [{ priceDate: '2027-03-01' }, { priceDate: '2027-03-02' }];

  expect((await createSnapshot('AR', stations, Date.parse('2027-03-01T23:59-03:00'))).ids).toEqual([1]);
});

test.each([
  ['a BOM', (text) => `\uFEFF${text}`],
  ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
  ['mixed line ends', (text) => text.replace('\n', '\r\n')],
  ['empty lines', (text) => `\n${text.replaceAll('\n', '\n\n  \n')}`],
  ['rows of empty cells', (text) => `,,,\n${text.replaceAll('\n', `\n${','.repeat(11)}\n,,\n`)}`],
  ['no final line end', (text) => text.trim()],
  ['reordered columns', reverseColumns],
  ['upper-case text', (text) => text.toUpperCase()],
])('a feed with %s gives the same stations', async (_form, transform) => {
  expect(await importText('AR', [transform(CSV)])).toEqual(EXPECTED_SNAPSHOT);
});

test.each([
  [CSV.slice(0, -10), /malformed or truncated \(Quote Not Closed/],
  [CSV.slice(0, CSV.lastIndexOf(',BLANCA')), /truncated: line 5 has 8 cells, expected 12/],
  ['<html><body>502 Bad Gateway</body></html>', /is an HTML page/],
  [CSV.replace('precio,', 'importe,'), /lacks the comma-separated columns precio$/],
  [CSV.replace('cuit', 'precio'), /repeats the column precio/],
  [CSV.replaceAll(',', ';'), /lacks the comma-separated columns idempresa/],
  [CSV.replace(',2085,', ',2.085,'), /precio .* line 2 has "2\.085"/],
  [CSV.replace(',2400.5,', ',"2400,5",'), /precio .* line 3 has "2400,5"/],
  [CSV.replaceAll(FEED_DATE, '01/03/2027'), /fecha_vigencia .* line 2 has "01\/03\/2027 06:00:00"/],
  [CSV.replaceAll('2027-', '2025-'), /no station has a current, plausible price/],
])('bad file %# is refused by name and cause', async (text, expectedCause) => {
  const refusal = importText('AR', [text]);

  await expect(refusal).rejects.toThrow('Refused precios.csv');
  await expect(refusal).rejects.toThrow(expectedCause);
});
