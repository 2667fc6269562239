import type { LocalDate } from './local-date';

export const TRIAL_DAY_COUNT = 2;

export function isCoveredByTrial(trialDates: readonly LocalDate[], date: LocalDate): boolean {
  return trialDates.length < TRIAL_DAY_COUNT || trialDates.includes(date);
}

export function addTrialDate(trialDates: LocalDate[], date: LocalDate): LocalDate[] {
  return trialDates.length < TRIAL_DAY_COUNT ? mergeTrialDates(trialDates, [date]) : trialDates;
}

/** Two phones can have counted more than `TRIAL_DAY_COUNT` dates between them. */
export function mergeTrialDates(first: readonly LocalDate[], second: readonly LocalDate[]): LocalDate[] {
  return [...new Set([...first, ...second])].sort();
}
