import { type } from 'arktype';
import type { Endpoint } from './endpoint';
import { LocalDateField } from './fields';

const TrialDates = type({ dates: LocalDateField.array().atMostLength(100) });

export const TRIAL_ENDPOINTS = {
  /** Adds the phone's trial dates to the account's, and returns the union in date order. */
  mergeDates: {
    method: 'POST',
    path: '/v1/trial-dates',
    requiresSession: true,
    request: TrialDates,
    response: TrialDates,
  },
} as const satisfies Record<string, Endpoint>;
