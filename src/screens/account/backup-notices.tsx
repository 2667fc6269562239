import { isLocalDate } from '../../domain/local-date';
import type { BackupStatus } from '../../services/backup/backup';
import { CautionNotice } from '../../ui/caution-notice';
import { useLocalization } from '../shared/use-localization';
import { useServices } from '../shared/use-services';
import { describeFailure } from './descriptions';
import { useServerAction } from './use-server-action';

const MAX_LISTED_UNIT_COUNT = 5;

export function BackupFailureNotice({ lastFailure, isRestoreIncomplete }: BackupStatus) {
  const localization = useLocalization();
  const { backup } = localization.messages.account;
  if (!lastFailure) return null;
  return (
    <CautionNotice
      title={isRestoreIncomplete ? backup.restoreIncomplete : backup.failed}
      message={describeFailure(lastFailure, localization)}
    />
  );
}

export function CorruptBackupNotice({ corruptUnits }: BackupStatus) {
  const { messages, formatDate } = useLocalization();
  const { backup } = messages.account;
  const { runAction } = useServerAction(useServices().backup.replaceCorruptUnits);
  if (corruptUnits.length === 0) return null;

  const unitNames = corruptUnits
    .slice(0, MAX_LISTED_UNIT_COUNT)
    .map((unit) => (isLocalDate(unit) ? formatDate(unit, 'withYear') : messages.common.tabs.settings));
  const unlistedCount = corruptUnits.length - unitNames.length;
  if (unlistedCount > 0) unitNames.push(`+${unlistedCount}`);
  return (
    <CautionNotice
      title={backup.corrupt}
      message={backup.corruptMessage(unitNames.join(', '))}
      actions={[{ label: backup.replaceCorrupt, onPress: runAction }]}
    />
  );
}
