import { allowBlank } from '../../domain/input/parsers';
import type { LocalDate } from '../../domain/local-date';
import { toKm } from '../../domain/units';
import type { DayActuals } from '../../services/ledger/plans';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { DayBreakdown } from '../day/day-breakdown';
import { NetRates } from '../day/net-rates';
import type { ScreenProps } from '../navigation/routes';
import { DiscardGuard } from '../shared/discard-guard';
import { FormField } from '../shared/form-field';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useParsedForm } from '../shared/use-parsed-form';
import { useServiceData } from '../shared/use-service-data';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';
import { OfferNotices } from '../today/offer-notices';

const NO_ACTUALS: DayActuals = { actualPayout: null, actualDistanceMetres: null };

export function CloseDayScreen({ navigation, route }: ScreenProps<'CloseDay'>) {
  const { date } = route.params;
  const { messages, formatMoney, formatDistance, formatDateTitle } = useLocalization();
  const labels = messages.books.closeDay;
  const { session } = useServices();
  const runWrite = useWrite();
  const form = useActualsForm(date);
  const recordedTotals = useClosedDayPreview(date, NO_ACTUALS).totals;

  const closeDay = form.handleSubmit((actuals) => {
    if (runWrite(() => session.closeDay(date, actuals))) navigation.popTo('Day', { date });
  });

  return (
    <Screen
      title={messages.common.closeDay}
      subtitle={formatDateTitle(date, 'long')}
      footer={<Button label={messages.common.closeDay} onPress={closeDay} />}
    >
      <OfferNotices />
      <Text tone="secondary">{labels.introduction}</Text>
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
      <ClosedDayPreview date={date} actuals={{ ...NO_ACTUALS, ...form.values }} />
      <DiscardGuard form={form} />
    </Screen>
  );
}

function ClosedDayPreview({ date, actuals }: { date: LocalDate; actuals: DayActuals }) {
  const day = useClosedDayPreview(date, actuals);
  return (
    <>
      <DayBreakdown day={day} />
      <NetRates {...day.totals} />
    </>
  );
}

function useActualsForm(date: LocalDate) {
  const { parsers, formatFieldValue, formatMoneyField } = useLocalization();
  const { actualPayout, actualDistanceMetres } = useServiceData(
    ({ days }) => days.getDay(date).plan ?? NO_ACTUALS,
    [date],
  );
  const fieldParsers = {
    actualPayout: allowBlank(parsers.amountOrZero, null),
    actualDistanceMetres: allowBlank(parsers.dayDistanceMetres, null),
  };
  return useParsedForm(fieldParsers, {
    actualPayout: formatMoneyField(actualPayout),
    actualDistanceMetres: actualDistanceMetres === null ? '' : formatFieldValue(toKm(actualDistanceMetres)),
  });
}

function useClosedDayPreview(date: LocalDate, actuals: DayActuals) {
  return useServiceData(
    ({ plans }) => plans.previewClosedDay(date, actuals),
    [date, actuals.actualPayout, actuals.actualDistanceMetres],
  );
}
