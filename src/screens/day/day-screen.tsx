import Pencil from 'lucide-react-native/icons/pencil';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { IconButton } from '../../ui/icon-button';
import type { ScreenProps } from '../navigation/routes';
import { joinDetails } from '../shared/join-details';
import { RecordList } from '../shared/record-list';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { DaySummary } from './day-summary';

export function DayScreen({ navigation, route }: ScreenProps<'Day'>) {
  const { date } = route.params;
  const { messages, formatDateTitle, formatDistance, formatDuration } = useLocalization();
  const { books, common } = messages;
  const day = useServiceData(({ days }) => days.getDay(date), [date]);
  const { plan, totals } = day;
  const isClosed = plan !== null && plan.closedAt !== null;

  const openPlan = () => navigation.navigate('PlanDay', { date });
  const openAddTrip = () => navigation.navigate('AddTrip', { date });
  const openAddExpense = () => navigation.navigate('Expense', { date });
  const openCloseDay = () => navigation.navigate('CloseDay', { date });

  return (
    <Screen
      hasOwnScroll
      title={formatDateTitle(date, 'long')}
      subtitle={joinDetails([
        totals.workedMs > 0 && formatDuration(totals.workedMs),
        totals.distanceMetres > 0 && formatDistance(totals.distanceMetres),
        isClosed && books.closeDay.closed,
      ])}
      headerAction={plan && <IconButton icon={Pencil} label={books.day.editPlan} onPress={openPlan} />}
      footer={plan && !isClosed && <Button label={common.closeDay} onPress={openCloseDay} />}
    >
      <RecordList day={day} emptyMessage={books.day.noRecords}>
        <DaySummary day={day} />
        {isClosed && <Button variant="secondary" label={books.closeDay.edit} onPress={openCloseDay} />}
        <Columns>
          {plan ? (
            <Button variant="secondary" label={common.addTrip} onPress={openAddTrip} />
          ) : (
            <Button variant="secondary" label={books.day.addPlan} onPress={openPlan} />
          )}
          <Button variant="secondary" label={common.addExpense} onPress={openAddExpense} />
        </Columns>
      </RecordList>
    </Screen>
  );
}
