import * as fc from 'fast-check';
import { allLedgers } from '@/lib/domain/books';
import { DAY, HOUR } from '@/lib/domain/calendar';
import { Refusal } from '@/lib/domain/refusal';
import { streakCounter } from '@/lib/domain/streak';
import { dump } from '../support/sqlite';
import { MISSION, openWorld } from '../support/world';

// Coarse steps make equal instants, and entries exactly on the deadline, common.
const offset = fc.integer({ min: -12, max: 12 }).map((steps) => steps * 8 * HOUR);
const amount = fc.oneof(
  fc.integer({ min: 1, max: 60 }).map((n) => n * 10_000),
  fc.integer({ min: 1, max: 400_000 }),
);
const currency = fc.constantFrom('UGX', 'JPY', 'USD');
const step = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields });
const steps = fc.oneof(
  { weight: 4, arbitrary: step('log', { amount, offset }) },
  step('edit', { pick: fc.nat(), amount, offset }),
  step('remove', { pick: fc.nat() }),
  step('target', { amount }),
  step('deadline', { offset }),
  step('currency', { currency }),
  step('mission', { currency }),
  step('milestone', { amount }),
  step('wait', { offset }),
  step('relaunch', {}),
);

const unit = (code) => (code === 'USD' ? 100 : 1);

/** Runs one step on the tracker, and if that is accepted, on a plain list of entries. */
async function perform(world, entries, { kind, amount: amountMinor, offset: delay, pick, currency: code }) {
  const { tracker } = world;
  const { mission } = world.progress();
  const entry = entries[pick % entries.length];
  const occurredAt = world.now + delay;

  if (kind === 'log')
    entries.push({ ...(await world.log(amountMinor, { occurredAt })), missionId: mission.id });
  if (kind === 'edit' && entry) await tracker.editEntry(Object.assign(entry, { amountMinor, occurredAt }));
  if (kind === 'remove' && entry) await tracker.deleteEntry(entries.splice(entries.indexOf(entry), 1)[0].id);
  if (kind === 'target') await tracker.editMission({ ...mission, targetMinor: amountMinor * 3 });
  if (kind === 'deadline') await tracker.editMission({ ...mission, deadlineAt: occurredAt });
  if (kind === 'mission')
    await tracker.startMission({ ...MISSION, currency: code, deadlineAt: world.now + 4 * DAY });
  if (kind === 'milestone') await tracker.addMilestone({ label: 'Mine', thresholdMinor: amountMinor });
  if (kind === 'relaunch') await world.relaunch();
  if (kind === 'wait') {
    world.now = occurredAt;
    await tracker.tick();
  }
  if (kind === 'currency') {
    const rescale = (minor) => (minor * unit(code)) / unit(mission.currency);
    await tracker.editMission({
      ...mission,
      currency: code,
      targetMinor: Math.ceil(rescale(mission.targetMinor)),
    });
    for (const own of entries.filter(({ missionId }) => missionId === mission.id))
      own.amountMinor = rescale(own.amountMinor);
  }
}

function recount({ id, targetMinor, startAt, deadlineAt }, entries, now) {
  const upTo = (limit) =>
    entries
      .filter((entry) => entry.missionId === id && entry.occurredAt <= limit)
      .reduce((total, entry) => total + entry.amountMinor, 0);
  const earnedMinor = upTo(now);
  const remainingDays = Math.max(1, Math.ceil((deadlineAt - now) / DAY));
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

test('after any sequence of commands, the figures, milestones and database equal a plain recount', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(steps, { minLength: 10, maxLength: 40 }), async (sequence) => {
      const world = await openWorld();
      const entries = [];
      for (const next of sequence) {
        await perform(world, entries, next).catch((error) => {
          if (!(error instanceof Refusal && /deadline|currency|milestone/.test(next.kind))) throw error;
        });

        const state = world.state();
        const { mission, pace } = world.progress();
        const right = recount(mission, entries, world.now);
        expect({ ...pace, streak: streakCounter(allLedgers(state))(world.now) }).toMatchObject(right);
        expect(mission.status).toBe({ Completed: 'completed', Missed: 'missed' }[right.status] ?? 'active');

        for (const { kind, label, thresholdMinor, reachedAt } of state.milestones) {
          if (kind === 'auto')
            expect(thresholdMinor).toBe(Math.ceil((mission.targetMinor * parseInt(label, 10)) / 100));
          expect(reachedAt !== null).toBe(right.earnedMinor >= thresholdMinor);
        }
        expect(
          state.milestones.filter(({ reachedAt, celebrated }) => reachedAt && !celebrated).length,
        ).toBeLessThan(2);

        const stored = dump(world.sql);
        expect(stored.missions).toEqual(state.missions);
        expect(byId(stored.entries)).toMatchObject(byId(entries).map((entry) => ({ ...entry, note: null })));
        expect(byId(stored.milestones.filter(({ missionId }) => missionId === mission.id))).toEqual(
          byId(state.milestones).map((milestone) => ({
            ...milestone,
            celebrated: Number(milestone.celebrated),
          })),
        );
      }
    }),
    { numRuns: 80 },
  );
});
