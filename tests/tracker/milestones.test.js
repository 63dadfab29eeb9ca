import { instantOfTotal } from '@/lib/domain/entries/ledger';
import { awaitsCelebration } from '@/lib/domain/missions/milestones';
import { DAY, HOUR, isoDate } from '@/lib/domain/time/calendar';
import { dump, failOn } from '../support/sqlite';
import { MISSION, openWorld, START } from '../support/world';

const waiting = (world) =>
  world
    .state()
    .milestones.filter(awaitsCelebration)
    .map(({ label }) => label);
const celebrate = (world) =>
  world.tracker.markCelebrated(world.state().milestones.find(awaitsCelebration).id);

test('correcting a typo that completed the mission restores it, celebrations included', async () => {
  const world = await openWorld();
  const entry = await world.log(2_500_000);
  expect([world.progress().mission.status, waiting(world)]).toEqual(['completed', ['100%']]);
  await celebrate(world);

  world.now += HOUR;
  await world.tracker.editEntry({ ...entry, amountMinor: 250_000 });
  expect([world.progress().mission.status, world.reached(), waiting(world)]).toEqual(['active', ['25%'], []]);
  expect(world.state().milestones[0].reachedAt).toBe(START);

  await world.log(250_000);
  expect(waiting(world)).toEqual(['50%']);
  await world.log(500_000);
  expect(waiting(world)).toEqual(['100%']);
});

test('a celebration survives a relaunch until it has been shown', async () => {
  const world = await openWorld();
  await world.log(800_000);
  await world.relaunch();
  expect(waiting(world)).toEqual(['75%']);
  await celebrate(world);
  await world.relaunch();
  expect([waiting(world), world.reached()]).toEqual([[], ['25%', '50%', '75%']]);
});

test('on a tie the automatic milestone wins, then the higher percent', async () => {
  const world = await openWorld({ mission: { ...MISSION, targetMinor: 2 } });
  await world.tracker.addMilestone({ label: '99% sure', thresholdMinor: 1 });
  await world.log(1);
  expect(waiting(world)).toEqual(['50%']);
});

test('an upcoming entry reaches its milestone when it comes due', async () => {
  const world = await openWorld();
  await world.log(300_000, { occurredAt: START + DAY });
  expect(world.reached()).toEqual([]);
  world.now += DAY;
  await world.tracker.tick();
  expect(waiting(world)).toEqual(['25%']);
});

test('custom milestones: limits, no celebration when already met, and deletion', async () => {
  const world = await openWorld();
  const add = (label, thresholdMinor) => world.tracker.addMilestone({ label, thresholdMinor });
  await world.log(1000);
  await add(' Airtime ', 1000);
  await add('Dream', 10_000_000);
  expect([world.reached(), waiting(world)]).toEqual([['Airtime'], []]);

  await expect(add('Too far', 10_000_001)).rejects.toThrow('at most 10 times the target');
  await expect(add(' ', 5)).rejects.toThrow('Enter a label');
  await expect(add('x'.repeat(41), 5)).rejects.toThrow('41 of 40');

  await world.tracker.editMission({ ...MISSION, targetMinor: 8000 });
  const [airtime, quarter] = world.state().milestones;
  await expect(world.tracker.deleteMilestone(quarter.id)).rejects.toThrow('Only your own');
  await world.tracker.deleteMilestone(airtime.id);
  await world.relaunch();
  expect(world.state().milestones.map(({ thresholdMinor }) => thresholdMinor)).toEqual([
    2000, 4000, 6000, 8000, 10_000_000,
  ]);
});

test('editing an archived mission’s entry updates its milestones without a celebration', async () => {
  const world = await openWorld();
  const entry = await world.log(1000);
  await world.tracker.startMission(MISSION);
  await world.tracker.editEntry({ ...entry, amountMinor: 500_000 });

  expect([world.progress().pace.earnedMinor, waiting(world)]).toEqual([0, []]);
  expect(dump(world.sql).milestones.filter(({ reachedAt }) => reachedAt)).toMatchObject([
    { label: '25%', celebrated: 1 },
    { label: '50%', celebrated: 1 },
  ]);
});

test('editing only a note moves neither the entry nor any milestone', async () => {
  const world = await openWorld();
  world.now += 12_345;
  const entry = await world.log(600_000);
  const before = dump(world.sql);
  world.now += DAY;
  await world.tracker.editEntry({ ...entry, note: 'logo job' });

  expect(dump(world.sql).entries).toMatchObject([{ note: 'logo job', occurredAt: START + 12_345 }]);
  expect(dump(world.sql).milestones).toEqual(before.milestones);
});

test('a label that the mission already has is refused, however it is spelt', async () => {
  const world = await openWorld();
  await world.tracker.addMilestone({ label: 'Rent', thresholdMinor: 5 });
  for (const label of ['Rent', ' rent ', '25%', '25 %'])
    await expect(world.tracker.addMilestone({ label, thresholdMinor: 7 })).rejects.toThrow('already has');
});

describe('a milestone shows the date of the entry that reached it', () => {
  let world, first;
  const dates = () =>
    world
      .state()
      .milestones.filter(({ reachedAt }) => reachedAt !== null)
      .map(({ thresholdMinor }) => isoDate(instantOfTotal(world.progress().ledger, thresholdMinor)));
  const retarget = (targetMinor) => world.tracker.editMission({ ...MISSION, targetMinor });

  beforeEach(async () => {
    world = await openWorld();
    first = await world.log(250_000);
    await celebrate(world);
    world.now += 2 * DAY;
    await world.log(250_000);
    await celebrate(world);
    world.now += 3 * DAY;
  });

  test('after a mistyped target is corrected, with no second celebration', async () => {
    await retarget(10_000_000);
    await retarget(1_000_000);
    expect([dates(), waiting(world)]).toEqual([['2027-03-01', '2027-03-03'], []]);
  });

  test('after the target is raised, or lowered until the mission is completed', async () => {
    await retarget(2_000_000);
    expect(dates()).toEqual(['2027-03-03']);
    await retarget(500_000);
    expect(waiting(world)).toEqual(['100%']);
  });

  test('after a mistyped entry is corrected', async () => {
    await world.tracker.editEntry({ ...first, amountMinor: 25 });
    await world.tracker.editEntry(first);
    expect(dates()).toEqual(['2027-03-01', '2027-03-03']);
  });

  test('after an upcoming entry came due while the app was closed', async () => {
    await world.log(250_000, { occurredAt: world.now + DAY });
    world.now += 3 * DAY;
    await world.relaunch();
    expect([dates()[2], waiting(world)]).toEqual(['2027-03-07', ['75%']]);
  });

  test('after the clock is put back and catches up, with no second celebration', async () => {
    world.now = START + 2 * DAY - HOUR;
    await world.log(1);
    await world.relaunch();
    expect(dates()).toEqual(['2027-03-01']);
    world.now += DAY;
    await world.tracker.tick();
    expect([dates(), waiting(world)]).toEqual([['2027-03-01', '2027-03-03'], []]);
  });
});

test('a celebration shown on a full disk is over, and is stored with the next write', async () => {
  const world = await openWorld();
  await world.log(300_000);
  const mend = failOn(world.sql, /COMMIT/, 'database or disk is full');
  await celebrate(world);
  expect(waiting(world)).toEqual([]);
  await world.relaunch();
  expect(waiting(world)).toEqual([]);

  mend();
  await world.tracker.tick();
  expect(dump(world.sql).milestones[0].celebrated).toBe(1);
});
