import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { showSuccessToast } from '../../ui/toast';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { BackupFailureNotice, CorruptBackupNotice } from './backup-notices';
import { BackupProgress } from './backup-progress';
import { describeBackup } from './descriptions';
import { SignOutOthersRow } from './sign-out-others-row';
import { SignOutRow } from './sign-out-row';
import { SubscriptionRows } from './subscription-rows';
import { useAccountEmail, useBackupStatus } from './use-account-data';
import { useLeaveWhenDone } from './use-leave-when-done';
import { useServerAction } from './use-server-action';

export function AccountScreen() {
  const localization = useLocalization();
  const { accountAndBackup, backup, signOut } = localization.messages.account;
  const email = useAccountEmail();
  const status = useBackupStatus();
  const { runAction, isBusy } = useServerAction(useServices().backup.syncBackup, {
    onSuccess: () => showSuccessToast(backup.upToDate),
  });
  useLeaveWhenDone(email === null, signOut.done);

  if (email === null || status === null) return null;
  return (
    <Screen
      title={accountAndBackup}
      subtitle={email}
      footer={<Button label={backup.syncNow} isBusy={isBusy} onPress={runAction} />}
    >
      {status.progress ? <BackupProgress {...status.progress} /> : <BackupFailureNotice {...status} />}
      <CorruptBackupNotice {...status} />
      <View>
        <ListRow icon={CloudUpload} title={backup.title} subtitle={describeBackup(status, localization)} />
        <SubscriptionRows />
        <SignOutOthersRow />
        <SignOutRow />
      </View>
    </Screen>
  );
}
