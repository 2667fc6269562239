import type { Connection } from './connection';

export interface ChangedUnit {
  unit: string;
  changeCount: number;
}

/** The backup units that have changed since they were last uploaded. */
export function createChangedUnits({ execute }: Connection) {
  return {
    markUnitChanged(unit: string): void {
      execute(
        'INSERT INTO changedUnits VALUES (?, 1) ON CONFLICT (unit) DO UPDATE SET changeCount = changeCount + 1',
        [unit],
      );
    },

    findChangedUnit: (unit: string) =>
      execute<ChangedUnit>('SELECT unit, changeCount FROM changedUnits WHERE unit = ?', [unit])[0] ?? null,

    /** The settings first, then the days from the newest. SQLite reads a negative limit as no limit. */
    listChangedUnits: (excludedUnits: string[], limit = -1) =>
      execute<ChangedUnit>(
        `SELECT unit, changeCount FROM changedUnits
         WHERE unit NOT IN (SELECT value FROM json_each(?)) ORDER BY unit DESC LIMIT ?`,
        [JSON.stringify(excludedUnits), limit],
      ),

    /** Keeps a unit that has changed again since it was listed. */
    clearChangedUnit({ unit, changeCount }: ChangedUnit): void {
      execute('DELETE FROM changedUnits WHERE unit = ? AND changeCount = ?', [unit, changeCount]);
    },
  };
}
