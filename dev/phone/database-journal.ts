import type { Database, SqlValue } from '../../src/ports/database';

/** The statements of one committed transaction, from BEGIN to COMMIT. */
export type JournalEntry = { sql: string; parameters?: readonly SqlValue[] }[];

/** Wraps `database.execute`, and calls `onCommit` with each transaction that commits. */
export function createJournalingExecutor(
  database: Database,
  onCommit: (entry: JournalEntry) => void,
): Database['execute'] {
  let openEntry: JournalEntry | null = null;

  return <Row>(sql: string, parameters?: readonly SqlValue[]) => {
    const rows = database.execute<Row>(sql, parameters);
    if (sql.startsWith('BEGIN')) openEntry = [];
    openEntry?.push({ sql, parameters });
    if (sql === 'COMMIT' && openEntry) onCommit(openEntry);
    if (sql === 'COMMIT' || sql === 'ROLLBACK') openEntry = null;
    return rows;
  };
}

export function replayJournal(database: Database, journal: readonly JournalEntry[]): void {
  for (const { sql, parameters } of journal.flat()) database.execute(sql, parameters);
}
