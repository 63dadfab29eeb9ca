import { remembered } from './remembered';
import type { Settings } from './settings';

/** Milliseconds since the Unix epoch. */
export type Instant = number;

export const SOURCES = ['Business', 'Sales', 'Investment', 'Freelance', 'Salary', 'Other'] as const;
export type Source = (typeof SOURCES)[number];

export const MISSION_STATES = ['active', 'completed', 'missed', 'archived'] as const;
export type MissionState = (typeof MISSION_STATES)[number];

export interface Mission {
  id: string;
  name: string;
  targetMinor: number;
  currency: string;
  startAt: Instant;
  deadlineAt: Instant;
  status: MissionState;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Entry {
  id: string;
  missionId: string;
  amountMinor: number;
  source: Source;
  note: string | null;
  occurredAt: Instant;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Milestone {
  id: string;
  missionId: string;
  label: string;
  kind: 'auto' | 'custom';
  thresholdMinor: number;
  reachedAt: Instant | null;
  celebrated: boolean;
}

export interface Preset {
  id: string;
  amountMinor: number;
  sortOrder: number;
}

/** Everything that a user has stored. */
export interface Records {
  missions: Mission[];
  entries: Entry[];
  milestones: Milestone[];
  presets: Preset[];
  settings: Settings;
}

export const isCurrent = (mission: Mission) => mission.status !== 'archived';

const byId = remembered(
  (missions: readonly Mission[]) => new Map(missions.map((mission) => [mission.id, mission])),
  new WeakMap(),
);

export function missionOf(missions: readonly Mission[], record: { missionId: string }): Mission {
  const mission = byId(missions).get(record.missionId);
  if (!mission) throw new Error(`Unknown mission ${record.missionId}`);
  return mission;
}
