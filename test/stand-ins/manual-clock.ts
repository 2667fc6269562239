import { MS_PER_HOUR } from '../../src/domain/units';
import type { Clock } from '../../src/ports/clock';

const MEXICO_CITY_OFFSET_HOURS = -6;

/** Starts on Monday 2027-03-01 at 08:00 in Mexico City, and moves only when told to. */
export function createManualClock() {
  let epochMs = Date.parse('2027-03-01T08:00:00-06:00');
  let monotonicMs = 0;
  let utcOffsetMs = MEXICO_CITY_OFFSET_HOURS * MS_PER_HOUR;

  const clock: Clock = {
    getEpochMs: () => epochMs,
    getMonotonicMs: () => monotonicMs,
    getLocalDate: () => new Date(epochMs + utcOffsetMs).toISOString().slice(0, 10),
  };

  return {
    ...clock,
    advanceTime(durationMs: number) {
      epochMs += durationMs;
      monotonicMs += durationMs;
    },
    /** Sets the wall clock only, as the phone's settings do. `localTime` is `YYYY-MM-DDTHH:mm`. */
    setWallClock(localTime: string) {
      epochMs = Date.parse(`${localTime}Z`) - utcOffsetMs;
    },
    setUtcOffsetHours(hours: number) {
      utcOffsetMs = hours * MS_PER_HOUR;
    },
  };
}
