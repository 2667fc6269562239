import type { CountryCode } from '../../src/domain/countries';
import { type Result, succeed } from '../../src/domain/result';
import type { Position } from '../../src/domain/stations/position';
import type { LocationFailure, Locator } from '../../src/ports/locator';

export const CAPITAL_POSITIONS: Record<CountryCode, Position> = {
  MX: { latitude: 19.43, longitude: -99.13 },
  AR: { latitude: -34.61, longitude: -58.39 },
};

export class FixedLocator implements Locator {
  result: Result<Position, LocationFailure> = succeed(CAPITAL_POSITIONS.MX);

  findApproximatePosition = async () => this.result;
}
