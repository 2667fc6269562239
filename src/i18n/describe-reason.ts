import { toPerHour } from '../domain/rate';
import type { Judgement } from '../domain/verdict';
import type { Localization } from './localization';

export function describeReason(judgement: Judgement, { messages, formatMoney }: Localization): string {
  const { reasons } = messages.bubble;
  const requiredPerHour = formatMoney(toPerHour(judgement.requiredRate));
  const descriptions: Record<Judgement['reason'], string> = {
    meetsHourlyRate: reasons.meetsHourlyRate(requiredPerHour),
    goalAlreadyReached: reasons.goalAlreadyReached,
    losesMoney: reasons.losesMoney,
    belowHourlyRate: reasons.belowHourlyRate(requiredPerHour),
    belowMinPerKm: reasons.belowMinPerKm(formatMoney(judgement.thresholds.minNetPerKm)),
    belowMinNet: reasons.belowMinNet(formatMoney(judgement.thresholds.minNet)),
  };
  const description = descriptions[judgement.reason];
  if (!judgement.completesGoal) return description;
  return judgement.verdict === 'green' ? reasons.completesGoal : reasons.butCompletesGoal(description);
}
