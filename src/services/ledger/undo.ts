import type { RecordTable } from '../../store/record-table';

/** Reverts the change that returned it. */
export type Undo = () => void;

export function saveWithUndo<Row extends { id: string }>(table: RecordTable<Row>, row: Row): Undo {
  const undo = createUndo(table, row.id);
  table.saveRecord(row);
  return undo;
}

export function deleteWithUndo<Row>(table: RecordTable<Row>, id: string): Undo {
  const undo = createUndo(table, id);
  table.deleteRecord(id);
  return undo;
}

function createUndo<Row>(table: RecordTable<Row>, id: string): Undo {
  const previousRow = table.findRecord(id);
  return () => (previousRow ? table.saveRecord(previousRow) : table.deleteRecord(id));
}
