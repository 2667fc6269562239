import Papa from 'papaparse';
import type { CountryCode } from '../../src/domain/countries';
import type { LocalDate } from '../../src/domain/local-date';
import type { Position } from '../../src/domain/stations/position';
import { FUEL_TYPES, type FuelType } from '../../src/domain/vehicle';

export interface InventedStation extends Position {
  id: number;
  /** Mexico's legal name, or Argentina's address. */
  name: string;
  pesosByFuel: Partial<Record<FuelType, number>>;
  /** Only Argentina's feed has these two. */
  brand: string;
  priceDate: LocalDate;
}

const ARGENTINE_PRODUCT_IDS: Record<FuelType, number> = { regular: 2, premium: 3, diesel: 19, gnc: 6 };

/** The contents of the country's files, in the government's format. */
export function formatFeed(country: CountryCode, stations: readonly InventedStation[]): string[] {
  return country === 'MX'
    ? [formatPlacesDocument(stations.map(formatPlace)), formatPlacesDocument(stations.map(formatPrices))]
    : [`${Papa.unparse(stations.flatMap(listArgentineRows), { newline: '\n' })}\n`];
}

function formatPlacesDocument(places: string[]): string {
  return `\uFEFF<?xml version="1.0" encoding="utf-8"?>\n<places>\n${places.join('\n')}\n</places>`;
}

function formatPlace({ id, name, latitude, longitude }: InventedStation): string {
  return `  <place place_id="${id}">
    <name>${name.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</name>
    <cre_id>PL/${id}/EXP/ES/2015</cre_id>
    <location>
      <x>${longitude}</x>
      <y>${latitude}</y>
    </location>
  </place>`;
}

function formatPrices({ id, pesosByFuel }: InventedStation): string {
  const prices = Object.entries(pesosByFuel).map(
    ([fuelType, pesos]) => `    <gas_price type="${fuelType}">${pesos}</gas_price>\n`,
  );
  return `  <place place_id="${id}">\n${prices.join('')}  </place>`;
}

export function listArgentineRows(station: InventedStation) {
  return FUEL_TYPES.filter((fuelType) => fuelType in station.pesosByFuel).map((fuelType) => ({
    idempresa: station.id,
    cuit: '30-00000000-0',
    empresa: 'TITULAR INVENTADO S.R.L.',
    direccion: station.name,
    idproducto: ARGENTINE_PRODUCT_IDS[fuelType],
    tipohorario: 'Diurno',
    precio: station.pesosByFuel[fuelType],
    fecha_vigencia: `${station.priceDate} 06:00:00`,
    empresabandera: station.brand,
    latitud: station.latitude,
    longitud: station.longitude,
    geojson: JSON.stringify({ type: 'Point', coordinates: [station.longitude, station.latitude] }),
  }));
}
