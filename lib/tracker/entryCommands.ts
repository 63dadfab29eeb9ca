import { checkedEntry, type EntryDraft } from '@/lib/domain/entries/entry';
import { withEntry, withoutEntry } from '@/lib/domain/entries/ledger';
import { ledgerOf, refuseOversizedTotal, requireMission } from '@/lib/domain/missions/books';
import { missionForDate } from '@/lib/domain/missions/placement';
import { type Entry, missionOf } from '@/lib/domain/records/records';
import { Refusal, refuseProblems } from '@/lib/domain/records/refusal';
import type { Engine } from './engine';
import { type TrackerState, withLedger } from './state';

/** `currency` is the one that the entry's amount was given in. */
function addedToLedger(state: TrackerState, entry: Entry, currency: string): TrackerState {
  const mission = state.missions.findLast(({ id }) => id === entry.missionId);
  if (mission?.currency !== currency) refuseProblems({ mission: `Choose a mission in ${currency}.` });
  const changed = withLedger(state, entry.missionId, withEntry(ledgerOf(state, entry.missionId), entry));
  refuseOversizedTotal(changed, currency, 'amount');
  return changed;
}

const removedFromLedger = (state: TrackerState, entry: Entry) =>
  withLedger(state, entry.missionId, withoutEntry(ledgerOf(state, entry.missionId), entry));

export const entryCommands = ({ commit }: Engine) => ({
  /** Logging the same id again changes nothing, so a double tap stores one entry. */
  logIncome: (draft: EntryDraft) =>
    commit(async (state, entries) => {
      if (await entries.find(draft.id)) return state;
      const { missions, now } = state;
      const { occurredAt = now, missionId = missionForDate(missions, occurredAt).id } = draft;
      const entry = checkedEntry({ ...draft, missionId, occurredAt, createdAt: now, updatedAt: now });
      const changed = addedToLedger(state, entry, requireMission(state).currency);
      await entries.save([entry]);
      return { ...changed, lastEntry: entry };
    }),

  editEntry: (draft: EntryDraft) =>
    commit(async (state, entries) => {
      const old = await entries.find(draft.id);
      if (!old) throw new Refusal('This entry has been deleted.');
      const { occurredAt = old.occurredAt, missionId = old.missionId } = draft;
      const entry = checkedEntry({
        ...draft,
        missionId,
        occurredAt,
        createdAt: old.createdAt,
        updatedAt: state.now,
      });
      const changed = addedToLedger(
        removedFromLedger(state, old),
        entry,
        missionOf(state.missions, old).currency,
      );
      await entries.save([entry]);
      return { ...changed, lastEntry: await entries.last() };
    }),

  deleteEntry: (id: string) =>
    commit(async (state, entries) => {
      const entry = await entries.find(id);
      if (!entry) return state;
      await entries.remove(id);
      return { ...removedFromLedger(state, entry), lastEntry: await entries.last() };
    }),
});
