import { type Centavos, roundToCentavos } from './money';
import { METRES_PER_KM, MS_PER_HOUR } from './units';

/** An exact fraction: `amount` over a positive integer `quantity` of milliseconds or metres. */
export interface Rate {
  amount: Centavos;
  quantity: number;
}

export function isRateAtLeast(rate: Rate, minimum: Rate): boolean {
  // Argentine amounts times milliseconds can exceed Number.MAX_SAFE_INTEGER.
  return BigInt(rate.amount) * BigInt(minimum.quantity) >= BigInt(minimum.amount) * BigInt(rate.quantity);
}

export function toPerHour(ratePerMs: Rate): Centavos {
  return roundToCentavos((ratePerMs.amount * MS_PER_HOUR) / ratePerMs.quantity);
}

export function toPerKm(ratePerMetre: Rate): Centavos {
  return roundToCentavos((ratePerMetre.amount * METRES_PER_KM) / ratePerMetre.quantity);
}
