import LogOut from 'lucide-react-native/icons/log-out';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { ConfirmedActionRow } from './confirmed-action-row';
import { useServerAction } from './use-server-action';

export function SignOutRow() {
  const { account, common } = useLocalization().messages;
  const { title, question, message } = account.signOut;
  const { runAction, isBusy } = useServerAction(useServices().account.signOut);

  return (
    <ConfirmedActionRow
      icon={LogOut}
      title={title}
      isBusy={isBusy}
      dialog={{ title: question, message, confirmLabel: title, cancelLabel: common.cancel }}
      onConfirm={runAction}
    />
  );
}
