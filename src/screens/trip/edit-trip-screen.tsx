import type { Trip } from '../../domain/trip';
import { Button } from '../../ui/button';
import { CautionNotice } from '../../ui/caution-notice';
import { ScreenBody } from '../../ui/screen-body';
import type { ScreenProps } from '../navigation/routes';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWriteAndGoBack } from '../shared/use-write';
import { TripFields, useTripForm } from './trip-fields';
import { TripLoader } from './trip-loader';

export function EditTripScreen({ route }: ScreenProps<'EditTrip'>) {
  const { editTitle } = useLocalization().messages.books.trip;
  const renderTrip = (trip: Trip) => (
    <RouteFrame title={editTitle}>
      <EditTripForm trip={trip} />
    </RouteFrame>
  );
  return <TripLoader id={route.params.id} renderTrip={renderTrip} />;
}

function EditTripForm({ trip }: { trip: Trip }) {
  const { messages, formatMoney } = useLocalization();
  const labels = messages.books.trip;
  const { trips } = useServices();
  const writeAndGoBack = useWriteAndGoBack();
  const form = useTripForm(trip);

  const saveTrip = form.handleSubmit((correction) =>
    writeAndGoBack(() => trips.correctTrip(trip.id, correction), labels.saved),
  );

  return (
    <ScreenBody footer={<Button label={messages.common.save} onPress={saveTrip} />}>
      <TripFields form={form} />
      {trip.finalFare !== null && (
        <CautionNotice title={labels.finalFareApplies(formatMoney(trip.finalFare))} />
      )}
    </ScreenBody>
  );
}
