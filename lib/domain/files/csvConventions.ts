import { currencyOf } from '@/lib/domain/money/currencies';
import { toAsciiDigits } from '@/lib/domain/text/text';
import type { DateOrder, readDate } from './csvDates';

// Day and month order, and the decimal mark, are each decided once for a whole column.

export type DecimalMark = '.' | ',';

interface Convention<Value> {
  /** What the column's own cells show. Null if they show nothing, or disagree. */
  shown: Value | null;
  /** A cell that reads two ways and that the others do not settle, so the user has to be asked. */
  doubt: string | undefined;
}

function conventionOf<Value>(evidence: (Value | null)[], twoWayCell: string | undefined): Convention<Value> {
  const seen = [...new Set(evidence)].filter((value) => value !== null);
  return seen.length === 1 ? { shown: seen[0]!, doubt: undefined } : { shown: null, doubt: twoWayCell };
}

export function dateOrderOf(cells: readonly string[], read: typeof readDate): Convention<DateOrder> {
  let twoWayCell: string | undefined;
  const evidence = cells.map((cell): DateOrder | null => {
    const { 'day-first': dayFirst, 'month-first': monthFirst } = read(cell);
    if (dayFirst === monthFirst) return null;
    if (!dayFirst || !monthFirst) return dayFirst ? 'day-first' : 'month-first';
    twoWayCell ??= cell;
    return null;
  });
  return conventionOf(evidence, twoWayCell);
}

const numberIn = (cell: string) => /\d([\d.,]*\d)?(?!.*\d)/.exec(toAsciiDigits(cell))?.[0] ?? '';

/** The lone mark of a number such as 1.250, which may group or be the decimal mark. */
export const twoWayMark = (cell: string) => /^[1-9]\d{0,2}([.,])\d{3}$/.exec(numberIn(cell))?.[1];

function decimalMarkShownBy(cell: string): DecimalMark | null {
  const marks = numberIn(cell).replace(/\d/g, '');
  if (!marks || twoWayMark(cell)) return null;
  // A mark that is repeated can only group.
  return /(^|,)\.$|,,$/.test(marks) ? '.' : ',';
}

export function decimalMarkOf(cells: readonly string[], currency: string): Convention<DecimalMark> {
  const distinct = [...new Set(cells)];
  return conventionOf(
    distinct.map(decimalMarkShownBy),
    currencyOf(currency).decimals ? distinct.find(twoWayMark) : undefined,
  );
}
