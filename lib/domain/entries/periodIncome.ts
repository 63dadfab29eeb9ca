import { allLedgers, type Books, ledgersIn, reachingTo, requireMission } from '@/lib/domain/missions/books';
import { sum } from '@/lib/domain/money/arithmetic';
import type { Instant } from '@/lib/domain/records/records';
import { countBetween, totalBetween } from './ledger';

export type PeriodIncome = ReturnType<typeof incomeSince>;

/** Totals any period that starts at `since` or later, across every mission in the current currency. */
export function incomeSince(books: Books, since: Instant) {
  const counted = reachingTo(ledgersIn(books, requireMission(books).currency), since);
  const leftOut = reachingTo(allLedgers(books), since).filter((ledger) => !counted.includes(ledger));
  return (from: Instant, to: Instant) => ({
    amountMinor: sum(counted.map((ledger) => totalBetween(ledger, from, to))),
    count: sum(counted.map((ledger) => countBetween(ledger, from, to))),
    leavesOutOtherCurrencies: leftOut.some((ledger) => countBetween(ledger, from, to) > 0),
  });
}
