import { sourceNamedBy } from '@/lib/domain/entries/search';
import { namesCurrency, parseAmount } from '@/lib/domain/money/amount';
import { CURRENCY_CODES } from '@/lib/domain/money/currencies';
import { dateProblem, noteProblem } from '@/lib/domain/records/checks';
import type { Entry, Instant } from '@/lib/domain/records/records';
import { remembered } from '@/lib/domain/records/remembered';
import type { Format } from '@/lib/domain/text/format';
import { quoted, tidy } from '@/lib/domain/text/text';
import { dayOf } from '@/lib/domain/time/calendar';
import { type Columns, columnsNamedBy } from './csvColumns';
import { dateOrderOf, type DecimalMark, decimalMarkOf, twoWayMark } from './csvConventions';
import { type DateOrder, instantOf, readDate } from './csvDates';
import type { CsvRow, CsvTable } from './csvTable';
import { removeGuards } from './formulaGuard';

const NOT_INCOME = /^(expenses?|debit|dr|withdrawal|transfer([- ](in|out))?)$/i;

/** What the user can decide on the preview. Whatever is left out is read from the file. */
export interface ImportChoices extends Partial<Pick<Columns, 'date' | 'amount' | 'note'>> {
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  movesStartBack?: boolean;
}

export interface LeftOutRow {
  line: number;
  reason: string;
}

export interface IncomeRow extends Pick<Entry, 'amountMinor' | 'source' | 'note' | 'occurredAt'> {
  line: number;
  hasTime: boolean;
}

/** Reads each row as income, or says why it is none. While a column is missing or in doubt, none is read. */
export function readRows(
  table: CsvTable,
  choices: ImportChoices,
  currency: string,
  format: Format,
  now: Instant,
) {
  const columns: Columns = { ...columnsNamedBy(table.headings), ...choices };
  const cell = ({ cells }: CsvRow, field: keyof Columns) => cells[columns[field] ?? -1]?.trim() ?? '';
  const dateIn = remembered(readDate);
  const order = dateOrderOf(
    table.rows.map((row) => cell(row, 'date')),
    dateIn,
  );
  const mark = decimalMarkOf(
    table.rows.map((row) => cell(row, 'amount')),
    currency,
  );
  const dateOrder = order.doubt ? choices.dateOrder : order.shown;
  const decimalMark = mark.doubt ? choices.decimalMark : mark.shown;
  const marks = { ...format.marks(), ...(decimalMark && { decimalMark }) };

  const amountIn = remembered((text: string): number | string => {
    const { minor, cause } = parseAmount(text, currency, { ...format, marks: () => marks });
    if (cause === 'empty') return 'It has no amount.';
    if (cause === 'not-positive' || /^\(.*\d.*\)$/.test(text)) return 'The amount is zero or less.';
    return minor && twoWayMark(text) !== decimalMark
      ? minor
      : `${quoted(text)} is not an amount in ${currency}.`;
  });
  const isOwnCurrency = remembered((name: string) => namesCurrency(name, currency, format));
  const sourceIn = remembered((name: string) => sourceNamedBy(name) ?? 'Other');
  const headedCurrency = CURRENCY_CODES.find((code) =>
    table.headings[columns.amount ?? -1]?.split(/[^A-Z]/).includes(code),
  );

  function instantIn(row: CsvRow) {
    const written = dateIn(cell(row, 'date'));
    const date = dateOrder ? written[dateOrder] : (written['day-first'] ?? written['month-first']);
    const time = cell(row, 'time') || written.rest;
    if (!date || time) return { occurredAt: date ? instantOf(date, time) : NaN, hasTime: true };
    const noon = instantOf(date, '12:00');
    return { occurredAt: noon > now && dayOf(noon) === dayOf(now) ? now : noon, hasTime: false };
  }

  function read(row: CsvRow): IncomeRow | LeftOutRow {
    const { line, cells } = row;
    const marker = cells.find((text, index) => index !== columns.note && NOT_INCOME.test(text.trim()));
    if (marker) return { line, reason: `It is marked ${quoted(marker)}.` };
    const named = cell(row, 'currency') || headedCurrency;
    if (named && !isOwnCurrency(named))
      return { line, reason: `It is in another currency, ${quoted(named)}.` };

    const { occurredAt, hasTime } = instantIn(row);
    if (dateProblem(occurredAt)) {
      const written = `${cell(row, 'date')} ${cell(row, 'time')}`.trim();
      return {
        line,
        reason: written ? `${quoted(written)} is not a date that can be read.` : 'It has no date.',
      };
    }
    const amountMinor = amountIn(cell(row, 'amount'));
    if (typeof amountMinor === 'string') return { line, reason: amountMinor };
    const note = tidy(removeGuards(cell(row, 'note'))) || null;
    const reason = noteProblem(note);
    return reason
      ? { line, reason }
      : { line, occurredAt, hasTime, amountMinor, note, source: sourceIn(cell(row, 'source')) };
  }

  const isSettled =
    columns.date !== null && columns.amount !== null && dateOrder !== undefined && decimalMark !== undefined;
  return {
    columns,
    doubtfulDate: order.doubt,
    doubtfulAmount: mark.doubt,
    isSettled,
    rows: isSettled ? table.rows.map(read) : [],
  };
}
