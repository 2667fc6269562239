import type { LocalDate } from '../domain/local-date';

export interface Clock {
  /** Wall-clock time, which the driver or the network can move either way. */
  getEpochMs(): number;
  /** Never decreases. Only differences within one process are meaningful. */
  getMonotonicMs(): number;
  /** Today's date in the phone's time zone. */
  getLocalDate(): LocalDate;
}
