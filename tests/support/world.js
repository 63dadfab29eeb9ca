import { createLedger } from '@/lib/domain/entries/ledger';
import { readBackup } from '@/lib/domain/files/backup';
import { readCsv } from '@/lib/domain/files/csvTable';
import { defaultSettings } from '@/lib/domain/records/settings';
import { writeReminders } from '@/lib/domain/reminders/reminderText';
import { createFormat } from '@/lib/domain/text/format';
import { DAY } from '@/lib/domain/time/calendar';
import { openDatabase } from '@/lib/storage/database';
import { progressOf } from '@/lib/tracker/state';
import { openTracker } from '@/lib/tracker/tracker';
import { connect } from './sqlite';

export const START = Date.parse('2027-03-01T14:00:00+03:00');
export const MISSION = {
  name: 'School fees',
  targetMinor: 1_000_000,
  currency: 'UGX',
  deadlineAt: START + 10 * DAY,
};
export const MONDAY = 1;
export const english = createFormat('en-US');

export const plainSpaces = (text) => text.replace(/[\u00a0\u202f]/g, ' ');

export const parseBackup = (file) =>
  readBackup(new TextEncoder().encode(typeof file === 'string' ? file : JSON.stringify(file)));

export const csvRequest = (text, choices = {}) => ({
  table: readCsv(Buffer.from(text)),
  choices,
  format: english,
});

/** Each planned reminder's title and body, by its id. */
export const reminderTexts = (books, now) =>
  Object.fromEntries(
    writeReminders(books, now, english).map(({ id, title, body }) => [id, plainSpaces(`${title} | ${body}`)]),
  );

const instant = (value) => new Date(value).getTime();

/** A mission and its `[occurredAt, amountMinor]` entries, as the rules take them. */
export function booksOf({ mission: given, entries, settings }) {
  const mission = {
    id: 'm',
    currency: 'UGX',
    status: 'active',
    ...given,
    startAt: instant(given.startAt),
    deadlineAt: instant(given.deadlineAt),
  };
  const sorted = entries.map(([at, amount]) => [instant(at), amount]).sort((a, b) => a[0] - b[0]);
  const ledger = createLedger(
    sorted.map(([at]) => at),
    sorted.map(([, amount]) => amount),
  );
  return {
    mission,
    ledger,
    missions: [mission],
    ledgers: new Map([[mission.id, ledger]]),
    settings: { ...defaultSettings(MONDAY), ...settings },
  };
}

let ids = 0;

/** A tracker on real SQLite, with a clock that the test moves by setting `now`. */
export async function openWorld({
  sql = connect(),
  now = START,
  mission = MISSION,
  firstWeekday = MONDAY,
} = {}) {
  const world = {
    sql,
    now,
    state: () => world.tracker.store.getState(),
    progress: () => progressOf(world.state()),
    reached: () =>
      world
        .state()
        .milestones.filter((milestone) => milestone.reachedAt !== null)
        .map(({ label }) => label),
    async log(amountMinor, fields) {
      const draft = { id: world.tracker.newId(), amountMinor, source: 'Business', note: '', ...fields };
      await world.tracker.logIncome(draft);
      return draft;
    },
    async relaunch() {
      world.tracker = await openTracker({
        database: await openDatabase(sql),
        clock: () => world.now,
        firstWeekday: () => firstWeekday,
        newId: () => `id-${++ids}`,
      });
    },
  };
  await world.relaunch();
  if (mission) await world.tracker.startMission(mission);
  return world;
}
