import { splitLedger } from '@/lib/domain/entries/ledger';
import { currentMission, ledgerOf, requireMission } from '@/lib/domain/missions/books';
import { customMilestone, withAutomaticMilestones } from '@/lib/domain/missions/milestones';
import { type MissionDraft, missionProblems, startOf } from '@/lib/domain/missions/mission';
import { carryOverFrom } from '@/lib/domain/missions/placement';
import { startingPresets } from '@/lib/domain/money/currencies';
import { presetsFrom } from '@/lib/domain/money/presets';
import type { Instant, Mission } from '@/lib/domain/records/records';
import { refuseProblems } from '@/lib/domain/records/refusal';
import { tidy } from '@/lib/domain/text/text';
import type { EntryRepository } from '@/lib/storage/entries';
import { followCurrency } from './currencyChange';
import type { Engine } from './engine';
import { settle, settleUncelebrated } from './settle';
import { type TrackerState, withLedger, withMission } from './state';

function checkedFields(draft: MissionDraft, now: Instant, edited?: Mission) {
  refuseProblems(missionProblems(draft, now, edited));
  const { targetMinor, currency, deadlineAt } = draft;
  return {
    name: tidy(draft.name),
    targetMinor,
    currency,
    startAt: startOf(draft, now, edited),
    deadlineAt,
    updatedAt: now,
  };
}

async function carryOver(state: TrackerState, entries: EntryRepository, old: Mission): Promise<TrackerState> {
  const mission = requireMission(state);
  const since = carryOverFrom(old, mission, state.now);
  const [kept, carried] = splitLedger(ledgerOf(state, old.id), since);
  if (carried.instants.length === 0) return state;
  await entries.move(old.id, mission.id, since, state.now);
  return {
    ...withLedger(withLedger(state, old.id, kept), mission.id, carried),
    lastEntry: await entries.last(),
  };
}

export const missionCommands = ({ commit, newId }: Engine) => ({
  /** Archives the current mission, if there is one. */
  startMission: (draft: MissionDraft) =>
    commit((state, entries) => {
      const { now } = state;
      const mission: Mission = {
        id: newId(),
        ...checkedFields(draft, now),
        status: 'active',
        createdAt: now,
      };
      const old = currentMission(state);
      const sameCurrency = old?.currency === mission.currency;
      const { missions } = old ? withMission(state, { ...old, status: 'archived', updatedAt: now }) : state;
      const repeated = state.milestones
        .filter(({ kind }) => kind === 'custom' && draft.repeats && sameCurrency)
        .map((milestone) => customMilestone(milestone, mission, newId()));
      const started = {
        ...state,
        missions: [...missions, mission],
        milestones: withAutomaticMilestones(repeated, mission, newId),
        presets: sameCurrency ? state.presets : presetsFrom(startingPresets(mission.currency), newId),
      };
      return old && draft.carriesEntries ? carryOver(started, entries, old) : started;
    }),

  /** The draft's target is in the draft's currency. */
  editMission: (draft: MissionDraft) =>
    commit(async (state, entries) => {
      const old = requireMission(state);
      const mission = { ...old, ...checkedFields(draft, state.now, old) };
      const milestones = withAutomaticMilestones(state.milestones, mission, newId);
      const edited = await followCurrency(
        { ...withMission(state, mission), milestones },
        entries,
        old.currency,
        newId,
      );
      const completes = old.status !== 'completed' && requireMission(settle(edited)).status === 'completed';
      return completes ? edited : settleUncelebrated(edited);
    }),
});
