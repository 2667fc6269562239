import { useNavigation } from '@react-navigation/native';
import { allowBlank } from '../../domain/input/parsers';
import { ZERO_CENTAVOS } from '../../domain/money';
import type { Trip } from '../../domain/trip';
import { Button } from '../../ui/button';
import type { ScreenProps } from '../navigation/routes';
import { DiscardGuard } from '../shared/discard-guard';
import { FormField } from '../shared/form-field';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useParsedForm } from '../shared/use-parsed-form';
import { TripLoader } from './trip-loader';
import { useTripCorrection } from './use-trip-correction';

/** Takes a tip, a final fare or a cancellation fee. */
export function TripAmountScreen({ route }: ScreenProps<'TripAmount'>) {
  const { id, field } = route.params;
  return <TripLoader id={id} renderTrip={(trip) => <TripAmountForm trip={trip} isTip={field === 'tip'} />} />;
}

function TripAmountForm({ trip, isTip }: { trip: Trip; isTip: boolean }) {
  const navigation = useNavigation();
  const { messages, parsers, formatMoney, formatMoneyField } = useLocalization();
  const { amounts } = messages.books.trip;
  const fareLabels = trip.cancelledAt === null ? amounts.finalFare : amounts.cancellationFee;
  const { title, hint } = isTip ? amounts.tip : fareLabels;
  const savedAmount = isTip ? trip.tip || null : trip.finalFare;
  const saveCorrection = useTripCorrection(trip);
  const fieldParsers = { amount: allowBlank(parsers.amountOrZero, null) };
  const form = useParsedForm(fieldParsers, { amount: formatMoneyField(savedAmount) });

  const saveAmount = form.handleSubmit(({ amount }) => {
    if (saveCorrection(isTip ? { tip: amount ?? ZERO_CENTAVOS } : { finalFare: amount })) navigation.goBack();
  });

  return (
    <Screen
      title={messages.common.records.trip(formatMoney(trip.fare))}
      footer={<Button label={messages.common.save} onPress={saveAmount} />}
    >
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
    </Screen>
  );
}
