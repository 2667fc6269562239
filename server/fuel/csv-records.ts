import { pipeline } from 'node:stream/promises';
import { CsvError, type Info, parse } from 'csv-parse';

export interface CsvRecord<Column extends string> {
  cells: Record<Column, string>;
  line: number;
}

/** Calls `onRecord` with the cells of `columns` in each row. Other columns are discarded unread. */
export async function readCsvRecords<Column extends string>(
  text: AsyncIterable<string>,
  columns: readonly Column[],
  onRecord: (record: CsvRecord<Column>) => void,
): Promise<void> {
  const parser = parse({
    columns: (header: string[]) => selectColumns(header, columns),
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
    info: true,
  });
  try {
    await pipeline(
      text,
      parser,
      async (rows: AsyncIterable<{ record: Record<Column, string>; info: Info }>) => {
        for await (const { record, info } of rows) onRecord({ cells: record, line: info.lines });
      },
    );
  } catch (error) {
    throw error instanceof CsvError
      ? new Error('the CSV is malformed or truncated', { cause: error })
      : error;
  }
}

/** csv-parse omits a column whose name is `false`. */
function selectColumns(header: string[], columns: readonly string[]): (string | false)[] {
  const names = header.map((name) => name.trim().toLowerCase());
  const missingColumns = columns.filter((column) => !names.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`the first row lacks the comma-separated columns ${missingColumns.join(', ')}`);
  }
  const repeatedColumn = columns.find((column) => names.indexOf(column) !== names.lastIndexOf(column));
  if (repeatedColumn) throw new Error(`the first row repeats the column ${repeatedColumn}`);
  return names.map((name) => columns.includes(name) && name);
}
