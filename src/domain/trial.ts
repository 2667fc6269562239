import type { LocalDate } from './local-date';

export const TRIAL_DAY_COUNT = 2;

export function isCoveredByTrial(trialDates: readonly LocalDate[], date: LocalDate): boolean {
  return trialDates.length < TRIAL_DAY_COUNT || trialDates.includes(date);
}

export function addTrialDate(trialDates: LocalDate[], date: LocalDate): LocalDate[] {
  return trialDates.length < TRIAL_DAY_COUNT && !trialDates.includes(date)
    ? [...trialDates, date]
    : trialDates;
}
