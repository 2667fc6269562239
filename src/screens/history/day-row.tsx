import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import type { LocalDate } from '../../domain/local-date';
import { ListRow } from '../../ui/list-row';
import { getGoalStatus } from '../day/goal-status';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';

/** Reads its own day, so that the list does work only for the rows on screen. */
export const DayRow = memo(function DayRow({ date }: { date: LocalDate }) {
  const navigation = useNavigation();
  const { messages, formatDateTitle, formatMoney } = useLocalization();
  const day = useServiceData(({ days }) => days.getDay(date), [date]);
  const { messageKey, icon, tone } = getGoalStatus(day);

  return (
    <ListRow
      icon={icon}
      iconTone={tone}
      title={formatDateTitle(date, 'weekday')}
      subtitle={messages.books.day[messageKey]}
      value={formatMoney(day.totals.net)}
      valueTone={day.totals.net < 0 ? 'negative' : 'default'}
      onPress={() => navigation.navigate('Day', { date })}
    />
  );
});
