import Papa from 'papaparse';

export type CsvRow = Record<string, string>;

export function parseCsv(content: string, delimiter = ','): CsvRow[] {
  const { data, errors } = Papa.parse<CsvRow>(content, { delimiter, header: true, skipEmptyLines: true });
  if (errors.length > 0) throw new Error(`Malformed CSV: ${JSON.stringify(errors)}`);
  return data;
}

/** Adds a column as a spreadsheet would, to three decimals. */
export function sumColumn(rows: CsvRow[], heading: string): number {
  const thousandths = rows.map((row) => Math.round(Number(row[heading]?.replace(',', '.')) * 1000));
  return thousandths.reduce((total, value) => total + value, 0) / 1000;
}
