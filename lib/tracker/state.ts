import type { Ledger } from '@/lib/domain/entries/ledger';
import type { Books } from '@/lib/domain/missions/books';
import { progressAt } from '@/lib/domain/pace/progress';
import type { Entry, Instant, Milestone, Mission, Preset } from '@/lib/domain/records/records';
import { remembered } from '@/lib/domain/records/remembered';

/** What the screens read. Whole entries stay in SQLite. */
export interface TrackerState extends Books {
  /** The current mission's, lowest first. */
  milestones: readonly Milestone[];
  presets: readonly Preset[];
  /** The one logged last, whatever its date. */
  lastEntry: Entry | undefined;
  /** The clock at the last command or tick. */
  now: Instant;
  /** Counts the user's changes, and not ticks or bookkeeping. */
  revision: number;
}

export const progressOf = remembered((state: TrackerState) => progressAt(state, state.now), new WeakMap());

export const withLedger = (state: TrackerState, missionId: string, ledger: Ledger): TrackerState => ({
  ...state,
  ledgers: new Map(state.ledgers).set(missionId, ledger),
});

export const withMission = (state: TrackerState, changed: Mission): TrackerState => ({
  ...state,
  missions: state.missions.map((mission) => (mission.id === changed.id ? changed : mission)),
});
