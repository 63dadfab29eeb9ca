import { type Books, currentMission, ledgerOf } from '@/lib/domain/books';
import { dayOf } from '@/lib/domain/calendar';
import { dueOnDay, type Ledger, totalUpTo } from '@/lib/domain/ledger';
import { evaluateMilestones } from '@/lib/domain/milestones';
import { missionStateAt, paceAt } from '@/lib/domain/pace';
import {
  type Instant,
  type Milestone,
  type Mission,
  type Preset,
  type Settings,
  type Source,
  SOURCES,
} from '@/lib/domain/records';
import { Refusal } from '@/lib/domain/refusal';
import type { Repository } from '@/lib/storage/repository';

/** What the screens read. Whole entries stay in SQLite. */
export interface TrackerState extends Books {
  /** The current mission's, lowest first. */
  milestones: readonly Milestone[];
  presets: readonly Preset[];
  settings: Settings;
  lastSource: Source;
  /** The clock at the last command or tick. */
  now: Instant;
  /** Counts the user's changes, and not ticks or bookkeeping. */
  revision: number;
}

export async function loadState(repository: Repository, now: Instant): Promise<TrackerState> {
  const missions = await repository.missions.list();
  const mission = currentMission({ missions });
  return {
    missions,
    ledgers: await repository.entries.ledgers(),
    milestones: mission ? await repository.milestones.ofMission(mission.id) : [],
    presets: await repository.presets.list(),
    settings: await repository.settings.read(),
    lastSource: (await repository.entries.lastSource()) ?? SOURCES[0],
    now,
    revision: 0,
  };
}

export function requireMission(state: TrackerState): Mission {
  const mission = currentMission(state);
  if (!mission) throw new Refusal('Start a mission first.');
  return mission;
}

export function progressOf(state: TrackerState) {
  const { now } = state;
  const mission = requireMission(state);
  const ledger = ledgerOf(state, mission.id);
  return {
    mission,
    ledger,
    now,
    pace: paceAt(mission, ledger, now),
    todayMinor: dueOnDay(ledger, dayOf(now), now),
  };
}

export const withLedger = (state: TrackerState, missionId: string, ledger: Ledger): TrackerState => ({
  ...state,
  ledgers: new Map(state.ledgers).set(missionId, ledger),
});

export const withMission = (state: TrackerState, changed: Mission): TrackerState => ({
  ...state,
  missions: state.missions.map((mission) => (mission.id === changed.id ? changed : mission)),
});

/** Brings the current mission's milestones and status in step with its entries and the clock. */
export function settle(state: TrackerState): TrackerState {
  const mission = currentMission(state);
  if (!mission) return state;
  const { now } = state;
  const ledger = ledgerOf(state, mission.id);
  const status = missionStateAt(mission, ledger, now);
  return {
    ...(status === mission.status ? state : withMission(state, { ...mission, status, updatedAt: now })),
    milestones: evaluateMilestones(state.milestones, totalUpTo(ledger, now), now),
  };
}

/** Records are never changed in place, so one that `before` does not hold needs storing. */
export async function storeChanges(repository: Repository, before: TrackerState, after: TrackerState) {
  await repository.missions.save(after.missions.filter((mission) => !before.missions.includes(mission)));
  await repository.milestones.save(
    after.milestones.filter((milestone) => !before.milestones.includes(milestone)),
  );
  if (after.presets !== before.presets) await repository.presets.replace(after.presets);
  if (after.settings !== before.settings) await repository.settings.write(after.settings);
}
