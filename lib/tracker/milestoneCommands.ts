import { requireMission } from '@/lib/domain/missions/books';
import { customMilestone, type MilestoneDraft, milestoneProblems } from '@/lib/domain/missions/milestones';
import { Refusal, refuseProblems } from '@/lib/domain/records/refusal';
import type { Engine } from './engine';
import { settleUncelebrated } from './settle';

export const milestoneCommands = ({ commit, newId }: Engine) => ({
  addMilestone: (draft: MilestoneDraft) =>
    commit((state) => {
      const mission = requireMission(state);
      refuseProblems(milestoneProblems(draft, mission.targetMinor, state.milestones));
      const milestones = [...state.milestones, customMilestone(draft, mission, newId())];
      // One that is already met is no news.
      return settleUncelebrated({ ...state, milestones });
    }),

  deleteMilestone: (id: string) =>
    commit((state) => {
      if (!state.milestones.some((milestone) => milestone.id === id && milestone.kind === 'custom')) {
        throw new Refusal('Only your own milestones can be deleted.');
      }
      return { ...state, milestones: state.milestones.filter((milestone) => milestone.id !== id) };
    }),
});
