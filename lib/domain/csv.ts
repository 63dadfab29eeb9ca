import Papa from 'papaparse';
import { isoDate, wallTime } from './calendar';
import { toDecimalText } from './currencies';
import { type Entry, type Mission, missionOf } from './records';

const BYTE_ORDER_MARK = '\ufeff';
const COLUMNS = ['date', 'time', 'amount', 'currency', 'source', 'note'];
// Papa's own pattern misses a formula that is followed by a second line.
const FORMULA_START = /^[=+\-@\t\r]/;

export function writeCsv(entries: readonly Entry[], missions: readonly Mission[]): string {
  const oldestFirst = [...entries].sort((a, b) => a.occurredAt - b.occurredAt);
  const rows = oldestFirst.map((entry) => {
    const { occurredAt, amountMinor, source, note } = entry;
    const { currency } = missionOf(missions, entry);
    return [
      isoDate(occurredAt),
      wallTime(occurredAt),
      toDecimalText(amountMinor, currency),
      currency,
      source,
      note,
    ];
  });
  return BYTE_ORDER_MARK + Papa.unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA_START });
}
