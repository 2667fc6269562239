import { MS_PER_DAY, MS_PER_MINUTE } from '../../src/domain/units';
import { addCalendarMonths } from './charges';
import type { Subscription } from './subscription';

/** After this long, work that was claimed and then failed or was interrupted is due again. */
const RETRY_DELAY_MS = 5 * MS_PER_MINUTE;
const REFUND_CHECK_INTERVAL_MS = 3 * MS_PER_DAY;
/** The provider retries a failed charge for ten days. */
const MAX_WAIT_WITHOUT_MANDATE_MS = 10 * MS_PER_DAY;
/** While an event is awaited, the interval between checks is this share of the time waited so far. */
const BACKOFF_RATIO = 0.25;

export function getRetryAt(nowMs: number): Date {
  return new Date(nowMs + RETRY_DELAY_MS);
}

/** When to read the subscription from the provider again, in case no webhook comes. */
export function getNextCheckAt(
  { mandate, charges, changedAt }: Pick<Subscription, 'mandate' | 'charges' | 'changedAt'>,
  nowMs: number,
): Date | null {
  const lastCharge = charges.at(-1);
  const renewalAt = lastCharge?.outcome === 'approved' ? addCalendarMonths(lastCharge.dueAt, 1) : 0;
  if (renewalAt > nowMs) return new Date(Math.min(renewalAt, nowMs + REFUND_CHECK_INTERVAL_MS));

  const waitedMs = nowMs - Math.max(changedAt.getTime(), lastCharge?.dueAt ?? 0, renewalAt);
  if (mandate !== 'authorized' && waitedMs > MAX_WAIT_WITHOUT_MANDATE_MS) return null;
  return new Date(nowMs + Math.min(Math.max(waitedMs * BACKOFF_RATIO, MS_PER_MINUTE), MS_PER_DAY));
}
