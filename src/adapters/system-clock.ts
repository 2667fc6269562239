import { toLocalDate } from '../domain/local-date';
import type { Clock } from '../ports/clock';

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  getLocalDate: () => toLocalDate(Date.now()),
};
