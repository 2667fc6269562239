import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import type { Trip } from '../../domain/trip';
import { ConfirmDialog } from '../../ui/confirm-dialog';
import { SwitchRow } from '../../ui/switch-row';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { useWrite } from '../shared/use-write';

/** Asks first if the change would clear a typed final fare or cancellation fee. */
export function CancellationSwitch({ trip: { id, cancelledAt, finalFare } }: { trip: Trip }) {
  const { messages, formatMoney } = useLocalization();
  const labels = messages.books.trip;
  const { trips } = useServices();
  const runWrite = useWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  const isCancelled = cancelledAt !== null;

  function saveCancelled(value: boolean): void {
    setIsConfirming(false);
    runWrite(() => trips.setTripCancelled(id, value), value ? labels.cancelled : labels.saved);
  }

  return (
    <>
      <SwitchRow
        icon={Ban}
        title={labels.isCancelled}
        value={isCancelled}
        onChange={finalFare === null ? saveCancelled : () => setIsConfirming(true)}
      />
      {isConfirming && finalFare !== null && (
        <ConfirmDialog
          title={isCancelled ? labels.clearAmount.drivenQuestion : labels.clearAmount.cancelledQuestion}
          message={labels.clearAmount.message(formatMoney(finalFare))}
          confirmLabel={labels.clearAmount.confirm}
          cancelLabel={labels.clearAmount.keep}
          onConfirm={() => saveCancelled(!isCancelled)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
