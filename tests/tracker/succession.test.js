import { totalUpTo } from '@/lib/domain/entries/ledger';
import { ledgerOf } from '@/lib/domain/missions/books';
import { resultOf } from '@/lib/domain/missions/mission';
import { weekTotals } from '@/lib/domain/pace/statistics';
import { DAY, dayOf, HOUR } from '@/lib/domain/time/calendar';
import { dump } from '../support/sqlite';
import { english, MISSION, openWorld, reminderTexts, START } from '../support/world';

const at = (time) => Date.parse(`2027-${time}:00+03:00`);
const WEEK = { ...MISSION, deadlineAt: at('03-07T23:59') };
const NEXT_WEEK = { ...MISSION, deadlineAt: at('03-14T23:59'), carriesEntries: true };
const totals = (world) =>
  world.state().missions.map(({ id }) => totalUpTo(ledgerOf(world.state(), id), Infinity));

test.each([
  ['takes over late and upcoming entries', {}, [1, 5135]],
  ['leaves them if the user says so', { carriesEntries: false }, [5136, 0]],
  ['leaves those from before its start date', { startOn: at('03-09T12:00') }, [136, 5000]],
  ['takes none in another currency', { currency: 'USD' }, [5136, 0]],
])('a new mission %s', async (_, fields, expected) => {
  const world = await openWorld({ mission: WEEK });
  await world.log(1);
  await world.log(5000, { occurredAt: at('03-10T09:00') });
  world.now = at('03-08T07:00');
  await world.log(135);
  world.now += HOUR;
  await world.tracker.startMission({ ...NEXT_WEEK, ...fields });
  expect(totals(world)).toEqual(expected);
  await world.relaunch();
  expect(totals(world)).toEqual(expected);
});

test('a payment dated 31 March and entered in April counts toward the first quarter, and can be moved', async () => {
  const world = await openWorld({ mission: { ...MISSION, deadlineAt: at('03-31T23:59') } });
  world.now = at('04-01T10:00');
  await world.tracker.startMission({ ...MISSION, deadlineAt: at('06-30T23:59') });
  const [first, second] = world.state().missions;
  const result = () => resultOf(first, ledgerOf(world.state(), first.id), world.now);

  const entry = await world.log(1_000_000, { occurredAt: at('03-31T16:00') });
  await world.log(20, { occurredAt: at('04-01T08:00') });
  await world.log(3, { occurredAt: at('02-01T08:00') });
  expect([totals(world), result(), world.reached()]).toEqual([[1_000_000, 23], 'Completed', []]);

  await world.tracker.editEntry({ ...entry, occurredAt: world.now });
  expect(totals(world)).toEqual([1_000_000, 23]);
  await world.tracker.editEntry({ ...entry, missionId: second.id });
  expect([totals(world), result(), world.progress().pace.status]).toEqual([
    [0, 1_000_023],
    'Missed',
    'Completed',
  ]);
});

test('an entry cannot move to another currency, and a mission replaced unmet has ended early', async () => {
  const world = await openWorld();
  const entry = await world.log(5);
  await world.tracker.startMission({ ...MISSION, currency: 'USD' });
  const [old, current] = world.state().missions;
  await expect(world.tracker.editEntry({ ...entry, missionId: current.id })).rejects.toThrow(
    'a mission in UGX',
  );
  expect(resultOf(old, ledgerOf(world.state(), old.id), START + 99 * DAY)).toBe('Ended early');
});

test('a repeat brings the custom milestones, unreached', async () => {
  const world = await openWorld();
  await world.tracker.addMilestone({ label: 'Rent', thresholdMinor: 400 });
  await world.log(500);
  await world.tracker.startMission({ ...MISSION, repeats: true });
  expect(world.state().milestones[0]).toMatchObject({ label: 'Rent', thresholdMinor: 400, reachedAt: null });
  expect(dump(world.sql).milestones).toHaveLength(10);
});

test('reminders and the week chart total the same days across missions', async () => {
  const world = await openWorld({ mission: WEEK });
  world.now = at('03-03T20:00');
  for (const [day, amount] of [
    [1, 60_000],
    [2, 50_000],
    [3, 90_000],
  ])
    await world.log(amount, { occurredAt: at(`03-0${day}T15:00`) });
  await world.tracker.startMission({ ...MISSION, deadlineAt: at('03-31T23:59') });
  await world.log(5000, { occurredAt: at('03-05T00:00') });
  await world.log(30_000, { occurredAt: at('03-10T10:00') });
  await world.tracker.changeSettings({
    briefingEnabled: true,
    weeklyEnabled: true,
    reminderAmountsShown: true,
  });

  expect(reminderTexts(world.state(), world.now)).toMatchObject({
    'briefing-2027-03-04': expect.stringContaining('Yesterday: UGX 90,000.'),
    'weekly-2027-03-07': expect.stringMatching(/^UGX 205,000 from 4 entries/),
    'weekly-2027-03-14': expect.stringContaining('Down UGX 175,000'),
  });
  const week = weekTotals(world.state(), dayOf(START), at('03-07T18:00'));
  expect(week.amountMinor).toBe(205_000);
  expect(week.days.map(({ day, amountMinor }) => `${english.weekday(day)} ${amountMinor}`).join()).toBe(
    'Mon 60000,Tue 50000,Wed 90000,Thu 0,Fri 5000,Sat 0,Sun 0',
  );
});
