const DAY = 86_400_000;
const SOURCES = ['Business', 'Sales', 'Investment', 'Freelance', 'Salary', 'Other'];
const JOBS = [
  'Airport run',
  'Market stall',
  'Logo job',
  'Café delivery',
  'School trip',
  'Night fare',
  'Parcel',
  'Repair',
];
const DETAILS = ['deposit', 'balance', 'cash', 'mobile money', 'with tip', 'заказ', 'regular'];

/** Numbers from 0 up to 1, the same for the same seed. */
export function seededRandom(seed) {
  let state = (seed % 2147483646) + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

const iso = (instant) => new Date(instant).toISOString();

/** A backup file's contents. Only what a test cares about needs giving. */
export function backupOf({ now, mission = {}, entries = [], presets = [5000, 50000], settings = {} }) {
  const { startAt = now - 5 * DAY, deadlineAt = now + 5 * DAY } = mission;
  return {
    format: 'income-goal-tracker',
    version: 1,
    exportedAt: iso(now),
    missions: [
      {
        id: '00000000-0000-4000-8000-000000000000',
        name: 'School fees',
        targetMinor: 1_000_000,
        currency: 'UGX',
        status: 'active',
        ...mission,
        startAt: iso(startAt),
        deadlineAt: iso(deadlineAt),
        createdAt: iso(startAt),
        updatedAt: iso(startAt),
      },
    ],
    entries: entries.map(({ at = now, ...entry }, index) => ({
      id: `entry-${index}`,
      missionId: '00000000-0000-4000-8000-000000000000',
      amountMinor: 1000,
      source: 'Business',
      note: null,
      occurredAt: iso(at),
      createdAt: iso(at),
      updatedAt: iso(at),
      ...entry,
    })),
    milestones: [],
    presets: presets.map((amountMinor, sortOrder) => ({ id: `preset-${sortOrder}`, amountMinor, sortOrder })),
    settings: {
      briefingEnabled: false,
      briefingTime: '08:00',
      weeklyEnabled: false,
      weeklyDay: 0,
      weeklyTime: '18:00',
      streakWarningEnabled: false,
      lastNotificationSchedule: null,
      ...settings,
    },
  };
}

/**
 * A rider's history up to `now`: about 15 entries a day, or fewer so that each of the `missions` has a week.
 * Two entries in three have a note, and the current mission is at 60% of its target.
 */
export function generatedBackup({ count, seed, now, settings, missions = 1, milestones = 0 }) {
  const random = seededRandom(seed);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const span = Math.max(Math.ceil(count / 15), missions > 1 ? 7 * missions : 0) * DAY;
  const length = Math.ceil(span / missions);
  const entries = Array.from({ length: count }, (_, index) => ({
    id: 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => pick('0123456789abcdef')),
    at: now - Math.ceil(((count - index - random()) * span) / count),
    amountMinor: 500 * Math.ceil(random() * 60),
    source: pick(SOURCES),
    note: pick([null, pick(JOBS), `${pick(JOBS)} ${Math.ceil(random() * 999)}, ${pick(DETAILS)}`]),
  }));
  const missionsAgo = ({ at }) => Math.floor((now - at - 1) / length);
  const earned = entries
    .filter((entry) => missionsAgo(entry) === 0)
    .reduce((total, entry) => total + entry.amountMinor, 0);
  const backup = backupOf({
    now,
    settings,
    entries: entries.map((entry) =>
      missionsAgo(entry) ? { ...entry, missionId: `past-${missionsAgo(entry)}` } : entry,
    ),
    mission: { targetMinor: Math.ceil(earned / 600) * 1000, startAt: now - length, deadlineAt: now + span },
    presets: [2000, 5000, 10000, 20000, 50000, 100000],
  });

  const [current] = backup.missions;
  for (let ago = 1; ago < missions; ago++) {
    const [startAt, deadlineAt] = [iso(now - (ago + 1) * length), iso(now - ago * length)];
    backup.missions.unshift({
      ...current,
      id: `past-${ago}`,
      status: 'archived',
      startAt,
      deadlineAt,
      createdAt: startAt,
      updatedAt: deadlineAt,
    });
  }
  backup.milestones = Array.from({ length: milestones }, (_, index) => ({
    id: `milestone-${index}`,
    missionId: current.id,
    label: `Step ${index}`,
    kind: 'custom',
    thresholdMinor: Math.ceil((random() * earned) / 2),
    reachedAt: iso(now),
    celebrated: true,
  }));
  return backup;
}
