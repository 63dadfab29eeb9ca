import * as fc from 'fast-check';
import { writeBackup } from '@/lib/domain/files/backup';
import { ledgerOf } from '@/lib/domain/missions/books';
import { awaitsCelebration } from '@/lib/domain/missions/milestones';
import { repeatDates } from '@/lib/domain/missions/repeat';
import { paceAt } from '@/lib/domain/pace/pace';
import { streakAt } from '@/lib/domain/pace/streak';
import { SOURCES } from '@/lib/domain/records/records';
import { Refusal } from '@/lib/domain/records/refusal';
import { tidy } from '@/lib/domain/text/text';
import { DAY, HOUR } from '@/lib/domain/time/calendar';
import { dump } from '../support/sqlite';
import { MISSION, MONDAY, openWorld, parseBackup } from '../support/world';

// Coarse steps make equal instants, and entries exactly on the deadline, common.
const offset = fc.integer({ min: -12, max: 12 }).map((steps) => steps * 8 * HOUR);
const extreme = fc.oneof(
  { weight: 5, arbitrary: fc.constant(null) },
  fc.constantFrom(-DAY, -3 * HOUR, 0, Date.UTC(3000, 0) - 1),
);
const amount = fc.oneof(
  fc.integer({ min: 1, max: 60 }).map((n) => n * 10_000),
  fc.integer({ min: 1, max: 400_000 }),
);
const currency = fc.constantFrom('UGX', 'UGX', 'JPY', 'USD');
const textOf = (longest) =>
  fc.oneof(
    fc.constant(`${'x'.repeat(longest - 1)}\ud83d`),
    fc
      .string({
        unit: fc.constantFrom('a', '\0', '\n', '"', '\\', '\ud83d', '\ude00', '\ufffd', '\u202e', '힣'),
      })
      .map((text) => `a${text}`),
  );
const step = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields });
const steps = fc.oneof(
  {
    weight: 5,
    arbitrary: step('log', {
      amount,
      offset,
      extreme,
      note: textOf(200),
      source: fc.constantFrom(...SOURCES),
    }),
  },
  step('edit', { pick: fc.nat(), amount, offset, source: fc.constantFrom(...SOURCES) }),
  step('move', { pick: fc.nat(), to: fc.nat() }),
  step('remove', { pick: fc.nat() }),
  step('target', { amount }),
  step('deadline', { offset }),
  step('currency', { currency }),
  step('mission', { currency, extreme, name: textOf(40), carriesEntries: fc.boolean() }),
  step('repeat', {}),
  step('milestone', { amount, label: textOf(40) }),
  step('wait', { offset }),
  step('relaunch', {}),
);
const MAY_BE_REFUSED = /deadline|currency|milestone|move|mission/;

const unit = (code) => (code === 'USD' ? 100 : 1);
const midnightOf = (instant) => new Date(instant).setHours(0, 0, 0, 0);

/** Each runs one step on the tracker, and if that is accepted, on a plain list of entries. */
function actions(world, entries, given) {
  const { tracker, now } = world;
  const { missions } = world.state();
  const mission = missions.at(-1);
  const entry = entries[given.pick % entries.length];
  const occurredAt = given.extreme ?? now + given.offset;
  const own = entries.filter(({ missionId }) => missionId === mission.id);
  const edit = async (fields) =>
    entry && (await tracker.editEntry({ ...entry, ...fields })) && Object.assign(entry, fields);

  async function start(draft) {
    await tracker.startMission(draft);
    const next = world.progress().mission;
    if (!draft.carriesEntries || next.currency !== mission.currency) return;
    for (const carried of own.filter(
      ({ occurredAt: at }) => (at > now || at > mission.deadlineAt) && at >= midnightOf(next.startAt),
    ))
      carried.missionId = next.id;
  }

  return {
    async log() {
      const holdsIt = (other) =>
        other.currency === mission.currency &&
        midnightOf(other.startAt) <= occurredAt &&
        occurredAt <= other.deadlineAt;
      const { id: missionId } =
        (occurredAt < midnightOf(mission.startAt) && missions.findLast(holdsIt)) || mission;
      entries.push({
        ...(await world.log(given.amount, { occurredAt, note: given.note, source: given.source })),
        missionId,
      });
    },
    edit: () => edit({ amountMinor: given.amount, occurredAt, source: given.source }),
    move: () => edit({ missionId: missions[given.to % missions.length].id }),
    remove: async () => entry && tracker.deleteEntry(entries.splice(entries.indexOf(entry), 1)[0].id),
    target: () => tracker.editMission({ ...mission, targetMinor: given.amount * 3 }),
    deadline: () => tracker.editMission({ ...mission, deadlineAt: occurredAt }),
    mission: () =>
      start({ ...MISSION, ...given, startOn: given.extreme ?? undefined, deadlineAt: now + 2 * DAY }),
    repeat: () =>
      start({ ...mission, ...repeatDates(mission, now, MONDAY), repeats: true, carriesEntries: true }),
    milestone: () => tracker.addMilestone({ label: given.label, thresholdMinor: given.amount }),
    relaunch: () => world.relaunch(),
    wait() {
      world.now = occurredAt;
      return tracker.tick();
    },
    async currency() {
      const rescale = (minor) => (minor * unit(given.currency)) / unit(mission.currency);
      await tracker.editMission({
        ...mission,
        currency: given.currency,
        targetMinor: Math.ceil(rescale(mission.targetMinor)),
      });
      for (const rescaled of own) rescaled.amountMinor = rescale(rescaled.amountMinor);
    },
  };
}

function recount({ id, targetMinor, startAt, deadlineAt }, entries, now) {
  const upTo = (limit) =>
    entries
      .filter((entry) => entry.missionId === id && entry.occurredAt <= limit)
      .reduce((total, entry) => total + entry.amountMinor, 0);
  const earnedMinor = upTo(now);
  const remainingDays = Math.max(1, Math.ceil((deadlineAt - Math.max(now, startAt)) / DAY));
  const actual = BigInt(earnedMinor) * BigInt(deadlineAt - startAt) * 20n;
  const expected = BigInt(targetMinor) * BigInt(Math.max(0, now - startAt));

  let status = 'On track';
  if (earnedMinor > 0 && actual >= expected * 21n) status = 'Ahead';
  if (actual < expected * 19n) status = 'Behind';
  if (now >= deadlineAt) status = 'Missed';
  if (upTo(Math.min(now, deadlineAt)) >= targetMinor) status = 'Completed';

  const dates = new Set(entries.map(({ occurredAt }) => new Date(occurredAt).toDateString()));
  const logged = (daysAgo) => dates.has(new Date(now - daysAgo * DAY).toDateString());
  let streak = 0;
  while (logged(streak + (logged(0) ? 0 : 1))) streak++;

  const requiredDailyMinor = Math.ceil(Math.max(0, targetMinor - earnedMinor) / remainingDays);
  return {
    earnedMinor,
    remainingDays,
    requiredDailyMinor,
    status,
    streak,
    percent: Math.floor((earnedMinor * 100) / targetMinor),
  };
}

const byId = (records) => [...records].sort((a, b) => a.id.localeCompare(b.id));

function expectRecount(world, entries) {
  const [state, stored, { now }] = [world.state(), dump(world.sql), world];
  for (const mission of state.missions) {
    const right = recount(mission, entries, now);
    expect({
      ...paceAt(mission, ledgerOf(state, mission.id), now),
      streak: streakAt(state, now),
    }).toMatchObject(right);
    const ownStatus = { Completed: 'completed', Missed: 'missed' }[right.status] ?? 'active';
    expect(mission.status).toBe(mission === state.missions.at(-1) ? ownStatus : 'archived');
  }

  const { mission, pace } = world.progress();
  for (const { kind, label, thresholdMinor, reachedAt } of state.milestones) {
    if (kind === 'auto')
      expect(thresholdMinor).toBe(Math.ceil((mission.targetMinor * parseInt(label, 10)) / 100));
    expect(reachedAt !== null).toBe(pace.earnedMinor >= thresholdMinor);
  }
  expect(state.milestones.filter(awaitsCelebration).length).toBeLessThan(2);

  expect(stored.missions).toEqual(state.missions);
  expect(stored.entries).toMatchObject(entries.map((entry) => ({ ...entry, note: tidy(entry.note) })));
  expect(stored.entries.slice(-1)).toMatchObject([state.lastEntry].filter(Boolean));
  expect(byId(stored.milestones.filter(({ missionId }) => missionId === mission.id))).toEqual(
    byId(state.milestones).map((milestone) => ({ ...milestone, celebrated: Number(milestone.celebrated) })),
  );
}

async function expectBackupRestores(world) {
  for (const { id } of world.state().milestones) await world.tracker.markCelebrated(id);
  await world.tracker.setToNow('lastBackupAt');
  const records = await world.tracker.allRecords();
  const other = await openWorld({ now: world.now, mission: null });
  await other.tracker.replaceRecords(parseBackup(writeBackup(records, world.now)));
  expect(await other.tracker.allRecords()).toEqual(records);
}

test('after any sequence of commands every mission equals a plain recount, and a backup restores it all', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { minLength: 10, maxLength: 40 }), async (sequence) => {
      const world = await openWorld();
      const entries = [];
      for (const next of sequence) {
        const perform = actions(world, entries, next)[next.kind];
        await perform().catch((error) => {
          if (!(error instanceof Refusal && MAY_BE_REFUSED.test(next.kind))) throw error;
        });
        expectRecount(world, entries);
      }
      await expectBackupRestores(world);
    }),
    { numRuns: 80 },
  );
});
