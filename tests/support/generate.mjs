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

/** A rider's history: about 15 entries a day up to `now`, two in three with a note, at 60% of the target. */
export function generatedBackup({ count, seed, now, settings }) {
  const random = seededRandom(seed);
  const pick = (list) => list[Math.floor(random() * list.length)];
  const span = Math.ceil(count / 15) * DAY;
  const entries = Array.from({ length: count }, () => ({
    id: 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () => pick('0123456789abcdef')),
    at: now - Math.ceil(random() * span),
    amountMinor: 500 * Math.ceil(random() * 60),
    source: pick(SOURCES),
    note: pick([null, pick(JOBS), `${pick(JOBS)} ${Math.ceil(random() * 999)}, ${pick(DETAILS)}`]),
  })).sort((a, b) => a.at - b.at);
  const earned = entries.reduce((total, entry) => total + entry.amountMinor, 0);
  return backupOf({
    now,
    settings,
    entries,
    mission: {
      targetMinor: Math.ceil(earned / 60_000) * 100_000,
      startAt: now - span,
      deadlineAt: now + span,
    },
    presets: [2000, 5000, 10000, 20000, 50000, 100000],
  });
}
