import { useNavigation } from '@react-navigation/native';
import { startTransition, useState } from 'react';
import type { Day } from '../../domain/day';
import type { LocalDate } from '../../domain/local-date';
import { Button } from '../../ui/button';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { ClosedDayControls } from './closed-day-controls';
import { SessionControls } from './session-controls';

export function TodayFooter({ day: { date, plan } }: { day: Day }) {
  const { navigate } = useNavigation();
  const { messages, formatDate } = useLocalization();
  const { common, today, session: text } = messages;
  const { days } = useServices();
  // Held here, because stopping after midnight moves Today on to a date without a plan.
  const [stoppedDate, setStoppedDate] = useState<LocalDate | null>(null);

  function openCloseDay(dateToClose: LocalDate): void {
    setStoppedDate(null);
    navigate('CloseDay', { date: dateToClose });
  }

  return (
    <>
      {!plan && (
        <Button
          label={today.plan.title}
          onPress={() => navigate('PlanDay', { date: days.getCurrentDate() })}
        />
      )}
      {plan && plan.closedAt === null && (
        <SessionControls onStopped={() => startTransition(() => setStoppedDate(date))} />
      )}
      {plan && plan.closedAt !== null && <ClosedDayControls plan={plan} />}
      {stoppedDate && (
        <ConfirmDialog
          title={text.stopped.title}
          message={text.stopped.message(formatDate(stoppedDate, 'long'))}
          confirmLabel={common.closeDay}
          cancelLabel={text.stopped.notNow}
          onConfirm={() => openCloseDay(stoppedDate)}
          onCancel={() => setStoppedDate(null)}
        />
      )}
    </>
  );
}
