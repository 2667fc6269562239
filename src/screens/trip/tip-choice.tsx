import { useNavigation } from '@react-navigation/native';
import { SUGGESTED_TIPS } from '../../domain/suggested-tips';
import type { Trip } from '../../domain/trip';
import { SingleChoice } from '../../ui/single-choice';
import { useLocalization } from '../shared/use-localization';
import { useTripCorrection } from './use-trip-correction';

const OTHER_AMOUNT = 'other';

export function TipChoice({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const { messages, country, formatMoney } = useLocalization();
  const labels = messages.books.trip;
  const saveCorrection = useTripCorrection(trip);
  const suggestedTips = SUGGESTED_TIPS[country];

  function selectOption(value: string): void {
    const tip = suggestedTips.find((amount) => String(amount) === value);
    if (tip === undefined) navigation.navigate('TripAmount', { id: trip.id, field: 'tip' });
    else saveCorrection({ tip });
  }

  return (
    <SingleChoice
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
