import { type Day, dayOf, noonOf } from './calendar';
import { currencyOf, minorPerUnit, toDecimalText } from './currencies';
import type { Instant } from './records';
import { DIRECTION_MARKS, toAsciiDigits } from './text';

const DAY_AND_MONTH = { day: 'numeric', month: 'short' } as const;
const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  short: DAY_AND_MONTH,
  full: { ...DAY_AND_MONTH, year: 'numeric' },
  near: { ...DAY_AND_MONTH, weekday: 'short' },
  weekday: { weekday: 'short' },
} as const;

function remembered<Key, Value>(build: (key: Key) => Value): (key: Key) => Value {
  const built = new Map<Key, Value>();
  return (key) => {
    const value = built.get(key) ?? build(key);
    built.set(key, value);
    return value;
  };
}

const fractionDigits = (digits: number) => ({ minimumFractionDigits: digits, maximumFractionDigits: digits });
const yearOf = (instant: Instant) => new Date(instant).getFullYear();

export type Format = ReturnType<typeof createFormat>;

/** Intl formatters are slow to build and keep the zone they were built in: make one Format per zone. */
export function createFormat(locale: string, uses24HourClock: boolean | null = null) {
  const hourCycle = uses24HourClock === null ? undefined : uses24HourClock ? 'h23' : 'h12';
  const dates = remembered(
    (style: keyof typeof DATE_STYLES) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], ...(hourCycle && { hourCycle }) }),
  );
  const numbers = remembered((digits: number) => new Intl.NumberFormat(locale, fractionDigits(digits)));
  const moneys = remembered(
    (currency: string) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        ...fractionDigits(currencyOf(currency).decimals),
      }),
  );

  // Amounts have at most 15 significant digits, which a double carries exactly to the formatter.
  const money = (minor: number, currency: string) => moneys(currency).format(minor / minorPerUnit(currency));
  const decimalMark = remembered<void, string>(() => (numbers(2).format(0).includes(',') ? ',' : '.'));
  const time = (instant: Instant) => dates('time').format(instant);

  function day(shown: Day, now: Instant): string {
    const style = yearOf(noonOf(shown)) === yearOf(now) ? 'near' : 'full';
    return ['Yesterday', 'Today', 'Tomorrow'][shown - dayOf(now) + 1] ?? dates(style).format(noonOf(shown));
  }

  return {
    money,
    decimalMark,
    time,
    day,
    /** The sign that this locale prints for a currency, such as "US$". */
    symbol: remembered((currency: string) =>
      toAsciiDigits(money(0, currency))
        .replace(/0(.00)?/, '')
        .replace(DIRECTION_MARKS, '')
        .trim(),
    ),
    /** Grouped, with no symbol, and with decimals only where there are any. */
    figure(minor: number, currency: string): string {
      const unit = minorPerUnit(currency);
      return numbers(minor % unit ? currencyOf(currency).decimals : 0).format(minor / unit);
    },
    /** Ungrouped, since deleting a digit from "50,000" would leave fifty. */
    editable: (minor: number, currency: string) =>
      toDecimalText(minor, currency).replace(/\.00$/, '').replace('.', decimalMark()),
    date: (instant: Instant) => dates('full').format(instant),
    moment: (instant: Instant, now: Instant) => `${day(dayOf(instant), now)}, ${time(instant)}`,
    weekday: (shown: Day) => dates('weekday').format(noonOf(shown)),
    span: (first: Day, last: Day) =>
      [first, last].map((end) => dates('short').format(noonOf(end))).join(' – '),
  };
}
