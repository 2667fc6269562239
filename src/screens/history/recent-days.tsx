import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import type { LocalDate } from '../../domain/local-date';
import { getRecentRange, RECENT_DAY_COUNT } from '../../domain/period';
import { EmptyState } from '../../ui/empty-state';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { DayList } from './day-list';
import { PeriodOverview } from './period-overview';
import { usePeriodSummary } from './use-period-summary';

const PAGE_SIZE = 60;

export function RecentDays({ latestDate }: { latestDate: LocalDate }) {
  const navigation = useNavigation();
  const { history } = useLocalization().messages;
  const [dateLimit, setDateLimit] = useState(PAGE_SIZE);
  const dates = useServiceData(({ days }) => days.listRecordedDates(dateLimit), [dateLimit]);
  const summary = usePeriodSummary(getRecentRange(latestDate));

  if (dates.length === 0) {
    const { title, message, action } = history.empty;
    const openToday = () => navigation.navigate('Tabs', { screen: 'Today' });
    return (
      <EmptyState
        icon={CalendarDays}
        title={title}
        message={message}
        action={{ label: action, onPress: openToday }}
      />
    );
  }
  return (
    <DayList dates={dates} onEndReached={() => setDateLimit(dates.length + PAGE_SIZE)}>
      <PeriodOverview netLabel={history.net.days(RECENT_DAY_COUNT)} summary={summary} />
    </DayList>
  );
}
