import Papa from 'papaparse';
import { MAX_CSV_ROWS } from '@/lib/domain/records/limits';
import { Refusal } from '@/lib/domain/records/refusal';
import { columnsNamedBy } from './csvColumns';
import { readDate } from './csvDates';
import { decodeUtf8, kindOfFile } from './fileText';

const DELIMITERS = [',', ';', '\t'];
const ROWS_SEARCHED_FOR_HEADER = 50;
const SAVE_AS_CSV = 'In your spreadsheet, save it as “CSV UTF-8”.';
const WRONG_KINDS = {
  empty: 'This file is empty.',
  workbook: `This is a workbook, not a CSV file. ${SAVE_AS_CSV}`,
  json: 'This is not a CSV file. If it is a backup, use Restore a backup.',
  other: 'This is not a CSV file: it has no columns.',
};

export interface CsvRow {
  line: number;
  cells: string[];
}

export interface CsvTable {
  /** Blank where the file has no header. */
  headings: string[];
  rows: CsvRow[];
}

const filledCount = (cells: string[]) => cells.filter((cell) => cell.trim()).length;
const namedCount = (cells: string[]) =>
  Object.values(columnsNamedBy(cells)).filter((column) => column !== null).length;
const hasDate = (cells: string[]) =>
  cells.map(readDate).some((date) => date['day-first'] ?? date['month-first']);

/** The header is the best named row above the first that holds a date. -1 if there is none. */
function findHeader(rows: string[][]): number {
  const firstDated = rows.findIndex((cells) => filledCount(cells) > 1 && hasDate(cells));
  const named = rows.findIndex((cells) => {
    const { date, amount } = columnsNamedBy(cells);
    return date !== null && amount !== null;
  });
  return named >= 0
    ? named
    : rows.slice(0, firstDated < 0 ? 1 : firstDated).findLastIndex((cells) => filledCount(cells) > 1);
}

/** Papa's own guess is misled by a title above the header, and by decimal commas. */
function findDelimiter(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const rows = Papa.parse<string[]>(text, { delimiter, preview: ROWS_SEARCHED_FOR_HEADER }).data;
    const header = rows[findHeader(rows)] ?? [];
    const wholeDates = rows.filter(
      (cells) => cells.length > 1 && hasDate(cells.filter((cell) => !/[;\t]/.test(cell))),
    );
    return namedCount(header) * ROWS_SEARCHED_FOR_HEADER + wholeDates.length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))]!;
}

export function readCsv(bytes: Uint8Array): CsvTable {
  const kind = kindOfFile(bytes);
  if (kind !== 'table') throw new Refusal(WRONG_KINDS[kind]);
  const text = decodeUtf8(bytes, SAVE_AS_CSV).replace(/\r+\n|\r/g, '\n');
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text.slice(0, 100_000)),
    newline: '\n',
  });

  const rows: CsvRow[] = [];
  let line = 1;
  data.forEach((cells, index) => {
    // A quote left open swallows the rows after it.
    if (index === errors[0]?.row)
      throw new Refusal(`The quotation marks on line ${line} do not match. ${SAVE_AS_CSV}`);
    if (filledCount(cells) > 0) rows.push({ line, cells });
    line += cells.join().split('\n').length;
  });

  const header = findHeader(rows.slice(0, ROWS_SEARCHED_FOR_HEADER).map(({ cells }) => cells));
  const body = rows.slice(header + 1);
  if (body.length === 0) throw new Refusal('This file has no rows under its header.');
  if (body.length > MAX_CSV_ROWS)
    throw new Refusal(`This file has too many rows: ${body.length}, where the most is ${MAX_CSV_ROWS}.`);
  return {
    headings: rows[header]?.cells.map((cell) => cell.trim()) ?? body[0]!.cells.map(() => ''),
    rows: body,
  };
}
