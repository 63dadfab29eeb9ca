import { notifications } from '@/lib/device/notifications';
import { streakAt } from '@/lib/domain/pace/streak';
import { writeReminders } from '@/lib/domain/reminders/reminderText';
import { DAY, HOUR, isoDate, MINUTE } from '@/lib/domain/time/calendar';
import { createReminders } from '@/lib/tracker/reminders';
import { progressOf } from '@/lib/tracker/state';
import { seededRandom } from '../support/generate.mjs';
import { system } from '../support/notificationsStandIn';
import { dump } from '../support/sqlite';
import { english, MISSION, openWorld, START } from '../support/world';

jest.mock('expo-notifications', () => require('../support/notificationsStandIn'));
jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));

async function openWithReminders(mission) {
  const world = await openWorld({ mission });
  system.reset(() => world.now);
  world.reminders = createReminders(world.tracker, notifications, () => english);
  await world.tracker.changeSettings({ reminderAmountsShown: true });
  for (const kind of ['briefing', 'weekly', 'streak']) await world.reminders.turn(kind, true);
  await world.reminders.sync();
  return world;
}

const pending = (kind = '') =>
  system
    .scheduled()
    .map(({ id }) => id)
    .filter((id) => id.startsWith(kind));
const kampala = (time) => Date.parse(`2027-03-${time}:00+03:00`);

function expectExactlyThePlan(world) {
  const plan = writeReminders(world.state(), world.now, english);
  expect(system.scheduled()).toMatchObject(plan.map(({ id, at, title, body }) => ({ id, at, title, body })));
}

test('ten rapid saves overlapping a foreground leave exactly the last plan', async () => {
  const world = await openWithReminders();
  system.beforeSchedule = () => new Promise(setImmediate);
  const syncs = [world.reminders.sync()];
  for (let save = 0; save < 10; save++) {
    await world.log(10_000);
    syncs.push(world.reminders.sync());
    await new Promise((resolve) => setTimeout(resolve, save % 3));
  }
  await Promise.all(syncs);

  expectExactlyThePlan(world);
  expect(system.scheduled()[0].title).toMatch('100,000 to go');
  expect(dump(world.sql).settings[0].lastNotificationSchedule).toBe(START);
});

/** Starts a plan, and holds it at its first notification until the result is called. */
async function holdPlan(world) {
  const release = await new Promise((held) => {
    system.beforeSchedule = () => new Promise((resolve) => held(resolve));
    world.reminders.sync();
  });
  system.beforeSchedule = () => {};
  return async (overlapping) => {
    await new Promise((resolve) => setTimeout(resolve, 20));
    release();
    await overlapping;
    await new Promise((resolve) => setTimeout(resolve, 20));
  };
}

test('a newer plan waits for the one under way, so stale text cannot overwrite it', async () => {
  const world = await openWithReminders();
  const finishBeside = await holdPlan(world);
  await world.log(400_000);
  await finishBeside(world.reminders.sync());
  expectExactlyThePlan(world);
});

test('deleting all data waits for a plan under way, which leaves no reminder or setting behind', async () => {
  const world = await openWithReminders();
  const finishBeside = await holdPlan(world);
  await world.tracker.clearRecords();
  await finishBeside(world.reminders.clear());
  await world.tracker.setToNow('lastNotificationSchedule');
  expect([pending(), dump(world.sql).settings]).toEqual([[], []]);
});

test.each(['briefing', 'weekly', 'streak'])(
  'turning %s off leaves none of its kind, and the others as they were',
  async (kind) => {
    const world = await openWithReminders();
    await world.log(1);
    await world.reminders.sync();
    const before = pending();
    expect(pending(kind)).not.toEqual([]);

    await world.reminders.turn(kind, false);
    await world.reminders.sync();
    expect(pending()).toEqual(before.filter((id) => !id.startsWith(kind)));
  },
);

test('the streak warning follows logging, backdating and deleting', async () => {
  const world = await openWithReminders();
  const after = async (command) => {
    await command;
    await world.reminders.sync();
    return pending('streak');
  };
  expect(await after(world.log(1, { occurredAt: START - DAY }))).toEqual(['streak-2027-03-01']);
  expect(await after(world.log(1, { id: 'today' }))).toEqual(['streak-2027-03-02']);
  expect(await after(world.tracker.deleteEntry('today'))).toEqual(['streak-2027-03-01']);

  system.deliver((world.now = kampala('01T21:30')));
  expect(system.tray.has('streak-2027-03-01')).toBe(true);
  await after(world.log(1));
  expect(system.tray.has('streak-2027-03-01')).toBe(false);
});

test('a reminder that Android is late with is kept only while its reason holds', async () => {
  const world = await openWithReminders();
  await world.log(1, { occurredAt: kampala('06T10:00') });
  await world.tracker.changeSettings({ weeklyTime: '21:00' });
  await world.reminders.sync();
  system.deliver(kampala('07T12:00'));

  world.now = kampala('07T21:10');
  await world.reminders.sync();
  expect(pending().slice(0, 2)).toEqual(['weekly-2027-03-07', 'streak-2027-03-07']);
  await world.log(1);
  await world.reminders.sync();
  expect(pending().slice(0, 2)).toEqual(['weekly-2027-03-07', 'briefing-2027-03-08']);
  world.now += 3 * HOUR;
  await world.reminders.sync();
  expectExactlyThePlan(world);
});

test('a save seconds before a briefing does not lose it', async () => {
  const world = await openWithReminders();
  world.now = kampala('02T08:00') - 3000;
  await world.log(1);
  await world.reminders.sync();
  expect(pending()[0]).toBe('briefing-2027-03-02');
});

test('a delivered briefing is not repeated after flying west, unless the user moves its time', async () => {
  const world = await openWithReminders();
  system.deliver((world.now = kampala('02T12:00')));
  setZone('America/New_York');
  await world.reminders.sync();
  await world.reminders.sync();
  expect(system.scheduled()[0]).toMatchObject({
    id: 'briefing-2027-03-03',
    at: Date.parse('2027-03-03T08:00:00-05:00'),
  });

  await world.tracker.changeSettings({ briefingTime: '09:30' });
  await world.reminders.sync();
  expect(pending()[0]).toBe('briefing-2027-03-02');
});

test('a failure keeps the soonest reminders, is reported, and is mended by the next try', async () => {
  const world = await openWithReminders();
  system.pending.clear();
  system.beforeSchedule = () =>
    system.pending.size < 3 ? null : Promise.reject(new Error('Failed to schedule'));
  await world.reminders.sync();
  expect([world.reminders.store.getState().failed, pending()]).toEqual([
    true,
    ['briefing-2027-03-02', 'briefing-2027-03-03', 'briefing-2027-03-04'],
  ]);

  system.beforeSchedule = () => {};
  await world.reminders.sync();
  expect(world.reminders.store.getState().failed).toBe(false);
  expectExactlyThePlan(world);
});

test.each([1, 2, 3])(
  'over 60 days with clock and zone changes, all that arrives is true, and arrives once (seed %i)',
  async (seed) => {
    setZone('Europe/Berlin');
    const random = seededRandom(seed * 7919);
    const world = await openWithReminders({
      ...MISSION,
      targetMinor: 3_000_000,
      deadlineAt: START + 55 * DAY,
    });
    const delivered = [];

    function check({ id, at, title, body }) {
      const state = { ...world.state(), now: at };
      const { pace, today } = progressOf(state);
      if (id.startsWith('briefing')) {
        const figure = today?.toGoMinor ?? pace.remainingMinor;
        expect(title).toMatch(figure ? english.money(figure, 'UGX') : 'goal is met');
        expect(body).toMatch(today ? `${pace.verdict} at ${pace.percent}%` : `missed, with ${pace.percent}%`);
      }
      if (id.startsWith('streak')) {
        const streak = streakAt(state, at);
        expect(streak).toBeGreaterThan(0);
        expect(title).toBe(`${streak}-day streak at risk`);
        expect(dump(world.sql).entries.map(({ occurredAt }) => isoDate(occurredAt))).not.toContain(
          isoDate(at),
        );
      }
      delivered.push(id);
    }

    // Berlin's clocks change on day 27. The zone changes on day 32, just after that morning's briefing.
    const LANDING_HOUR = 32 * 24 - 5;
    for (let hour = 1; hour <= 60 * 24; hour++) {
      world.now = START + hour * HOUR + 7 * MINUTE;
      system.deliver(world.now).forEach(check);
      if (hour === LANDING_HOUR) setZone('America/New_York');

      const leftClosed = Math.floor(hour / 24) % 20 >= 13;
      if (hour !== LANDING_HOUR && (leftClosed || random() > 0.1)) continue;
      await world.relaunch();
      world.reminders = createReminders(world.tracker, notifications, () => english);
      if (random() < 0.7)
        await world.log(Math.ceil(random() * 60_000), { occurredAt: world.now - (random() < 0.2 ? DAY : 0) });
      if (random() < 0.1) await world.tracker.deleteEntry(dump(world.sql).entries.at(-1)?.id ?? '');
      await world.reminders.sync();
    }

    const count = (kind) => delivered.filter((id) => id.startsWith(kind)).length;
    expect(new Set(delivered).size).toBe(delivered.length);
    // Each morning from 2 March to the closing one on 25 April, and each Sunday among them.
    expect([count('briefing'), count('weekly')]).toEqual([55, 8]);
    expect(count('streak')).toBeGreaterThan(2);
  },
);
