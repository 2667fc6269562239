import { BACKUP_LIMITS } from '../../../contract/backups';
import { fail, succeed } from '../../../src/domain/result';
import type { Backups } from '../../../src/ports/backups';
import type { LocalContext } from './local-state';

export const LOCAL_PAGE_UNIT_COUNT = 10;

export function createLocalBackups({ clock, handleSessionCall }: LocalContext): Backups {
  return {
    pullPage: (token, afterRevision, country) =>
      handleSessionCall(token, ({ backup }, session) => {
        if (country && backup.country && country !== backup.country) return fail('backupCountryMismatch');
        if (afterRevision > session.sentRevision) return fail('backupRevisionUnknown');

        const changedUnits = backup.units.filter((unit) => unit.revision > afterRevision);
        const pageUnits = changedUnits.slice(0, LOCAL_PAGE_UNIT_COUNT);
        const revision = pageUnits.at(-1)?.revision ?? backup.revision;
        session.sentRevision = Math.max(session.sentRevision, revision);
        return succeed({
          country: backup.country,
          savedAt: backup.savedAt,
          units: pageUnits.map(({ revision: _revision, ...unit }) => unit),
          revision,
          remainingUnitCount: changedUnits.length - pageUnits.length,
        });
      }),

    pushUnits: (token, { country, baseRevision, units }) =>
      handleSessionCall(token, ({ backup }, session) => {
        if (backup.country && country !== backup.country) return fail('backupCountryMismatch');
        if (baseRevision > session.sentRevision) return fail('backupRevisionUnknown');
        if (baseRevision < backup.revision) return fail('backupStale');
        if (
          units.some(({ document }) => new TextEncoder().encode(document).length > BACKUP_LIMITS.maxUnitBytes)
        ) {
          return fail('backupTooLarge');
        }

        const pushedKeys = new Set(units.map((unit) => unit.key));
        backup.units = [
          ...backup.units.filter((unit) => !pushedKeys.has(unit.key)),
          ...units.map((unit, index) => ({ ...unit, revision: baseRevision + index + 1 })),
        ];
        backup.country = country;
        backup.revision += units.length;
        backup.savedAt = clock.getEpochMs();
        session.sentRevision = backup.revision;
        return succeed({ revision: backup.revision, savedAt: backup.savedAt });
      }),
  };
}
