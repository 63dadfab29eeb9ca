import { sum } from './arithmetic';
import { EMPTY_LEDGER, type Ledger, totalUpTo } from './ledger';
import { MAX_CURRENCY_TOTAL_MINOR } from './limits';
import { isCurrent, type Mission } from './records';
import { Refusal } from './refusal';

/** Every mission with its ledger: all that the figures, reminders and widget are worked out from. */
export interface Books {
  missions: readonly Mission[];
  ledgers: ReadonlyMap<string, Ledger>;
}

export const currentMission = ({ missions }: Pick<Books, 'missions'>) => missions.find(isCurrent);

export const ledgerOf = ({ ledgers }: Books, missionId: string) => ledgers.get(missionId) ?? EMPTY_LEDGER;

export const allLedgers = ({ ledgers }: Pick<Books, 'ledgers'>) => [...ledgers.values()];

export const entryCount = (books: Books) => sum(allLedgers(books).map(({ instants }) => instants.length));

export function refuseOversizedTotal(books: Books, currency: string, field: string): void {
  const missions = books.missions.filter((mission) => mission.currency === currency);
  if (sum(missions.map(({ id }) => totalUpTo(ledgerOf(books, id), Infinity))) > MAX_CURRENCY_TOTAL_MINOR) {
    throw new Refusal(`That would make your total in ${currency} too large to count exactly.`, field);
  }
}
