import type { ReactNode } from 'react';
import type { Trip } from '../../domain/trip';
import { MissingRecordScreen } from '../day/missing-record-screen';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';

interface TripLoaderProps {
  id: string;
  renderTrip(trip: Trip): ReactNode;
}

export function TripLoader({ id, renderTrip }: TripLoaderProps) {
  const { books } = useLocalization().messages;
  const trip = useServiceData(({ trips }) => trips.findTrip(id), [id]);
  return trip ? renderTrip(trip) : <MissingRecordScreen title={books.trip.title} />;
}
