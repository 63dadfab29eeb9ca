import { currentMission, ledgerOf } from '@/lib/domain/books';
import { startingPresets } from '@/lib/domain/currencies';
import { totalUpTo } from '@/lib/domain/ledger';
import {
  asCelebrated,
  evaluateMilestones,
  type MilestoneDraft,
  milestoneProblems,
  withAutomaticMilestones,
} from '@/lib/domain/milestones';
import { type MissionDraft, missionProblems, startOf } from '@/lib/domain/mission';
import type { Instant, Milestone, Mission } from '@/lib/domain/records';
import { Refusal, refuseProblems } from '@/lib/domain/refusal';
import { tidy } from '@/lib/domain/text';
import { followCurrency } from './currencyChange';
import type { Engine } from './engine';
import { presetsFrom } from './preferenceCommands';
import { requireMission, withMission } from './state';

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

export const missionCommands = ({ commit, commitQuietly, newId }: Engine) => ({
  /** Archives the current mission, if there is one. */
  startMission: (draft: MissionDraft) =>
    commit((state) => {
      const { now } = state;
      const mission: Mission = {
        id: newId(),
        ...checkedFields(draft, now),
        status: 'active',
        createdAt: now,
      };
      const old = currentMission(state);
      const { missions } = old ? withMission(state, { ...old, status: 'archived', updatedAt: now }) : state;
      return {
        ...state,
        missions: [...missions, mission],
        milestones: withAutomaticMilestones([], mission, newId),
        presets:
          old?.currency === mission.currency
            ? state.presets
            : presetsFrom(startingPresets(mission.currency), newId),
      };
    }),

  /** The draft's target is in the draft's currency. */
  editMission: (draft: MissionDraft) =>
    commit((state, repository) => {
      const old = requireMission(state);
      const mission = { ...old, ...checkedFields(draft, state.now, old) };
      const milestones = withAutomaticMilestones(state.milestones, mission, newId);
      return followCurrency({ ...withMission(state, mission), milestones }, repository, old.currency);
    }),

  addMilestone: (draft: MilestoneDraft) =>
    commit((state) => {
      const mission = requireMission(state);
      refuseProblems(milestoneProblems(draft, mission.targetMinor));
      const milestone: Milestone = {
        id: newId(),
        missionId: mission.id,
        label: tidy(draft.label),
        kind: 'custom',
        thresholdMinor: draft.thresholdMinor,
        reachedAt: null,
        celebrated: false,
      };
      // One that is already met is no news.
      const earnedMinor = totalUpTo(ledgerOf(state, mission.id), state.now);
      const added = evaluateMilestones([milestone], earnedMinor, state.now).map(asCelebrated);
      return { ...state, milestones: [...state.milestones, ...added] };
    }),

  deleteMilestone: (id: string) =>
    commit(async (state, repository) => {
      if (!state.milestones.some((milestone) => milestone.id === id && milestone.kind === 'custom')) {
        throw new Refusal('Only your own milestones can be deleted.');
      }
      await repository.milestones.remove(id);
      return { ...state, milestones: state.milestones.filter((milestone) => milestone.id !== id) };
    }),

  markCelebrated: (id: string) =>
    commitQuietly((state) => ({
      ...state,
      milestones: state.milestones.map((milestone) =>
        milestone.id === id ? asCelebrated(milestone) : milestone,
      ),
    })),
});
