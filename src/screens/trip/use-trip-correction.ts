import type { Trip, TripCorrection } from '../../domain/trip';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';

/** The returned function saves a correction, offers Undo, and returns whether it was saved. */
export function useTripCorrection(trip: Trip) {
  const { books } = useLocalization().messages;
  const { trips } = useServices();
  const runWrite = useWrite();
  return (correction: TripCorrection) =>
    runWrite(() => trips.correctTrip(trip, correction), books.trip.saved);
}
