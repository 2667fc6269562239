import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { LocalDate } from '../../domain/local-date';
import { Button } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { ScreenBody } from '../../ui/screen-body';
import type { ScreenProps } from '../navigation/routes';
import { RecordList } from '../shared/record-list';
import { RouteFrame } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { CorrectionActions } from './correction-actions';
import { DaySummary } from './day-summary';

export function DayScreen({ route }: ScreenProps<'Day'>) {
  const { date } = route.params;
  const { formatDateTitle } = useLocalization();
  return (
    <RouteFrame title={formatDateTitle(date, 'long')} headerAction={<EditPlanButton date={date} />}>
      <DayDetails date={date} />
    </RouteFrame>
  );
}

function EditPlanButton({ date }: { date: LocalDate }) {
  const { navigate } = useNavigation();
  const { today } = useLocalization().messages;
  const hasPlan = useServiceData(({ plans }) => plans.findPlan(date) !== null, [date]);
  const openPlan = () => navigate('PlanDay', { date });
  return hasPlan && <IconButton icon={Pencil} tone="action" label={today.editPlan} onPress={openPlan} />;
}

function DayDetails({ date }: { date: LocalDate }) {
  const { navigate } = useNavigation();
  const { books, common } = useLocalization().messages;
  const day = useServiceData(({ days }) => days.getDay(date), [date]);
  const openCloseDay = () => navigate('CloseDay', { date });

  return (
    <ScreenBody
      hasOwnScroll
      footer={day.plan?.closedAt === null && <Button label={common.closeDay} onPress={openCloseDay} />}
    >
      <RecordList day={day} emptyMessage={books.day.noRecords}>
        <DaySummary day={day} />
        <CorrectionActions day={day} />
      </RecordList>
    </ScreenBody>
  );
}
