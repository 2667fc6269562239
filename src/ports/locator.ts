import type { Result } from '../domain/result';
import type { Position } from '../domain/stations/position';

export type LocationFailure = 'denied' | 'unavailable';

export interface Locator {
  /** Asks for the permission if it is missing. Never rejects. */
  findApproximatePosition(): Promise<Result<Position, LocationFailure>>;
}
