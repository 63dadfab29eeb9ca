import { DAY, HOUR } from '@/lib/domain/time/calendar';
import sample from '../fixtures/backup.json';
import { backupOf } from '../support/generate.mjs';
import { dump, failOn } from '../support/sqlite';
import { csvRequest, MISSION, openWorld, parseBackup, START } from '../support/world';

const COMMANDS = {
  log: ({ log }) => log(900_000),
  edit: ({ tracker }, entry) => tracker.editEntry({ ...entry, amountMinor: 100 }),
  delete: ({ tracker }, entry) => tracker.deleteEntry(entry.id),
  'new mission': ({ tracker }) => tracker.startMission({ ...MISSION, currency: 'EUR' }),
  'change of currency': ({ tracker }) => tracker.editMission({ ...MISSION, currency: 'USD' }),
  'carry-over': ({ tracker }) => tracker.startMission({ ...MISSION, carriesEntries: true }),
  import: ({ tracker }) =>
    tracker.importEntries(
      csvRequest('date,amount\n2027-02-20,500000\n2027-03-01,5', { movesStartBack: true }),
    ),
  'add milestone': ({ tracker }) => tracker.addMilestone({ label: 'Rent', thresholdMinor: 5 }),
  presets: ({ tracker }) => tracker.savePresets([1, 2]),
  settings: ({ tracker }) => tracker.changeSettings({ weeklyDay: 3 }),
  restore: ({ tracker }) => tracker.replaceRecords(parseBackup(sample)),
  'delete all': ({ tracker }) => tracker.clearRecords(),
};

test.each(Object.keys(COMMANDS))('%s leaves nothing behind, whichever statement fails', async (name) => {
  const world = await openWorld();
  await world.log(7, { occurredAt: START + DAY });
  const entry = await world.log(300_000);
  const [stored, published] = [dump(world.sql), world.state()];

  let failures = 0;
  for (;;) {
    let statement = 0;
    world.sql.beforeStatement = (source) => {
      if (!source.includes('checkpoint') && statement++ === failures) throw new Error('disk I/O error');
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

test.each([
  ['amount', ({ log }) => log(-1)],
  ['amount', ({ log }) => log(1.5)],
  ['amount', ({ log }) => log(1e12 + 1)],
  ['source', ({ log }) => log(1, { source: 'Gift' })],
  ['when', ({ log }) => log(1, { occurredAt: NaN })],
  ['mission', ({ log }) => log(1, { missionId: 'gone' })],
  ['target', ({ tracker }) => tracker.startMission({ ...MISSION, targetMinor: 0 })],
  ['currency', ({ tracker }) => tracker.editMission({ ...MISSION, currency: 'XXX' })],
  ['amount', ({ tracker }) => tracker.addMilestone({ label: 'Nothing', thresholdMinor: 0 })],
  ['2', ({ tracker }) => tracker.savePresets([5, 7, 5])],
  ['count', ({ tracker }) => tracker.savePresets([1, 2, 3, 4, 5, 6, 7])],
])('a command refuses a bad %s itself, naming the field', async (field, command) => {
  await expect(command(await openWorld())).rejects.toMatchObject({
    problems: { [field]: expect.any(String) },
  });
});

test('settings are checked, and the weekly day starts on the last of the locale’s week', async () => {
  const world = await openWorld({ firstWeekday: 0 });
  expect(world.state().settings.weeklyDay).toBe(6);
  await expect(world.tracker.changeSettings({ restDays: [0, 1, 2, 3, 4, 5, 6] })).rejects.toThrow(
    'one working day',
  );
  await expect(world.tracker.changeSettings({ briefingTime: '25:00' })).rejects.toThrow('must be a time');
});

test('restoring the same parsed backup twice stores all of it', async () => {
  const world = await openWorld();
  const backup = parseBackup(sample);
  await world.tracker.replaceRecords(backup);
  const stored = dump(world.sql);
  await world.tracker.replaceRecords(backup);
  expect(dump(world.sql)).toEqual(stored);
  expect([stored.presets.length, stored.settings.length]).toEqual([sample.presets.length, 1]);
});

test('the revision counts the user’s changes, and neither ticks nor bookkeeping', async () => {
  const rise = async (command) => {
    const world = await openWorld();
    const entry = await world.log(300_000);
    const { revision } = world.state();
    await command(world, entry);
    return world.state().revision - revision;
  };
  for (const command of Object.values(COMMANDS)) expect(await rise(command)).toBe(1);
  expect(await rise(({ tracker }) => tracker.tick())).toBe(0);
  expect(await rise(({ tracker }) => tracker.setToNow('lastNotificationSchedule'))).toBe(0);
  expect(await rise(({ tracker, state }) => tracker.markCelebrated(state().milestones[0].id))).toBe(0);
});
