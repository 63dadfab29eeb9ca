import { atFaceValue } from '@/lib/domain/money/currencies';
import type { Entry, Instant } from '@/lib/domain/records/records';
import { type Day, endOfDay, startOfDay } from '@/lib/domain/time/calendar';

/** One mission's entries in time order, with running totals, so that any sum takes two binary searches. */
export interface Ledger {
  readonly instants: Float64Array;
  /** `running[n]` is the sum of the first n entries. */
  readonly running: Float64Array;
}

type LedgerEntry = Pick<Entry, 'occurredAt' | 'amountMinor'>;

/** `instants` must be ascending. */
export function createLedger(instants: readonly Instant[], amounts: readonly number[]): Ledger {
  const running = new Float64Array(amounts.length + 1);
  for (let index = 0, total = 0; index < amounts.length; index++) {
    total += amounts[index]!;
    running[index + 1] = total;
  }
  return { instants: new Float64Array(instants), running };
}

export const EMPTY_LEDGER = createLedger([], []);

export function countUpTo({ instants }: Ledger, instant: Instant): number {
  let low = 0;
  let high = instants.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (instants[middle]! <= instant) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const totalUpTo = (ledger: Ledger, instant: Instant) => ledger.running[countUpTo(ledger, instant)]!;

/** Both ends count. */
export const totalBetween = (ledger: Ledger, from: Instant, to: Instant) =>
  to < from ? 0 : totalUpTo(ledger, to) - totalUpTo(ledger, from - 1);

export const countBetween = (ledger: Ledger, from: Instant, to: Instant) =>
  to < from ? 0 : countUpTo(ledger, to) - countUpTo(ledger, from - 1);

/** A day's entries that are due by `now`. */
export const dueOnDay = (ledger: Ledger, day: Day, now: Instant) =>
  totalBetween(ledger, startOfDay(day), Math.min(endOfDay(day), now));

/** Exact when no entry would lose its cents. */
export const ledgerAtFaceValue = (ledger: Ledger, from: string, to: string): Ledger =>
  from === to ? ledger : { ...ledger, running: ledger.running.map((total) => atFaceValue(total, from, to)) };

function inserted(values: Float64Array, index: number, value: number): Float64Array {
  const copy = new Float64Array(values.length + 1);
  copy.set(values);
  copy.copyWithin(index + 1, index);
  copy[index] = value;
  return copy;
}

const removed = (values: Float64Array, index: number) =>
  values
    .slice()
    .copyWithin(index, index + 1)
    .subarray(0, -1);

function raiseFrom(running: Float64Array, first: number, amount: number): Float64Array {
  for (let index = first; index < running.length; index++) running[index]! += amount;
  return running;
}

export function withEntry(ledger: Ledger, { occurredAt, amountMinor }: LedgerEntry): Ledger {
  const index = countUpTo(ledger, occurredAt);
  return {
    instants: inserted(ledger.instants, index, occurredAt),
    running: raiseFrom(inserted(ledger.running, index, ledger.running[index]!), index + 1, amountMinor),
  };
}

export function withoutEntry(ledger: Ledger, { occurredAt, amountMinor }: LedgerEntry): Ledger {
  // Totals are only read between different instants, so the last of several equal ones can stand for any.
  const index = countUpTo(ledger, occurredAt) - 1;
  return {
    instants: removed(ledger.instants, index),
    running: raiseFrom(removed(ledger.running, index), index, -amountMinor),
  };
}

/** When the entry came that takes the total to `minor`. The ledger must hold that much. */
export function instantOfTotal(ledger: Ledger, minor: number): Instant {
  const { instants } = ledger;
  let [low, high] = [0, instants.length - 1];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (totalUpTo(ledger, instants[middle]!) < minor) low = middle + 1;
    else high = middle;
  }
  return instants[low]!;
}

/** The entries before an instant, and those from it on. */
export function splitLedger(ledger: Ledger, at: Instant): [Ledger, Ledger] {
  const { instants, running } = ledger;
  const kept = countUpTo(ledger, at - 1);
  return [
    { instants: instants.subarray(0, kept), running: running.subarray(0, kept + 1) },
    {
      instants: instants.subarray(kept),
      running: running.subarray(kept).map((total) => total - running[kept]!),
    },
  ];
}
