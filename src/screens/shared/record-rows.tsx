import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import { memo } from 'react';
import { type Expense, isExpenseCharged } from '../../domain/expense';
import { getTripOutcome, type Trip } from '../../domain/trip';
import { MS_PER_MINUTE } from '../../domain/units';
import { ListRow } from '../../ui/list-row';
import { EXPENSE_ICONS, VERDICT_ICONS } from './icons';
import { joinDetails } from './join-details';
import { useLocalization } from './use-localization';

const CANCELLED_ICON = { icon: Ban, tone: 'secondary' } as const;

export const TripRow = memo(function TripRow({ trip }: { trip: Trip }) {
  const navigation = useNavigation();
  const { messages, formatMoney, formatTime, formatDistance, formatDuration } = useLocalization();
  const { records } = messages.common;
  const outcome = getTripOutcome(trip);
  const isDriven = trip.cancelledAt === null;
  const { icon, tone } = isDriven ? VERDICT_ICONS[trip.verdict] : CANCELLED_ICON;

  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={isDriven ? records.trip(formatMoney(outcome.paidFare)) : records.cancelledTrip}
      subtitle={joinDetails([
        formatTime(trip.createdAt),
        isDriven && formatDistance(trip.distanceMetres),
        isDriven && formatDuration(trip.durationMin * MS_PER_MINUTE),
        trip.tip > 0 && records.tip(formatMoney(trip.tip)),
      ])}
      value={formatMoney(outcome.net)}
      valueTone={outcome.net < 0 ? 'negative' : 'default'}
      trailing={null}
      onPress={() => navigation.navigate('Trip', { id: trip.id })}
    />
  );
});

export const ExpenseRow = memo(function ExpenseRow({ expense }: { expense: Expense }) {
  const navigation = useNavigation();
  const { messages, country, formatMoney, formatDeduction } = useLocalization();
  const { records, expenseCategories } = messages.common;
  const isCharged = isExpenseCharged(expense);

  return (
    <ListRow
      icon={EXPENSE_ICONS[expense.category]}
      title={expenseCategories[country][expense.category]}
      subtitle={joinDetails([!isCharged && records.notCharged, expense.note])}
      value={isCharged ? formatDeduction(expense.amount) : formatMoney(expense.amount)}
      valueTone={isCharged ? 'default' : 'secondary'}
      trailing={null}
      onPress={() => navigation.navigate('Expense', { id: expense.id })}
    />
  );
});
