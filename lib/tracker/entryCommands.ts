import { ledgerOf, refuseOversizedTotal } from '@/lib/domain/books';
import { type EntryDraft, entryProblems } from '@/lib/domain/entry';
import { type Ledger, totalUpTo, withoutPayment, withPayment } from '@/lib/domain/ledger';
import { asCelebrated, evaluateMilestones } from '@/lib/domain/milestones';
import { type Entry, isCurrent, missionOf } from '@/lib/domain/records';
import { Refusal, refuseProblems } from '@/lib/domain/refusal';
import { tidy } from '@/lib/domain/text';
import type { Repository } from '@/lib/storage/repository';
import type { Engine } from './engine';
import { requireMission, type TrackerState, withLedger } from './state';

function checkedFields(draft: EntryDraft) {
  refuseProblems(entryProblems(draft));
  return {
    id: draft.id,
    amountMinor: draft.amountMinor,
    source: draft.source,
    note: tidy(draft.note) || null,
  };
}

async function patchLedger(
  state: TrackerState,
  repository: Repository,
  entry: Entry,
  patch: (ledger: Ledger) => Ledger,
): Promise<TrackerState> {
  const mission = missionOf(state.missions, entry);
  const ledger = patch(ledgerOf(state, mission.id));
  const patched = withLedger(state, mission.id, ledger);
  refuseOversizedTotal(patched, mission.currency, 'amount');

  // An archived mission's milestones are not in the state, and are never celebrated.
  if (!isCurrent(mission)) {
    const milestones = await repository.milestones.ofMission(mission.id);
    await repository.milestones.save(
      evaluateMilestones(milestones, totalUpTo(ledger, state.now), state.now).map(asCelebrated),
    );
  }
  return patched;
}

export const entryCommands = ({ commit }: Engine) => ({
  /** Logging the same id again changes nothing, so a double tap stores one entry. */
  logIncome: (draft: EntryDraft) =>
    commit(async (state, repository) => {
      if (await repository.entries.find(draft.id)) return state;
      const entry: Entry = {
        ...checkedFields(draft),
        missionId: requireMission(state).id,
        occurredAt: draft.occurredAt ?? state.now,
        createdAt: state.now,
        updatedAt: state.now,
      };
      await repository.entries.save([entry]);
      return patchLedger({ ...state, lastSource: entry.source }, repository, entry, (ledger) =>
        withPayment(ledger, entry),
      );
    }),

  editEntry: (draft: EntryDraft) =>
    commit(async (state, repository) => {
      const old = await repository.entries.find(draft.id);
      if (!old) throw new Refusal('This entry has been deleted.');
      const entry = {
        ...old,
        ...checkedFields(draft),
        occurredAt: draft.occurredAt ?? old.occurredAt,
        updatedAt: state.now,
      };
      await repository.entries.save([entry]);
      return patchLedger(state, repository, entry, (ledger) =>
        withPayment(withoutPayment(ledger, old), entry),
      );
    }),

  deleteEntry: (id: string) =>
    commit(async (state, repository) => {
      const entry = await repository.entries.find(id);
      if (!entry) return state;
      await repository.entries.remove(id);
      return patchLedger(state, repository, entry, (ledger) => withoutPayment(ledger, entry));
    }),
});
