import { useNavigation } from '@react-navigation/native';
import type { Trip } from '../../domain/trip';
import { Button } from '../../ui/button';
import { CautionNotice } from '../../ui/caution-notice';
import type { ScreenProps } from '../navigation/routes';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { TripFields, useTripForm } from './trip-fields';
import { TripLoader } from './trip-loader';
import { useTripCorrection } from './use-trip-correction';

export function EditTripScreen({ route }: ScreenProps<'EditTrip'>) {
  return <TripLoader id={route.params.id} renderTrip={(trip) => <EditTripForm trip={trip} />} />;
}

function EditTripForm({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const { messages, formatMoney } = useLocalization();
  const labels = messages.books.trip;
  const saveCorrection = useTripCorrection(trip);
  const form = useTripForm(trip);

  const saveTrip = form.handleSubmit((correction) => {
    if (saveCorrection(correction)) navigation.goBack();
  });

  return (
    <Screen title={labels.editTitle} footer={<Button label={messages.common.save} onPress={saveTrip} />}>
      <TripFields form={form} />
      {trip.finalFare !== null && (
        <CautionNotice title={labels.finalFareApplies(formatMoney(trip.finalFare))} />
      )}
    </Screen>
  );
}
