import Smartphone from 'lucide-react-native/icons/smartphone';
import { showSuccessToast } from '../../ui/toast';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { ConfirmedActionRow } from './confirmed-action-row';
import { useServerAction } from './use-server-action';

export function SignOutOthersRow() {
  const { account, common } = useLocalization().messages;
  const { title, question, message, confirm, done } = account.signOutOthers;
  const { runAction, isBusy } = useServerAction(useServices().account.signOutOtherPhones, {
    onSuccess: () => showSuccessToast(done),
  });

  return (
    <ConfirmedActionRow
      icon={Smartphone}
      title={title}
      isBusy={isBusy}
      dialog={{ title: question, message, confirmLabel: confirm, cancelLabel: common.cancel }}
      onConfirm={runAction}
    />
  );
}
