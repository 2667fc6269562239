import { type DateRange, type LocalDate, shiftDate } from '../../src/domain/local-date';
import type { Centavos } from '../../src/domain/money';
import { MS_PER_HOUR } from '../../src/domain/units';
import type { FuelType } from '../../src/domain/vehicle';
import { type CsvRecord, readCsvRecords } from './csv-records';
import { type FeedFile, parseFeedFile } from './feed-file';
import type { FeedStation } from './feed-station';
import {
  COORDINATE_FORMAT,
  createEnumFormat,
  type FieldFormat,
  FieldReader,
  ID_FORMAT,
  PRICE_FORMAT,
  TIMESTAMP_FORMAT,
} from './field-reader';
import { formatCompanyName, formatProperName } from './station-name';

/** Omits `cuit` and `empresa`: the tax id and name of the owner, who may be a person. */
const COLUMNS = [
  'idempresa',
  'empresabandera',
  'direccion',
  'latitud',
  'longitud',
  'idproducto',
  'tipohorario',
  'precio',
  'fecha_vigencia',
] as const;
type Column = (typeof COLUMNS)[number];

/** What a station declared for one fuel and shift. */
interface PriceReport {
  station: Omit<FeedStation, 'prices'>;
  fuelType: FuelType;
  isDayShift: boolean;
  timestamp: string;
  date: LocalDate;
  /** Null if the report is not current, or its price is malformed. */
  pricePerLitre: Centavos | null;
}

const FUEL_TYPES_BY_PRODUCT_ID: Record<number, FuelType> = {
  2: 'regular',
  3: 'premium',
  19: 'diesel',
  6: 'gnc',
};
const BRAND_NAMES = new Map([
  ['BLANCA', 'Sin marca'],
  ['SHELL C.A.P.S.A.', 'Shell'],
]);
const SHIFT_FORMAT = createEnumFormat(['diurno', 'nocturno']);
const MAX_PRICE_AGE_DAYS = 60;
const UTC_OFFSET_MS = -3 * MS_PER_HOUR;

function toArgentineDate(epochMs: number): LocalDate {
  return new Date(epochMs + UTC_OFFSET_MS).toISOString().slice(0, 10);
}

/** Every listed station, with those of its prices that are current at `nowMs`. */
export async function readArgentineFeed(file: FeedFile, nowMs: number): Promise<FeedStation[]> {
  const today = toArgentineDate(nowMs);
  const currentDates = { from: shiftDate(today, -MAX_PRICE_AGE_DAYS), to: today };
  const reports = await parseFeedFile(file, (text) => selectReports(text, currentDates));

  const stationsById = new Map<number, FeedStation>();
  for (const { station, fuelType, pricePerLitre, date } of reports) {
    const feedStation = stationsById.get(station.id) ?? { ...station, prices: [] };
    stationsById.set(station.id, feedStation);
    if (pricePerLitre !== null) feedStation.prices.push({ fuelType, pricePerLitre, date });
  }
  return [...stationsById.values()];
}

/** One report for each station and fuel. */
async function selectReports(text: AsyncIterable<string>, currentDates: DateRange): Promise<PriceReport[]> {
  const reportsByKey = new Map<string, PriceReport>();
  const reader = new FieldReader();
  await readCsvRecords(text, COLUMNS, (record) => {
    const report = readReport(record, reader, currentDates);
    if (!report) return;
    const key = `${report.station.id}/${report.fuelType}`;
    const previous = reportsByKey.get(key);
    if (!previous || isPreferred(report, previous)) reportsByKey.set(key, report);
  });
  reader.checkMalformedCounts();
  return [...reportsByKey.values()];
}

function isPreferred(report: PriceReport, other: PriceReport): boolean {
  return report.isDayShift === other.isDayShift ? report.timestamp > other.timestamp : report.isDayShift;
}

function readReport(
  { getCell, line }: CsvRecord<Column>,
  reader: FieldReader,
  currentDates: DateRange,
): PriceReport | null {
  const readCell = <Value>(column: Column, format: FieldFormat<Value>) =>
    reader.readField(column, getCell(column), format, line);

  const id = readCell('idempresa', ID_FORMAT);
  const productId = readCell('idproducto', ID_FORMAT);
  const shift = readCell('tipohorario', SHIFT_FORMAT);
  const date = readCell('fecha_vigencia', TIMESTAMP_FORMAT);
  const latitude = readCell('latitud', COORDINATE_FORMAT);
  const longitude = readCell('longitud', COORDINATE_FORMAT);
  const fuelType = productId !== null && FUEL_TYPES_BY_PRODUCT_ID[productId];
  if (id === null || latitude === null || longitude === null || !fuelType || !shift || !date) return null;

  const isCurrent = date >= currentDates.from && date <= currentDates.to;
  return {
    station: {
      id,
      name: formatStationName(getCell('empresabandera'), getCell('direccion')),
      position: { latitude, longitude },
    },
    fuelType,
    isDayShift: shift === 'diurno',
    timestamp: getCell('fecha_vigencia'),
    date,
    pricePerLitre: isCurrent ? readCell('precio', PRICE_FORMAT) : null,
  };
}

function formatStationName(brandText: string, addressText: string): string {
  const brand = BRAND_NAMES.get(brandText.trim().toUpperCase()) ?? formatCompanyName(brandText);
  // The feed gives street number 0 to an address that has none.
  const address = formatProperName(addressText).replace(/ 0$/, '');
  return [brand, address].filter(Boolean).join(', ');
}
