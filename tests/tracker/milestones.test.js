import { DAY, HOUR } from '@/lib/domain/calendar';
import { awaitsCelebration } from '@/lib/domain/milestones';
import { dump } from '../support/sqlite';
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
