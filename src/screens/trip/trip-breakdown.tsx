import { View } from 'react-native';
import { getTripOutcome, type Trip } from '../../domain/trip';
import { AmountRow } from '../../ui/amount-row';
import { useLocalization } from '../shared/use-localization';

/** The amounts that add up to the trip's net. */
export function TripBreakdown({ trip }: { trip: Trip }) {
  const { messages, formatMoney, formatDeduction } = useLocalization();
  const { books, bubble } = messages;
  const { amounts } = books.trip;
  const { paidFare, tip, fuelCost } = getTripOutcome(trip);
  const isDriven = trip.cancelledAt === null;
  const isPaidAsOffered = isDriven && trip.finalFare === null;

  return (
    <View>
      {isPaidAsOffered ? (
        <AmountRow label={books.trip.fare} value={formatMoney(trip.fare)} />
      ) : (
        <AmountRow
          label={isDriven ? amounts.finalFare.title : amounts.cancellationFee.title}
          value={formatMoney(paidFare)}
        />
      )}
      {isPaidAsOffered && trip.withheld > 0 && (
        <AmountRow label={bubble.breakdown.withheld} value={formatDeduction(trip.withheld)} />
      )}
      {/* Rendered even at zero, so that a tip or a cancellation does not move the controls below. */}
      <AmountRow label={books.totals.fuelMethods.tripEstimates} value={formatDeduction(fuelCost)} />
      <AmountRow label={amounts.tip.title} value={formatMoney(tip)} />
    </View>
  );
}
