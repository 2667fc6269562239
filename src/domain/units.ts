export const METRES_PER_KM = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

export function toMetres(km: number): number {
  return Math.round(km * METRES_PER_KM);
}

export function toKm(metres: number): number {
  return metres / METRES_PER_KM;
}
