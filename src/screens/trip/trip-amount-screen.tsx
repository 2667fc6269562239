import { allowBlank } from '../../domain/input/parsers';
import { ZERO_CENTAVOS } from '../../domain/money';
import type { Trip } from '../../domain/trip';
import { Button } from '../../ui/button';
import { ScreenBody } from '../../ui/screen-body';
import type { ScreenProps } from '../navigation/routes';
import { DiscardGuard } from '../shared/discard-guard';
import { FormField } from '../shared/form-field';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useParsedForm } from '../shared/use-parsed-form';
import { useServices } from '../shared/use-services';
import { useWriteAndGoBack } from '../shared/use-write';
import { TripLoader } from './trip-loader';

/** Takes a tip, a final fare or a cancellation fee. */
export function TripAmountScreen({ route }: ScreenProps<'TripAmount'>) {
  const { id, field } = route.params;
  const { messages, formatMoney } = useLocalization();
  const renderTrip = (trip: Trip) => (
    <RouteFrame title={messages.common.records.trip(formatMoney(trip.fare))}>
      <TripAmountForm trip={trip} isTip={field === 'tip'} />
    </RouteFrame>
  );
  return <TripLoader id={id} renderTrip={renderTrip} />;
}

function TripAmountForm({ trip, isTip }: { trip: Trip; isTip: boolean }) {
  const { messages, parsers, formatMoneyField } = useLocalization();
  const { amounts, saved } = messages.books.trip;
  const fareLabels = trip.cancelledAt === null ? amounts.finalFare : amounts.cancellationFee;
  const { title, hint } = isTip ? amounts.tip : fareLabels;
  const savedAmount = isTip ? trip.tip || null : trip.finalFare;
  const { trips } = useServices();
  const writeAndGoBack = useWriteAndGoBack();
  const fieldParsers = { amount: allowBlank(parsers.amountOrZero, null) };
  const form = useParsedForm(fieldParsers, { amount: formatMoneyField(savedAmount) });

  const saveAmount = form.handleSubmit(({ amount }) => {
    const correction = isTip ? { tip: amount ?? ZERO_CENTAVOS } : { finalFare: amount };
    writeAndGoBack(() => trips.correctTrip(trip.id, correction), saved);
  });

  return (
    <ScreenBody footer={<Button label={messages.common.save} onPress={saveAmount} />}>
      <FormField
        autoFocus
        selectTextOnFocus
        control={form.control}
        name="amount"
        label={title}
        hint={hint}
        inputMode="decimal"
        prefix="$"
        onSubmitEditing={saveAmount}
      />
      <DiscardGuard form={form} />
    </ScreenBody>
  );
}
