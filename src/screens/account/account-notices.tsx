import { useNavigation } from '@react-navigation/native';
import { isBackupRefusal } from '../../services/backup/sync-context';
import { CautionNotice } from '../../ui/caution-notice';
import { useLocalization } from '../shared/use-localization';
import { useServiceData } from '../shared/use-service-data';
import { BackupFailureNotice, CorruptBackupNotice } from './backup-notices';
import { BackupProgress } from './backup-progress';
import { describeInstant } from './descriptions';
import { useBackupStatus, useEntitlement } from './use-account-data';
import { useRestorePurchase } from './use-restore-purchase';

/** What Today says of the account. An ordinary loss of signal is not worth a notice. */
export function AccountNotices() {
  return (
    <>
      <RevokedSessionNotice />
      <GraceNotice />
      <UrgentBackupNotices />
    </>
  );
}

function RevokedSessionNotice() {
  const { signIn, signOut } = useLocalization().messages.account;
  const navigation = useNavigation();
  const wasRevoked = useServiceData(({ account }) => account.wasSessionRevoked(), []);
  if (!wasRevoked) return null;
  return (
    <CautionNotice
      title={signOut.revoked}
      message={signOut.revokedMessage}
      actions={[{ label: signIn.title, onPress: () => navigation.navigate('SignIn') }]}
    />
  );
}

function GraceNotice() {
  const localization = useLocalization();
  const { account, common } = localization.messages;
  const { isGraceEnding, expiresAt } = useEntitlement();
  const { restorePurchase } = useRestorePurchase();
  if (!isGraceEnding || expiresAt === null) return null;
  return (
    <CautionNotice
      title={account.subscription.unconfirmed}
      message={account.subscription.graceMessage(describeInstant(expiresAt, localization))}
      actions={[{ label: common.retry, onPress: restorePurchase }]}
    />
  );
}

function UrgentBackupNotices() {
  const status = useBackupStatus();
  if (!status) return null;
  const { progress, lastFailure, isRestoreIncomplete } = status;
  if (progress?.direction === 'pull') return <BackupProgress {...progress} />;

  const isFailureUrgent = lastFailure !== null && (isRestoreIncomplete || isBackupRefusal(lastFailure));
  return (
    <>
      {isFailureUrgent && <BackupFailureNotice {...status} />}
      <CorruptBackupNotice {...status} />
    </>
  );
}
