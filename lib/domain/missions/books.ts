import { countUpTo, EMPTY_LEDGER, type Ledger, totalUpTo } from '@/lib/domain/entries/ledger';
import { sum } from '@/lib/domain/money/arithmetic';
import { totalProblem } from '@/lib/domain/records/checks';
import { type Instant, isCurrent, type Mission } from '@/lib/domain/records/records';
import { Refusal, refuseProblems } from '@/lib/domain/records/refusal';
import type { Settings } from '@/lib/domain/records/settings';

/** All that the figures, reminders and widget are worked out from. */
export interface Books {
  /** Oldest first. */
  missions: readonly Mission[];
  ledgers: ReadonlyMap<string, Ledger>;
  settings: Settings;
}

export const currentMission = ({ missions }: Pick<Books, 'missions'>) => missions.findLast(isCurrent);

export function requireMission(books: Pick<Books, 'missions'>): Mission {
  const mission = currentMission(books);
  if (!mission) throw new Refusal('Start a mission first.');
  return mission;
}

export const ledgerOf = ({ ledgers }: Books, missionId: string) => ledgers.get(missionId) ?? EMPTY_LEDGER;

export const allLedgers = ({ ledgers }: Pick<Books, 'ledgers'>) => [...ledgers.values()];

export const ledgersIn = (books: Books, currency: string) =>
  books.missions.filter((mission) => mission.currency === currency).map(({ id }) => ledgerOf(books, id));

/** Leaves out the ledgers that end before `since`, which in a long history are nearly all of them. */
export const reachingTo = (ledgers: readonly Ledger[], since: Instant) =>
  ledgers.filter(({ instants }) => instants[instants.length - 1]! >= since);

/** Infinity when there is none. */
export const firstEntryIn = (ledgers: readonly Ledger[]): Instant =>
  ledgers.reduce((first, { instants }) => Math.min(first, instants[0] ?? first), Infinity);

export const entryCount = (books: Books, dueBy = Infinity) =>
  sum(allLedgers(books).map((ledger) => countUpTo(ledger, dueBy)));

export function refuseOversizedTotal(books: Books, currency: string, field: string): void {
  const totalMinor = sum(ledgersIn(books, currency).map((ledger) => totalUpTo(ledger, Infinity)));
  refuseProblems({ [field]: totalProblem(totalMinor, currency) });
}
