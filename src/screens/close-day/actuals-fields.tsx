import { type DayActuals, NO_ACTUALS } from '../../domain/day-plan';
import type { LocalDate } from '../../domain/local-date';
import { DayBreakdown } from '../day/day-breakdown';
import { NetRates } from '../day/net-rates';
import { FormField } from '../shared/form-field';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import type { ActualsForm } from './use-actuals-form';

/** The real payout and distance, above the books that they would give. */
export function ActualsFields({ date, form }: { date: LocalDate; form: ActualsForm }) {
  const { messages, formatMoney, formatDistance } = useLocalization();
  const labels = messages.books.closeDay;
  const recordedTotals = useClosedDayPreview(date, NO_ACTUALS).totals;
  const closedDay = useClosedDayPreview(date, { ...NO_ACTUALS, ...form.values });

  return (
    <>
      <FormField
        control={form.control}
        name="actualPayout"
        label={labels.payout}
        hint={labels.payoutHint(formatMoney(recordedTotals.income))}
        placeholder={labels.optional}
        inputMode="decimal"
        prefix="$"
      />
      <FormField
        control={form.control}
        name="actualDistanceMetres"
        label={labels.distance}
        hint={labels.distanceHint(formatDistance(recordedTotals.distanceMetres))}
        placeholder={labels.optional}
        inputMode="decimal"
        suffix="km"
      />
      <DayBreakdown day={closedDay} />
      <NetRates {...closedDay.totals} />
    </>
  );
}

function useClosedDayPreview(date: LocalDate, actuals: DayActuals) {
  return useServiceData(
    ({ plans }) => plans.previewClosedDay(date, actuals),
    [date, actuals.actualPayout, actuals.actualDistanceMetres],
  );
}
