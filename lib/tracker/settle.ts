import { currentMission, ledgerOf } from '@/lib/domain/missions/books';
import { asCelebrated, evaluateMilestones, type MilestoneCause } from '@/lib/domain/missions/milestones';
import { missionStateAt } from '@/lib/domain/pace/pace';
import type { Milestone } from '@/lib/domain/records/records';
import { type TrackerState, withMission } from './state';

/** Brings the current mission's milestones and status in step with its entries and the clock. */
export function settle(state: TrackerState, cause?: MilestoneCause): TrackerState {
  const mission = currentMission(state);
  if (!mission) return state;
  const { now } = state;
  const ledger = ledgerOf(state, mission.id);
  const status = missionStateAt(mission, ledger, now);
  return {
    ...(status === mission.status ? state : withMission(state, { ...mission, status, updatedAt: now })),
    milestones: evaluateMilestones(state.milestones, ledger, now, cause),
  };
}

/** For a change that reaches milestones without any new income. */
export function settleUncelebrated(state: TrackerState): TrackerState {
  const settled = settle(state);
  return { ...settled, milestones: settled.milestones.map(asCelebrated) };
}

/** An archived mission's milestones follow its entries too, and are never celebrated. */
export const settleArchived = (state: TrackerState, missionId: string, milestones: readonly Milestone[]) =>
  evaluateMilestones(milestones, ledgerOf(state, missionId), state.now).map(asCelebrated);
