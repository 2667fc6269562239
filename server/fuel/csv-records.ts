import { pipeline } from 'node:stream/promises';
import { CsvError, type Info, type Options, parse } from 'csv-parse';

export interface CsvRecord<Column extends string> {
  getCell(column: Column): string;
  line: number;
}

const MALFORMED_MESSAGE = 'the CSV is malformed or truncated';

const PARSER_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  skip_records_with_empty_values: true,
  // Lets a row of empty cells have any length. `readRow` checks the length of the others.
  relax_column_count: true,
  trim: true,
};

/** Calls `onRecord` with each row under the header, which must name all of `columns`. */
export async function readCsvRecords<Column extends string>(
  text: AsyncIterable<string>,
  columns: readonly Column[],
  onRecord: (record: CsvRecord<Column>) => void,
): Promise<void> {
  let header: string[] = [];

  /** Returns null, so that the parser buffers no output. */
  function readRow(cells: string[], { lines: line }: Info): null {
    if (header.length === 0) {
      header = parseHeader(cells, columns);
    } else if (cells.length === header.length) {
      onRecord({ getCell: (column) => cells[header.indexOf(column)] ?? '', line });
    } else {
      throw new Error(
        `${MALFORMED_MESSAGE}: line ${line} has ${cells.length} cells, expected ${header.length}`,
      );
    }
    return null;
  }

  try {
    await pipeline(text, parse({ ...PARSER_OPTIONS, on_record: readRow }));
  } catch (error) {
    throw error instanceof CsvError ? new Error(MALFORMED_MESSAGE, { cause: error }) : error;
  }
}

function parseHeader(cells: string[], columns: readonly string[]): string[] {
  const header = cells.map((name) => name.trim().toLowerCase());
  const missingColumns = columns.filter((column) => !header.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(`the first row lacks the comma-separated columns ${missingColumns.join(', ')}`);
  }
  const repeatedColumn = columns.find((column) => header.indexOf(column) !== header.lastIndexOf(column));
  if (repeatedColumn) throw new Error(`the first row repeats the column ${repeatedColumn}`);
  return header;
}
