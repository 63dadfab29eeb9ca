import { DAY, HOUR } from '@/lib/domain/calendar';
import sample from '../fixtures/backup.json';
import { backupOf } from '../support/generate.mjs';
import { dump, failOn } from '../support/sqlite';
import { MISSION, openWorld, parseBackup, START } from '../support/world';

const COMMANDS = {
  log: ({ log }) => log(900_000),
  edit: ({ tracker }, entry) => tracker.editEntry({ ...entry, amountMinor: 100 }),
  delete: ({ tracker }, entry) => tracker.deleteEntry(entry.id),
  'new mission': ({ tracker }) => tracker.startMission({ ...MISSION, currency: 'EUR' }),
  'change of currency': ({ tracker }) => tracker.editMission({ ...MISSION, currency: 'USD' }),
  'add milestone': ({ tracker }) => tracker.addMilestone({ label: 'Rent', thresholdMinor: 5 }),
  presets: ({ tracker }) => tracker.savePresets([1, 2]),
  settings: ({ tracker }) => tracker.changeSettings({ weeklyDay: 3 }),
  restore: ({ tracker }) => tracker.replaceRecords(parseBackup(sample)),
  'delete all': ({ tracker }) => tracker.clearRecords(),
};

test.each(Object.keys(COMMANDS))('%s leaves nothing behind, whichever statement fails', async (name) => {
  const world = await openWorld();
  const entry = await world.log(300_000);
  const [stored, published] = [dump(world.sql), world.state()];

  let failures = 0;
  for (;;) {
    let statement = 0;
    world.sql.beforeStatement = () => {
      if (statement++ === failures) throw new Error('disk I/O error');
    };
    const error = await COMMANDS[name](world, entry).then(
      () => null,
      (thrown) => thrown,
    );
    if (!error) break;
    expect(error.message).toBe('disk I/O error');
    expect(dump(world.sql)).toEqual(stored);
    expect(world.state()).toBe(published);
    failures++;
  }
  expect(failures).toBeGreaterThanOrEqual(3);
  expect(dump(world.sql)).not.toEqual(stored);
});

test('overlapping commands all land, and one that fails takes no other with it', async () => {
  const world = await openWorld();
  const amounts = Array.from({ length: 30 }, (_, index) => (index === 11 ? -1 : 10_000));
  const outcomes = await Promise.allSettled(
    amounts.flatMap((amount) => [world.log(amount), world.tracker.tick()]),
  );

  expect(outcomes.filter(({ status }) => status === 'rejected')).toHaveLength(1);
  expect(dump(world.sql).entries).toHaveLength(29);
  expect(world.progress().pace.earnedMinor).toBe(290_000);
});

test('a double tap stores one entry, and two equal fares store two', async () => {
  const world = await openWorld();
  await Promise.all([world.log(5000, { id: 'one sheet' }), world.log(5000, { id: 'one sheet' })]);
  expect(dump(world.sql).entries).toHaveLength(1);
  await world.log(5000);
  expect(world.progress().pace.earnedMinor).toBe(10_000);
});

test('a save finds its entry by index, and never scans the history', async () => {
  const world = await openWorld();
  const statements = [];
  world.sql.beforeStatement = (source) => statements.push(source);
  await world.log(300_000);

  const plans = statements
    .filter((source) => source.includes('entries'))
    .flatMap((source) => world.sql.raw.prepare(`EXPLAIN QUERY PLAN ${source}`).all('[]'))
    .map(({ detail }) => detail);
  expect(plans.filter((detail) => detail.includes('entries'))).toEqual([
    expect.stringMatching(/^SEARCH entries .*\(id=\?\)/),
  ]);
});

test('figures follow the clock on a full disk, and the database catches up afterwards', async () => {
  const world = await openWorld();
  await world.log(300_000, { occurredAt: START + HOUR });
  const mend = failOn(world.sql, /COMMIT/, 'database or disk is full');
  world.now += 11 * DAY;
  await world.tracker.tick();
  expect([world.progress().mission.status, world.reached()]).toEqual(['missed', ['25%']]);

  mend();
  await world.tracker.tick();
  expect(dump(world.sql).missions[0].status).toBe('missed');
  expect(dump(world.sql).milestones[0].reachedAt).toBe(world.now);
});

test('a write that would take a currency’s total past 10^15 is refused', async () => {
  const world = await openWorld();
  await world.tracker.replaceRecords(
    parseBackup(backupOf({ now: START, entries: Array(1000).fill({ amountMinor: 1e12 }) })),
  );
  await world.tracker.startMission(MISSION);
  await expect(world.log(1)).rejects.toThrow('total in UGX too large');

  await world.tracker.startMission({ ...MISSION, currency: 'JPY' });
  await world.log(1);
  await expect(world.tracker.editMission(MISSION)).rejects.toThrow('total in UGX too large');
  expect(dump(world.sql).entries).toHaveLength(1001);
});
