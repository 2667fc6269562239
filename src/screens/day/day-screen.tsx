import Pencil from 'lucide-react-native/icons/pencil';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import type { ScreenProps } from '../navigation/routes';
import { joinDetails } from '../shared/join-details';
import { RecordList } from '../shared/record-list';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { CorrectionActions } from './correction-actions';
import { DaySummary } from './day-summary';

export function DayScreen({ navigation, route }: ScreenProps<'Day'>) {
  const { date } = route.params;
  const { messages, formatDateTitle, formatDistance, formatDuration } = useLocalization();
  const { books, common, today } = messages;
  const day = useServiceData(({ days }) => days.getDay(date), [date]);
  const { plan, totals } = day;

  const openPlan = () => navigation.navigate('PlanDay', { date });
  const openCloseDay = () => navigation.navigate('CloseDay', { date });

  return (
    <Screen
      hasOwnScroll
      title={formatDateTitle(date, 'long')}
      subtitle={joinDetails([
        totals.workedMs > 0 && formatDuration(totals.workedMs),
        totals.distanceMetres > 0 && formatDistance(totals.distanceMetres),
      ])}
      headerAction={
        plan && <IconButton icon={Pencil} tone="action" label={today.editPlan} onPress={openPlan} />
      }
      footer={plan?.closedAt === null && <Button label={common.closeDay} onPress={openCloseDay} />}
    >
      <RecordList day={day} emptyMessage={books.day.noRecords}>
        <DaySummary day={day} />
        <CorrectionActions day={day} />
      </RecordList>
    </Screen>
  );
}
