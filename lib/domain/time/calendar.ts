import dayjs from 'dayjs';
import { FIRST_YEAR, LAST_YEAR } from '@/lib/domain/records/limits';
import type { Instant } from '@/lib/domain/records/records';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A date in the device's zone, counted from 1 January 1970. The next date is always `day + 1`. */
export type Day = number;

export function dayOf(instant: Instant): Day {
  const date = new Date(instant);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY;
}

export const startOfDay = (day: Day): Instant => new Date(1970, 0, 1 + day).getTime();

export const endOfDay = (day: Day): Instant => startOfDay(day + 1) - 1;

/** A time that a clock change skips moves forward by the gap; a repeated one is its first occurrence. */
export function atWallTime(day: Day, time: string): Instant {
  return new Date(1970, 0, 1 + day, Number(time.slice(0, 2)), Number(time.slice(3))).getTime();
}

export const noonOf = (day: Day): Instant => atWallTime(day, '12:00');

/** 0 is Sunday. Day 0 was a Thursday. */
export const weekdayOf = (day: Day) => (day + 4) % 7;

export const floorToMinute = (instant: Instant): Instant => Math.floor(instant / MINUTE) * MINUTE;

/** The same time of day on the date before. */
export const dayEarlier = (instant: Instant): Instant => +dayjs(floorToMinute(instant)).subtract(1, 'day');

export const startOfDate = (instant: Instant): Instant => +dayjs(instant).startOf('day');

// An export calls this for every entry, and dayjs's format would double its time.
const localIso = (instant: Instant) =>
  new Date(instant - new Date(instant).getTimezoneOffset() * MINUTE).toISOString();

export const isoDate = (instant: Instant) => localIso(instant).slice(0, 10);

export const wallTime = (instant: Instant) => localIso(instant).slice(11, 16);

export type Period = 'week' | 'month' | 'quarter' | 'year';

export function periodAround(now: Instant, period: Period, firstWeekday: number): { first: Day; last: Day } {
  if (period !== 'week') {
    const months = { month: 1, quarter: 3, year: 12 }[period];
    const start = dayjs(now)
      .startOf('month')
      .subtract(dayjs(now).month() % months, 'month');
    return { first: dayOf(+start), last: dayOf(+start.add(months, 'month')) - 1 };
  }
  const today = dayOf(now);
  const first = today - ((weekdayOf(today) - firstWeekday + 7) % 7);
  return { first, last: first + 6 };
}

// A day either side covers the first and last dates in every zone.
const [EARLIEST, LATEST] = [Date.UTC(FIRST_YEAR, 0) - DAY, Date.UTC(LAST_YEAR + 1, 0) + DAY];

/** A half-typed date arrives as NaN, and a two-digit year as the first century. */
export const isUsableInstant = (instant: Instant) => instant >= EARLIEST && instant < LATEST;

export const WEEKDAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const weekdaysFrom = (first: number) => WEEKDAY_NAMES.map((_, offset) => (first + offset) % 7);
