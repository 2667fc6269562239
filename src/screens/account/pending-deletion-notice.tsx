import { CautionNotice } from '../../ui/caution-notice';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { useServices } from '../shared/use-services';
import { useServerAction } from './use-server-action';

export function PendingDeletionNotice() {
  const { messages } = useLocalization();
  const { deletion } = messages.account;
  const isPending = useServiceData(({ account }) => account.isDeletionPending(), []);
  const { runAction } = useServerAction(useServices().account.sendPendingDeletion);
  if (!isPending) return null;
  return (
    <CautionNotice
      title={deletion.pending}
      message={deletion.pendingMessage}
      actions={[{ label: messages.common.retry, onPress: runAction }]}
    />
  );
}
