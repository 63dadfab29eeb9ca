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

export interface Settings {
  briefingEnabled: boolean;
  /** Local wall-clock time, HH:mm. */
  briefingTime: string;
  weeklyEnabled: boolean;
  /** 0 is Sunday. */
  weeklyDay: number;
  weeklyTime: string;
  streakWarningEnabled: boolean;
  lastNotificationSchedule: Instant | null;
  reminderAmountsShown: boolean;
  lastBackupAt: Instant | null;
}

export const DEFAULT_SETTINGS: Settings = {
  briefingEnabled: false,
  briefingTime: '08:00',
  weeklyEnabled: false,
  weeklyDay: 0,
  weeklyTime: '18:00',
  streakWarningEnabled: false,
  lastNotificationSchedule: null,
  reminderAmountsShown: false,
  lastBackupAt: null,
};

/** Everything that a user has stored. */
export interface Records {
  missions: Mission[];
  entries: Entry[];
  milestones: Milestone[];
  presets: Preset[];
  settings: Settings;
}

export const isCurrent = (mission: Mission) => mission.status !== 'archived';

export function missionOf(missions: readonly Mission[], record: { missionId: string }): Mission {
  const mission = missions.find(({ id }) => id === record.missionId);
  if (!mission) throw new Error(`Unknown mission ${record.missionId}`);
  return mission;
}
