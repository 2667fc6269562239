import { getTripOutcome, type Trip } from '../../domain/trip';
import { MS_PER_MINUTE } from '../../domain/units';
import { NetPanel } from '../day/net-panel';
import type { ScreenProps } from '../navigation/routes';
import { joinDetails } from '../shared/join-details';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { FixedPayoutNotice } from './fixed-payout-notice';
import { TipChoice } from './tip-choice';
import { TripActions } from './trip-actions';
import { TripBreakdown } from './trip-breakdown';
import { TripLoader } from './trip-loader';

export function TripScreen({ route }: ScreenProps<'Trip'>) {
  return <TripLoader id={route.params.id} renderTrip={(trip) => <TripDetails trip={trip} />} />;
}

function TripDetails({ trip }: { trip: Trip }) {
  const { messages, formatTime, formatDistance, formatDuration } = useLocalization();
  const labels = messages.books.trip;
  return (
    <Screen
      title={trip.cancelledAt === null ? labels.title : labels.cancelled}
      subtitle={joinDetails([
        formatTime(trip.createdAt),
        formatDistance(trip.distanceMetres),
        formatDuration(trip.durationMin * MS_PER_MINUTE),
      ])}
    >
      <FixedPayoutNotice date={trip.date} />
      <NetPanel label={labels.net} net={getTripOutcome(trip).net}>
        <TripBreakdown trip={trip} />
      </NetPanel>
      <TipChoice trip={trip} />
      <TripActions trip={trip} />
    </Screen>
  );
}
