import type { LocalDate } from '../../src/domain/local-date';
import type { Queryable } from '../database/database';
import { createUnauthorizedError } from './sessions';

/** Bounds the row. Dates beyond the trial's length no longer change what the app allows. */
const MAX_STORED_DATE_COUNT = 30;

export async function mergeTrialDates(
  database: Queryable,
  accountId: string,
  dates: LocalDate[],
): Promise<LocalDate[]> {
  const [account] = await database.query<{ dates: LocalDate[] }>(
    `UPDATE accounts
     SET trial_dates = ARRAY(SELECT DISTINCT unnest(trial_dates || $2::text[]) ORDER BY 1 LIMIT $3)
     WHERE id = $1
     RETURNING trial_dates AS dates`,
    [accountId, dates, MAX_STORED_DATE_COUNT],
  );
  if (!account) throw createUnauthorizedError();
  return account.dates;
}
