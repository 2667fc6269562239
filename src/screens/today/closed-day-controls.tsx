import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { type DayPlan, hasActuals } from '../../domain/day-plan';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';

export function ClosedDayControls({ plan }: { plan: DayPlan }) {
  const { navigate } = useNavigation();
  const { common, today } = useLocalization().messages;
  const text = today.closedDay;
  const { session } = useServices();
  const runWrite = useWrite();
  const [isConfirming, setIsConfirming] = useState(false);

  function reopenDay(): void {
    setIsConfirming(false);
    runWrite(() => session.reopenDay(plan.date));
  }

  return (
    <>
      <Columns>
        <Button label={text.summary} onPress={() => navigate('Day', { date: plan.date })} />
        <Button
          label={text.reopen}
          variant="secondary"
          onPress={hasActuals(plan) ? () => setIsConfirming(true) : reopenDay}
        />
      </Columns>
      {isConfirming && (
        <ConfirmDialog
          {...text.confirmReopen}
          confirmLabel={text.reopen}
          cancelLabel={common.cancel}
          onConfirm={reopenDay}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
