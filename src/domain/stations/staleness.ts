import { MS_PER_DAY } from '../units';

const MAX_FRESH_AGE_MS = 7 * MS_PER_DAY;

/** Applies to a snapshot and to a saved price. */
export function isStale({ fetchedAt }: { fetchedAt: number }, nowMs: number): boolean {
  return nowMs - fetchedAt > MAX_FRESH_AGE_MS;
}
