import { type BackupPage, type BackupUnit, SETTINGS_UNIT_KEY } from '../../../contract/backups';
import type { CountryCode } from '../../domain/countries';
import { fail, succeed } from '../../domain/result';
import type { BackupStore } from '../../store/backup-store';
import type { BackupFailure, BackupResult, SyncContext } from './sync-context';
import { BACKUP_FORMAT_VERSION, decodeUnit, encodeUnit } from './unit-codec';

/** Merges what changed on the server, one page in each transaction. */
export async function pullUnits(context: SyncContext): Promise<BackupResult> {
  const { backups, settings, session, account, cursor, reportProgress } = context;
  let doneUnitCount = 0;

  while (true) {
    const { revision } = cursor.getPosition();
    const { country } = settings.getPreferences();
    const result = await account.callWithToken((token) => backups.pullPage(token, revision, country));
    if (!result.ok) return result;

    const page = result.value;
    const failure = findPageFailure(context, page);
    if (failure) return fail(failure);
    savePage(context, page);
    session.stopSessionIfDayClosed();
    if (page.remainingUnitCount === 0) return succeed(null);

    doneUnitCount += page.units.length;
    reportProgress({
      direction: 'pull',
      doneUnitCount,
      totalUnitCount: doneUnitCount + page.remainingUnitCount,
    });
  }
}

function findPageFailure({ settings, cursor }: SyncContext, page: BackupPage): BackupFailure | null {
  const { revision } = cursor.getPosition();
  const isConsistent =
    page.units.length > 0
      ? page.country !== null && page.revision > revision
      : page.remainingUnitCount === 0 && page.revision === revision;
  if (!isConsistent) return 'malformedReply';

  // The driver can confirm a country while the request is in flight.
  const { country } = settings.getPreferences();
  if (country && page.country && country !== page.country) return 'backupCountryMismatch';
  return page.units.some((unit) => unit.formatVersion > BACKUP_FORMAT_VERSION) ? 'backupFormatNewer' : null;
}

function savePage(
  context: SyncContext,
  { country, units, revision, savedAt, remainingUnitCount }: BackupPage,
): void {
  const { store, settings, plans, cursor } = context;
  if (country === null || units.length === 0) return;

  store.runTransaction(() => {
    mergeUnits(context, units, country);
    // Days can arrive before the settings, and must never be read in another currency.
    settings.saveCountry(country);
    cursor.updatePosition({ revision, savedAt, isRestoreIncomplete: remainingUnitCount > 0 });
    // Today's plan may have been made before this phone had the backup's settings.
    const hasSettings =
      remainingUnitCount === 0 && !cursor.getPosition().corruptUnits.includes(SETTINGS_UNIT_KEY);
    if (hasSettings) plans.applyFixedCost();
  });
}

function mergeUnits({ backupStore, cursor }: SyncContext, units: BackupUnit[], country: CountryCode): void {
  const corruptUnits = new Set(cursor.getPosition().corruptUnits);
  for (const unit of units) {
    const content = decodeUnit(unit, country);
    if (content) {
      backupStore.mergeUnit(unit.key, content);
      skipIdenticalUpload(backupStore, unit);
      corruptUnits.delete(unit.key);
    } else {
      corruptUnits.add(unit.key);
    }
  }
  cursor.updatePosition({ corruptUnits: [...corruptUnits] });
}

/** A new sign-in marks every unit as changed, although the server has most of them. */
function skipIdenticalUpload(backupStore: BackupStore, { key, document }: BackupUnit): void {
  const change = backupStore.findChangedUnit(key);
  if (change && encodeUnit(key, backupStore.readUnit(key)).document === document) {
    backupStore.clearChangedUnit(change);
  }
}
