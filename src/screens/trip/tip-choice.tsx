import { useNavigation } from '@react-navigation/native';
import { SUGGESTED_TIPS } from '../../domain/suggested-tips';
import type { Trip } from '../../domain/trip';
import { OptimisticChoice } from '../../ui/optimistic-choice';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';

const OTHER_AMOUNT = 'other';

export function TipChoice({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const { messages, country, formatMoney } = useLocalization();
  const labels = messages.books.trip;
  const { trips } = useServices();
  const runWrite = useWrite();
  const suggestedTips = SUGGESTED_TIPS[country];

  function selectOption(value: string): void {
    const tip = suggestedTips.find((amount) => String(amount) === value);
    if (tip === undefined) navigation.navigate('TripAmount', { id: trip.id, field: 'tip' });
    else runWrite(() => trips.correctTrip(trip.id, { tip }), labels.saved);
  }

  return (
    <OptimisticChoice
      label={labels.amounts.tip.title}
      options={[
        ...suggestedTips.map((amount) => ({ value: String(amount), label: formatMoney(amount) })),
        { value: OTHER_AMOUNT, label: labels.otherTip },
      ]}
      value={suggestedTips.includes(trip.tip) ? String(trip.tip) : OTHER_AMOUNT}
      onChange={selectOption}
    />
  );
}
