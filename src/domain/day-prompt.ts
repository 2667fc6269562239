import { getPlannedRate } from './day-plan';
import type { GoalProgress } from './goal';
import { PLANNED_HOURS_RANGE } from './input/limits';
import { isRateAtLeast, toPerHour } from './rate';
import { MS_PER_HOUR } from './units';
import { applyHourlyFloor, type Thresholds } from './verdict';

/** The two moments at which the required rate stops being a useful guide. */
export type DayPrompt = 'extendHours' | 'keepPlannedRate';

export function findDayPrompt(progress: GoalProgress, thresholds: Thresholds): DayPrompt | null {
  const { plan } = progress;
  if (plan.closedAt !== null) return null;

  const plannedRate = getPlannedRate(plan);
  if (progress.isGoalReached) {
    const requiredPerHour = toPerHour(applyHourlyFloor(progress.requiredRate, thresholds));
    return requiredPerHour < toPerHour(plannedRate) ? 'keepPlannedRate' : null;
  }

  const isLastHour = progress.capturedMs > 0 && progress.remainingMs <= MS_PER_HOUR;
  const isBehindPlan = progress.isOverPlannedHours || !isRateAtLeast(plannedRate, progress.requiredRate);
  const canExtend = plan.plannedHours < PLANNED_HOURS_RANGE.max;
  return isLastHour && isBehindPlan && canExtend ? 'extendHours' : null;
}

/** Counts from the time already driven, rounded up to a half hour, once that exceeds the plan. */
export function getExtendedHours({ plan, capturedMs }: GoalProgress, extraHours: number): number {
  const capturedHours = Math.ceil((2 * capturedMs) / MS_PER_HOUR) / 2;
  return Math.min(PLANNED_HOURS_RANGE.max, Math.max(plan.plannedHours, capturedHours) + extraHours);
}
