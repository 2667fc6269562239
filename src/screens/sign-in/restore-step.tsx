import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { BackupStatus } from '../../services/backup/backup';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ErrorState } from '../../ui/error-state';
import { LoadingState } from '../../ui/loading-state';
import { BackupProgress } from '../account/backup-progress';
import { describeFailure } from '../account/descriptions';
import { useBackupStatus } from '../account/use-account-data';
import { useServerAction } from '../account/use-server-action';
import { Screen } from '../shared/screen';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';

interface RestoreStepProps {
  email: string;
  onChangeEmail(): void;
}

/** For a phone that is not set up. Today replaces it as soon as the backup's settings arrive. */
export function RestoreStep({ email, onChangeEmail }: RestoreStepProps) {
  const { backup, signIn } = useLocalization().messages.account;
  const status = useBackupStatus();
  const signOut = useServerAction(useServices().account.signOut, { onSuccess: onChangeEmail });
  return (
    <Screen
      title={backup.title}
      subtitle={email}
      footer={<Button label={signIn.changeEmail} variant="plain" onPress={signOut.runAction} />}
    >
      {status && <RestoreState {...status} />}
    </Screen>
  );
}

function RestoreState({ progress, isSyncing, lastFailure, corruptUnits }: BackupStatus) {
  const localization = useLocalization();
  const { account, common } = localization.messages;
  const { syncBackup } = useServices().backup;
  const continueAction = { label: common.continue, onPress: useNavigation().goBack };

  if (progress) return <BackupProgress {...progress} />;
  if (isSyncing) return <LoadingState label={account.signIn.lookingForBackup} />;
  if (lastFailure) {
    return (
      <ErrorState
        title={account.backup.restoreFailed}
        message={describeFailure(lastFailure, localization)}
        action={{ label: common.retry, onPress: syncBackup }}
      />
    );
  }
  if (corruptUnits.length > 0) {
    return (
      <ErrorState
        title={account.backup.corrupt}
        message={account.backup.corruptSettings}
        action={continueAction}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      title={account.signIn.noBackup}
      message={account.signIn.noBackupMessage}
      action={continueAction}
    />
  );
}
