import { fold } from '@/lib/domain/text/fold';

export const CSV_COLUMNS = ['date', 'time', 'amount', 'currency', 'source', 'note'] as const;

/** Where each field lies in a row, or null if the file has no such column. */
export type Columns = Record<(typeof CSV_COLUMNS)[number], number | null>;

/** The exact name comes first, then one such as "Notes", "Date paid" or "Amount (UGX)". */
export function columnsNamedBy(headings: readonly string[]): Columns {
  const names = headings.map((heading) => fold(heading).trim());
  const found = CSV_COLUMNS.map((field) => {
    const like = new RegExp(field === 'time' ? '^time$' : `^${field}s?(?![a-z])`);
    const index = names.includes(field) ? names.indexOf(field) : names.findIndex((name) => like.test(name));
    return [field, index < 0 ? null : index];
  });
  return Object.fromEntries(found);
}
