import { currencyOf, minorPerUnit } from '@/lib/domain/money/currencies';
import type { Instant } from '@/lib/domain/records/records';
import { remembered } from '@/lib/domain/records/remembered';
import { type Day, dayOf, noonOf } from '@/lib/domain/time/calendar';
import { isolated, plainText, toAsciiDigits } from './text';

const DAY_AND_MONTH = { day: 'numeric', month: 'short' } as const;
const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  short: DAY_AND_MONTH,
  full: { ...DAY_AND_MONTH, year: 'numeric' },
  near: { ...DAY_AND_MONTH, weekday: 'short' },
  weekday: { weekday: 'short' },
} as const;

const fractionDigits = (digits: number) => ({ minimumFractionDigits: digits, maximumFractionDigits: digits });
const yearOf = (instant: Instant) => new Date(instant).getFullYear();

/** Writes an amount of one currency. */
export type Money = (minor: number) => string;

/** What the user has set on the device, where that overrides the locale. */
export interface DevicePreferences {
  uses24HourClock?: boolean | null;
  decimalSeparator?: string | null;
  groupSeparator?: string | null;
}

/** How numbers are written in a field. */
interface Marks {
  decimalMark: '.' | ',';
  groupMark: string;
  /** As in India: 10,00,000. */
  groupsInPairs: boolean;
}

const CONCEALED = '••••';

export type Format = ReturnType<typeof createFormat>;

/** Intl formatters are slow to build and keep the zone they were built in: make one Format per zone. */
export function createFormat(
  locale: string,
  { uses24HourClock = null, decimalSeparator, groupSeparator }: DevicePreferences = {},
) {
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

  const marks = remembered<void, Marks>(() => {
    const sample = toAsciiDigits(numbers(2).format(1e6));
    const decimalMark = (decimalSeparator || sample.at(-3)) === ',' ? ',' : '.';
    const groupMark = [groupSeparator, /\D/.exec(sample)?.[0], ',', '.'].find(
      (mark) => mark && mark !== decimalMark && /^[\s.,'’]$/.test(mark),
    )!;
    return { decimalMark, groupMark, groupsInPairs: sample.startsWith('10') };
  });

  function inDeviceMarks(text: string): string {
    if (!decimalSeparator) return text;
    const { decimalMark, groupMark } = marks();
    return text.replace(/(?<=\d)\D(?=(\d\d\D*$)|\d)/g, (_, cents) => (cents ? decimalMark : groupMark));
  }

  // Amounts have at most 15 significant digits, which a double carries exactly to the formatter.
  const amount = (formatter: Intl.NumberFormat, minor: number, currency: string) =>
    isolated(inDeviceMarks(formatter.format(minor / minorPerUnit(currency))));
  const money = (minor: number, currency: string) => amount(moneys(currency), minor, currency);
  const written = (style: keyof typeof DATE_STYLES, instant: Instant) =>
    isolated(dates(style).format(instant));
  const time = (instant: Instant) => written('time', instant);

  function day(shown: Day, now: Instant): string {
    const style = yearOf(noonOf(shown)) === yearOf(now) ? 'near' : 'full';
    return ['Yesterday', 'Today', 'Tomorrow'][shown - dayOf(now) + 1] ?? written(style, noonOf(shown));
  }

  return {
    money,
    marks,
    time,
    day,
    /** The sign that this locale prints for a currency, such as "US$". */
    symbol: remembered((currency: string) =>
      plainText(money(0, currency))
        .replace(/0(.00)?/, '')
        .trim(),
    ),
    /** Grouped, with no symbol, and with decimals only where there are any. */
    figure: (minor: number, currency: string) =>
      amount(numbers(minor % minorPerUnit(currency) ? currencyOf(currency).decimals : 0), minor, currency),
    date: (instant: Instant) => written('full', instant),
    moment: (instant: Instant, now: Instant) => `${day(dayOf(instant), now)}, ${time(instant)}`,
    weekday: (shown: Day) => written('weekday', noonOf(shown)),
    /** Names a year only where it is not this one. */
    span(first: Day, last: Day, now: Instant): string {
      const [from, to] = [noonOf(first), noonOf(last)];
      const oneYear = yearOf(from) === yearOf(to);
      const end = written(oneYear && yearOf(to) === yearOf(now) ? 'short' : 'full', to);
      return first === last ? end : `${written(oneYear ? 'short' : 'full', from)} – ${end}`;
    },
  };
}

const concealing = remembered(
  (format: Format): Format => ({ ...format, money: () => CONCEALED, figure: () => CONCEALED }),
  new WeakMap(),
);

/** The format for anything that an onlooker could read: while the eye is shut, it writes no amounts. */
export const displayFormat = (format: Format, amountsHidden: boolean) =>
  amountsHidden ? concealing(format) : format;
