import { type DayPlan, getPlannedMs, getPlannedRate } from './day-plan';
import { type Centavos, clampToZero, subtractMoney } from './money';
import type { Rate } from './rate';

export interface GoalProgress {
  plan: DayPlan;
  remaining: Centavos;
  isGoalReached: boolean;
  /** From 0 to 1. */
  completedFraction: number;
  capturedMs: number;
  remainingMs: number;
  isOverPlannedHours: boolean;
  requiredRate: Rate;
}

export function getGoalProgress(plan: DayPlan, dayNet: Centavos, capturedMs: number): GoalProgress {
  const remaining = clampToZero(subtractMoney(plan.goalNet, dayNet));
  const remainingMs = Math.max(0, getPlannedMs(plan) - capturedMs);
  const isOverPlannedHours = remainingMs === 0;
  return {
    plan,
    remaining,
    isGoalReached: remaining === 0,
    completedFraction: Math.min(1, clampToZero(dayNet) / plan.goalNet),
    capturedMs,
    remainingMs,
    isOverPlannedHours,
    requiredRate: isOverPlannedHours ? getPlannedRate(plan) : { amount: remaining, quantity: remainingMs },
  };
}
