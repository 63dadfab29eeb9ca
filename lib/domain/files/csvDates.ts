import type { Instant } from '@/lib/domain/records/records';
import { plainText } from '@/lib/domain/text/text';
import { atWallTime, DAY } from '@/lib/domain/time/calendar';

export type DateOrder = 'day-first' | 'month-first';

const MONTHS = 'january february march april may june july august september october november december'.split(
  ' ',
);
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/;
const TIME =
  /(?:^|[t\s,]+)(?:at )?(\d\d?)(?:[:.h](\d\d)(?:[:.]\d\d(?:[.,]\d+)?)?|(?=\s*[ap]))\s*(?:([ap])\.?m\.?)?\s*(z|[+-]\d\d:?\d\d)?$/;
const DATE =
  /^(\d+|[a-z]+)(?:st|nd|rd|th)?[-/.,\s]+(\d+|[a-z]+)(?:st|nd|rd|th)?[-/.,\s]+(\d{4}|\d\d?)(?!\d)\.?(.*)$/;

const standardise = (text: string) => plainText(text).trim().toLowerCase();
const monthOf = (part: string) =>
  Number(part) || MONTHS.findIndex((name) => part.length > 2 && name.startsWith(part)) + 1;

/** As YYYY-MM-DD, or null if there is no such date. */
function isoOf(year: string, month: string, day: string): string | null {
  const [monthIndex, date] = [monthOf(month) - 1, Number(day)];
  const utc = new Date(Date.UTC(Number(year.padStart(4, '20')), monthIndex, date));
  return utc.getUTCMonth() === monthIndex && utc.getUTCDate() === date && year.length > 1
    ? utc.toISOString().slice(0, 10)
    : null;
}

/** What a cell's date is in each order, and the text that follows it. */
export function readDate(cell: string): Record<DateOrder, string | null> & { rest: string } {
  const [, first = '', second = '', third = '', rest = ''] =
    DATE.exec(standardise(cell).replace(WEEKDAY, '')) ?? [];
  const either = (date: string | null) => ({ 'day-first': date, 'month-first': date, rest });
  if (/^\d{4}$/.test(first)) return either(isoOf(first, second, third));
  const [dayFirst, monthFirst] = [isoOf(third, second, first), isoOf(third, first, second)];
  // A month's name says nothing about the order of the column's other dates.
  return /\D/.test(first + second)
    ? either(dayFirst ?? monthFirst)
    : { 'day-first': dayFirst, 'month-first': monthFirst, rest };
}

/** To the minute, in the device's zone unless the time names its own. NaN if it cannot be read. */
export function instantOf(date: string, time: string): Instant {
  const [, hours, minutes = '00', half, zone] = TIME.exec(standardise(time)) ?? [];
  const hour = half && Number(hours) <= 12 ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  if (!(hour < 24 && Number(minutes) < 60)) return NaN;
  const wall = `${String(hour).padStart(2, '0')}:${minutes}`;
  if (zone) return Date.parse(`${date}T${wall}${zone.toUpperCase().replace(/:?(\d\d)$/, ':$1')}`);
  return atWallTime(Date.parse(date) / DAY, wall);
}
