import { StyleSheet, View } from 'react-native';
import type { Trip } from '../../domain/trip';
import { toKm } from '../../domain/units';
import { Columns } from '../../ui/columns';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { DiscardGuard } from '../shared/discard-guard';
import { FormField } from '../shared/form-field';
import { useLocalization } from '../shared/use-localization';
import { useParsedForm } from '../shared/use-parsed-form';

const BLANK_INPUTS = { fare: '', distanceMetres: '', durationMin: '' };
const NEXT_FIELD_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

export function useTripForm(trip?: Trip) {
  const { parsers, formatFieldValue, formatMoneyField } = useLocalization();
  const tripInputs = trip && {
    fare: formatMoneyField(trip.fare),
    distanceMetres: formatFieldValue(toKm(trip.distanceMetres)),
    durationMin: formatFieldValue(trip.durationMin),
  };
  return useParsedForm(
    {
      fare: parsers.positiveAmount,
      distanceMetres: parsers.tripDistanceMetres,
      durationMin: parsers.tripMinutes,
    },
    tripInputs ?? BLANK_INPUTS,
  );
}

export function TripFields({ form }: { form: ReturnType<typeof useTripForm> }) {
  const labels = useLocalization().messages.books.trip;
  const fieldProps = { control: form.control, inputMode: 'decimal' } as const;
  return (
    <>
      <FormField
        {...fieldProps}
        {...NEXT_FIELD_PROPS}
        autoFocus
        name="fare"
        label={labels.fare}
        prefix="$"
        onSubmitEditing={() => form.setFocus('distanceMetres')}
      />
      <View style={styles.legFields}>
        <Columns>
          <FormField
            {...fieldProps}
            {...NEXT_FIELD_PROPS}
            name="distanceMetres"
            label={labels.distance}
            suffix="km"
            onSubmitEditing={() => form.setFocus('durationMin')}
          />
          <FormField {...fieldProps} name="durationMin" label={labels.duration} suffix="min" />
        </Columns>
        <Text variant="caption" tone="secondary">
          {labels.includePickup}
        </Text>
      </View>
      <DiscardGuard form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  legFields: { gap: spacing.xs },
});
