import { DAY, HOUR } from '@/lib/domain/time/calendar';
import { dump } from '../support/sqlite';
import { MISSION, openWorld, START } from '../support/world';

const DOLLARS = { ...MISSION, currency: 'USD', targetMinor: 50_050 };
const presets = (world) => world.state().presets.map(({ amountMinor }) => amountMinor);

test.each([
  [{ name: '  ' }, 'Enter a name'],
  [{ name: '😀'.repeat(41) }, '41 of 40'],
  [{ deadlineAt: START }, 'in the past'],
  [{ deadlineAt: NaN }, 'complete date'],
  [{ startOn: START + 11 * DAY }, 'before the deadline'],
])('a mission with %j is refused', async (fields, message) => {
  const world = await openWorld({ mission: null });
  await expect(world.tracker.startMission({ ...MISSION, ...fields })).rejects.toThrow(message);
  expect(dump(world.sql).missions).toEqual([]);
});

test('a start of today means now, and another date means its midnight', async () => {
  const startAt = async (startOn) =>
    (await openWorld({ mission: { ...MISSION, startOn } })).progress().mission.startAt;
  expect(await startAt(START - 5 * HOUR)).toBe(START);
  expect(await startAt(START - DAY)).toBe(Date.parse('2027-02-28T00:00:00+03:00'));
});

test('a missed mission can be renamed, and a later deadline makes it active', async () => {
  const world = await openWorld();
  world.now += 12 * DAY;
  await world.tracker.editMission({ ...MISSION, name: 'Renamed' });
  expect(world.progress().mission).toMatchObject({ name: 'Renamed', status: 'missed', startAt: START });
  await expect(world.tracker.editMission({ ...MISSION, deadlineAt: world.now - HOUR })).rejects.toThrow(
    'in the past',
  );
  await world.tracker.editMission({ ...MISSION, deadlineAt: world.now + DAY });
  expect(world.progress().mission.status).toBe('active');
});

test('a new mission archives the old, and reseeds presets only for another currency', async () => {
  const world = await openWorld();
  await world.tracker.savePresets([700, 300]);
  await world.tracker.startMission(MISSION);
  expect(presets(world)).toEqual([700, 300]);
  await world.tracker.startMission(DOLLARS);
  expect(presets(world)).toEqual([500, 1000, 2000, 5000, 10_000, 20_000]);
  expect(dump(world.sql).missions.map(({ status }) => status)).toEqual(['archived', 'archived', 'active']);
});

test('a change of currency keeps face values, rounds up, and leaves archived missions alone', async () => {
  const world = await openWorld({ mission: DOLLARS });
  await world.log(1234);
  await world.tracker.startMission(DOLLARS);
  await world.log(20_000);
  await world.tracker.savePresets([25, 50, 1050]);
  await world.tracker.addMilestone({ label: 'Rent', thresholdMinor: 30_001 });
  await world.tracker.editMission({ ...MISSION, targetMinor: 501 });

  expect(dump(world.sql).entries.map(({ amountMinor }) => amountMinor)).toEqual([1234, 200]);
  expect(world.state().missions.map(({ currency }) => currency)).toEqual(['USD', 'UGX']);
  expect(world.state().milestones.map(({ thresholdMinor }) => thresholdMinor)).toEqual([
    126, 251, 301, 376, 501,
  ]);
  expect(presets(world)).toEqual([1, 11]);
});

test('presets that are still the starting set become the new currency’s', async () => {
  const world = await openWorld({ mission: DOLLARS });
  await world.tracker.editMission(MISSION);
  expect(presets(world)).toEqual([2000, 5000, 10_000, 20_000, 50_000, 100_000]);
});

test.each([
  ['the entry of 12.50 on 2027-03-01 would lose its cents', DOLLARS, MISSION, (world) => world.log(1250)],
  [
    'the entry of 10000000001 on 2027-03-01 would be too large',
    MISSION,
    DOLLARS,
    (world) => world.log(1e10 + 1),
  ],
  ['a preset would be too large', MISSION, DOLLARS, (world) => world.tracker.savePresets([1e11])],
])('nothing changes when %s', async (message, from, to, prepare) => {
  const world = await openWorld({ mission: from });
  await prepare(world);
  const before = dump(world.sql);
  await expect(world.tracker.editMission(to)).rejects.toThrow(message);
  expect(dump(world.sql)).toEqual(before);
});
