import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import { IconButton } from '../../ui/icon-button';
import { OverheadSign } from '../../ui/overhead-sign';
import { AccountNotices } from '../account/account-notices';
import { RecordList } from '../shared/record-list';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { DayActions } from './day-actions';
import { DayPromptNotice } from './day-prompt-notice';
import { GoalSign } from './goal-sign';
import { MissingPriceNotice } from './missing-price-notice';
import { OfferNotices } from './offer-notices';
import { Pace } from './pace';
import { SessionNotices } from './session-notices';
import { TodayFooter } from './today-footer';

export function TodayScreen() {
  const navigation = useNavigation();
  const { messages, formatDateTitle } = useLocalization();
  const { common, today } = messages;
  const day = useServiceData(({ days }) => days.getCurrentDay(), []);
  const { date, progress } = day;
  const isOpen = progress !== null && progress.plan.closedAt === null;
  const editPlan = () => navigation.navigate('PlanDay', { date });

  return (
    <Screen
      title={common.tabs.today}
      subtitle={formatDateTitle(date, 'long')}
      headerAction={
        isOpen && <IconButton icon={Pencil} label={today.editPlan} tone="action" onPress={editPlan} />
      }
      footer={<TodayFooter day={day} />}
      hasOwnScroll
    >
      {/* The key returns the list to its top when the day closes or the next one begins. */}
      <RecordList
        key={`${date} ${isOpen}`}
        day={day}
        emptyMessage={isOpen ? today.noRecordsYet : today.noRecords}
      >
        {progress ? (
          <GoalSign progress={progress} net={day.totals.net} />
        ) : (
          <OverheadSign icon={Flag} {...today.noPlan} />
        )}
        {isOpen && <Pace progress={progress} />}
        <SessionNotices />
        {isOpen && <MissingPriceNotice vehicleType={progress.plan.vehicleType} />}
        <OfferNotices />
        <AccountNotices />
        {progress && <DayPromptNotice progress={progress} />}
        <DayActions date={date} isOpen={isOpen} />
      </RecordList>
    </Screen>
  );
}
