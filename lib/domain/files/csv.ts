import Papa from 'papaparse';
import { toDecimalText } from '@/lib/domain/money/currencies';
import { type Entry, type Mission, missionOf } from '@/lib/domain/records/records';
import { isoDate, wallTime } from '@/lib/domain/time/calendar';
import { CSV_COLUMNS } from './csvColumns';
import { guardFormulas } from './formulaGuard';

const BYTE_ORDER_MARK = '\ufeff';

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
      note && guardFormulas(note),
    ];
  });
  return BYTE_ORDER_MARK + Papa.unparse([[...CSV_COLUMNS], ...rows]);
}
