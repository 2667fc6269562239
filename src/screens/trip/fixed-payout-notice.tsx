import type { LocalDate } from '../../domain/local-date';
import { CautionNotice } from '../../ui/caution-notice';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';

/** Renders nothing unless the day was closed with a real payout. */
export function FixedPayoutNotice({ date }: { date: LocalDate }) {
  const { messages, formatMoney } = useLocalization();
  const { title, message } = messages.books.trip.fixedPayout;
  const actualPayout = useServiceData(({ plans }) => plans.findPlan(date)?.actualPayout ?? null, [date]);
  if (actualPayout === null) return null;
  return <CautionNotice title={title(formatMoney(actualPayout))} message={message} />;
}
