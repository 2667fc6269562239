import type { FuelMethod } from './day';
import type { GoalProgress } from './goal';
import { type Centavos, subtractMoney, ZERO_CENTAVOS } from './money';
import type { OfferBreakdown } from './offer';
import { isRateAtLeast, type Rate } from './rate';
import { METRES_PER_KM, MS_PER_HOUR } from './units';

export type Verdict = 'green' | 'red';

export interface Thresholds {
  minNetPerKm: Centavos;
  /** A floor under the required rate, which otherwise drops to zero once the goal is reached. */
  minNetPerHour: Centavos;
  minNet: Centavos;
}

export const DEFAULT_THRESHOLDS: Thresholds = {
  minNetPerKm: ZERO_CENTAVOS,
  minNetPerHour: ZERO_CENTAVOS,
  minNet: ZERO_CENTAVOS,
};

type RedReason = 'losesMoney' | 'belowHourlyRate' | 'belowMinPerKm' | 'belowMinNet';
type GreenReason = 'meetsHourlyRate' | 'goalAlreadyReached';

export interface Judgement {
  offer: OfferBreakdown;
  verdict: Verdict;
  reason: RedReason | GreenReason;
  /** The hourly rate that the offer had to meet, floor included. */
  requiredRate: Rate;
  thresholds: Thresholds;
  completesGoal: boolean;
}

export function judgeOffer(
  offer: OfferBreakdown,
  progress: Pick<GoalProgress, 'remaining' | 'requiredRate'>,
  thresholds: Thresholds,
  fuelMethod: FuelMethod,
): Judgement {
  const requiredRate = applyHourlyFloor(progress.requiredRate, thresholds);
  const redReason = findRedReason(offer, requiredRate, thresholds);
  const greenReason = requiredRate.amount > 0 ? 'meetsHourlyRate' : 'goalAlreadyReached';
  // Under the other methods the day has already been charged for the trip's fuel.
  const dayNetGain = fuelMethod === 'tripEstimates' ? offer.net : subtractMoney(offer.fare, offer.withheld);
  return {
    offer,
    verdict: redReason ? 'red' : 'green',
    reason: redReason ?? greenReason,
    requiredRate,
    thresholds,
    completesGoal: progress.remaining > 0 && dayNetGain >= progress.remaining,
  };
}

export function applyHourlyFloor(requiredRate: Rate, thresholds: Thresholds): Rate {
  const floor = { amount: thresholds.minNetPerHour, quantity: MS_PER_HOUR };
  return isRateAtLeast(requiredRate, floor) ? requiredRate : floor;
}

function findRedReason(offer: OfferBreakdown, requiredRate: Rate, thresholds: Thresholds): RedReason | null {
  const minDistanceRate = { amount: thresholds.minNetPerKm, quantity: METRES_PER_KM };
  if (offer.net < 0) return 'losesMoney';
  if (!isRateAtLeast(offer.timeRate, requiredRate)) return 'belowHourlyRate';
  if (!isRateAtLeast(offer.distanceRate, minDistanceRate)) return 'belowMinPerKm';
  if (offer.net < thresholds.minNet) return 'belowMinNet';
  return null;
}
