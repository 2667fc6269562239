/** In degrees. */
export interface Position {
  latitude: number;
  longitude: number;
}

const COMPASS_POINTS = [
  'north',
  'northeast',
  'east',
  'southeast',
  'south',
  'southwest',
  'west',
  'northwest',
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

const EARTH_RADIUS_METRES = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE_OF_LATITUDE = EARTH_RADIUS_METRES * RADIANS_PER_DEGREE;

/** The great-circle distance, by the haversine formula. */
export function measureDistanceMetres(from: Position, to: Position): number {
  const haversine =
    Math.sin(((to.latitude - from.latitude) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE) *
      Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}

/** Treats the ground as flat, which holds within a city. */
export function getCompassPoint(from: Position, to: Position): CompassPoint {
  const eastward = (to.longitude - from.longitude) * Math.cos(from.latitude * RADIANS_PER_DEGREE);
  const turns = Math.atan2(eastward, to.latitude - from.latitude) / (2 * Math.PI);
  return COMPASS_POINTS.at(Math.round(turns * COMPASS_POINTS.length)) ?? 'north';
}
