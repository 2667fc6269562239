import type { BackupUnit } from '../../../contract/backups';
import { fail, succeed } from '../../domain/result';
import type { BackupStore } from '../../store/backup-store';
import type { ChangedUnit } from '../../store/changed-units';
import type { BackupResult, SyncContext } from './sync-context';
import { encodeUnit } from './unit-codec';

// Well under the server's limits, so that one request finishes on a weak signal.
const MAX_BATCH_UNIT_COUNT = 25;
const MAX_BATCH_CHARACTER_COUNT = 250_000;

export function listPushableChanges(
  { backupStore, settings, cursor }: Pick<SyncContext, 'backupStore' | 'settings' | 'cursor'>,
  limit?: number,
): ChangedUnit[] {
  const { revision, corruptUnits } = cursor.getPosition();
  // The first upload fixes the account's country, which the driver may change until there are records.
  if (revision === 0 && !settings.isCountryLocked()) return [];
  return backupStore.listChangedUnits(corruptUnits, limit);
}

/** Uploads the changed units. Must follow a complete pull, because an upload replaces the server's unit. */
export async function pushUnits(context: SyncContext): Promise<BackupResult> {
  const { backupStore, reportProgress } = context;
  const changes = listPushableChanges(context);
  let doneUnitCount = 0;
  while (doneUnitCount < changes.length) {
    reportProgress({ direction: 'push', doneUnitCount, totalUnitCount: changes.length });
    const nextChanges = changes.slice(doneUnitCount, doneUnitCount + MAX_BATCH_UNIT_COUNT);
    const units = encodeBatch(backupStore, nextChanges);
    const result = await pushBatch(context, units, nextChanges.slice(0, units.length));
    if (!result.ok) return result;
    doneUnitCount += units.length;
  }
  return succeed(null);
}

/** Encodes the first of `changes`, and as many of the following ones as fit in a batch. */
function encodeBatch(backupStore: BackupStore, changes: ChangedUnit[]): BackupUnit[] {
  const units: BackupUnit[] = [];
  let characterCount = 0;
  for (const { unit: key } of changes) {
    const unit = encodeUnit(key, backupStore.readUnit(key));
    characterCount += unit.document.length;
    if (units.length > 0 && characterCount > MAX_BATCH_CHARACTER_COUNT) break;
    units.push(unit);
  }
  return units;
}

async function pushBatch(
  context: SyncContext,
  units: BackupUnit[],
  changes: ChangedUnit[],
): Promise<BackupResult> {
  const { backups, store, backupStore, settings, account, cursor } = context;
  const push = { country: settings.getCountry(), baseRevision: cursor.getPosition().revision, units };
  const result = await account.callWithToken((token) => backups.pushUnits(token, push));
  if (!result.ok) return result;

  const { revision, savedAt } = result.value;
  if (revision <= push.baseRevision) return fail('malformedReply');
  store.runTransaction(() => {
    for (const change of changes) backupStore.clearChangedUnit(change);
    cursor.updatePosition({ revision, savedAt });
  });
  return succeed(null);
}
