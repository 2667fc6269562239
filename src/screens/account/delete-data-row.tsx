import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { showErrorToast, showSuccessToast } from '../../ui/toast';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { ConfirmedActionRow } from './confirmed-action-row';
import { useAccountEmail } from './use-account-data';

export function DeleteDataRow() {
  const { account, common } = useLocalization().messages;
  const { title, question, localMessage, accountMessage, confirm, done, failed } = account.deletion;
  const email = useAccountEmail();
  const { mutate, isPending } = useMutation({
    mutationFn: useServices().deletion.deleteAllData,
    onSuccess: () => showSuccessToast(done),
    onError: () => showErrorToast(failed),
  });
  const message = email === null ? localMessage : `${localMessage}\n\n${accountMessage(email)}`;

  return (
    <ConfirmedActionRow
      icon={Trash}
      iconTone="negative"
      title={title}
      isBusy={isPending}
      dialog={{ title: question, message, confirmLabel: confirm, cancelLabel: common.cancel }}
      onConfirm={mutate}
    />
  );
}
