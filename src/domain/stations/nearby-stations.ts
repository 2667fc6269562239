import type { LocalDate } from '../local-date';
import { type Centavos, roundToCentavos } from '../money';
import type { FuelType } from '../vehicle';
import { findMedian } from './median';
import {
  type CompassPoint,
  getCompassPoint,
  METRES_PER_DEGREE_OF_LATITUDE,
  measureDistanceMetres,
  type Position,
} from './position';
import { COORDINATE_UNITS_PER_DEGREE, type FuelSnapshot } from './snapshot';

/** A station with its price for one fuel. */
export interface Station {
  id: string;
  name: string;
  pricePerLitre: Centavos;
  /** The day on which the station reported the price, if the feed says. */
  priceDate: LocalDate | null;
}

export interface NearbyStation extends Station {
  distanceMetres: number;
  direction: CompassPoint;
}

interface SearchLimits {
  maxCount: number;
  radiusMetres: number;
}

export const STATION_ORDERS = ['nearest', 'cheapest'] as const;
export type StationOrder = (typeof STATION_ORDERS)[number];

export const NEARBY_LIMITS: SearchLimits = { maxCount: 30, radiusMetres: 25_000 };
const MIN_STATIONS_FOR_TYPICAL_PRICE = 3;

/** The stations that sell `fuelType`, nearest first. */
export function findNearestStations(
  snapshot: FuelSnapshot,
  fuelType: FuelType,
  origin: Position,
  { maxCount, radiusMetres } = NEARBY_LIMITS,
): NearbyStation[] {
  const radiusDegrees = radiusMetres / METRES_PER_DEGREE_OF_LATITUDE;
  const stations: NearbyStation[] = [];
  for (let index = 0; index < snapshot.ids.length; index += 1) {
    const latitude = toDegrees(snapshot.latitudes[index]);
    // Skips the trigonometry for most of the country.
    if (Math.abs(latitude - origin.latitude) > radiusDegrees) continue;
    const position = { latitude, longitude: toDegrees(snapshot.longitudes[index]) };
    const distanceMetres = measureDistanceMetres(origin, position);
    const station = distanceMetres <= radiusMetres && readStation(snapshot, fuelType, index);
    if (station) stations.push({ ...station, distanceMetres, direction: getCompassPoint(origin, position) });
  }
  return sortStations(stations, 'nearest').slice(0, maxCount);
}

/** Null if the station has left the snapshot, or has no current price for `fuelType`. */
export function findStation(snapshot: FuelSnapshot, fuelType: FuelType, id: string): Station | null {
  return readStation(snapshot, fuelType, snapshot.ids.indexOf(Number(id)));
}

export function sortStations(stations: readonly NearbyStation[], order: StationOrder): NearbyStation[] {
  return [...stations].sort((first, second) => {
    const priceDifference = order === 'cheapest' ? first.pricePerLitre - second.pricePerLitre : 0;
    return priceDifference || first.distanceMetres - second.distanceMetres;
  });
}

export function findTypicalPrice(stations: readonly Station[]): Centavos | null {
  if (stations.length < MIN_STATIONS_FOR_TYPICAL_PRICE) return null;
  return findMedian(stations.map((station) => station.pricePerLitre));
}

function readStation(
  { ids, names, prices }: FuelSnapshot,
  fuelType: FuelType,
  index: number,
): Station | null {
  const name = names[index];
  const centavos = prices[fuelType]?.centavos[index];
  if (name === undefined || !centavos) return null;
  return {
    id: String(ids[index]),
    name,
    pricePerLitre: roundToCentavos(centavos),
    priceDate: prices[fuelType]?.dates?.[index] ?? null,
  };
}

function toDegrees(coordinateUnits = Number.NaN): number {
  return coordinateUnits / COORDINATE_UNITS_PER_DEGREE;
}
