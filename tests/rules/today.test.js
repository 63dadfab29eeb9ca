import * as fc from 'fast-check';
import { progressAt } from '@/lib/domain/pace/progress';
import { streakAt } from '@/lib/domain/pace/streak';
import { DAY, dayOf, endOfDay, MINUTE, startOfDay, weekdayOf } from '@/lib/domain/time/calendar';
import cases from '../fixtures/today.json';
import { booksOf, START } from '../support/world';

test.each(cases)('$name', (example) => {
  setZone(example.zone);
  const [books, now] = [booksOf(example), Date.parse(example.now)];
  expect({ today: progressAt(books, now).today, streak: streakAt(books, now) }).toMatchObject(example.expect);
});

const zones = fc.constantFrom(
  'Africa/Kampala',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
);
const restDayChoices = fc.uniqueArray(fc.nat(6), { maxLength: 6 });

test('today’s goal holds still all day, and meeting it every day completes the mission on time', () => {
  const scenario = fc.record({
    zone: zones,
    restDays: restDayChoices,
    targetMinor: fc.oneof(fc.integer({ min: 1, max: 50 }), fc.integer({ min: 1, max: 1e12 })),
    startAt: fc.integer({ min: START, max: START + 365 * DAY }),
    length: fc.oneof(fc.integer({ min: MINUTE, max: 3 * DAY }), fc.integer({ min: MINUTE, max: 45 * DAY })),
    workedAt: fc.double({ min: 0, max: 1, noNaN: true }),
  });
  fc.assert(
    fc.property(fc.noBias(scenario), ({ zone, restDays, targetMinor, startAt, length, workedAt }) => {
      setZone(zone);
      const mission = { targetMinor, startAt, deadlineAt: startAt + length };
      const entries = [];
      const at = (instant) => progressAt(booksOf({ mission, entries, settings: { restDays } }), instant);

      for (let day = dayOf(startAt); ; day++) {
        const [opens, closes] = [
          Math.max(startAt, startOfDay(day)),
          Math.min(mission.deadlineAt - 1, endOfDay(day)),
        ];
        if (!at(opens).today) break;
        const { goalMinor } = at(opens).today;
        const midway = Math.floor(opens + workedAt * (closes - opens));
        const firstFare = Math.floor(goalMinor / 2);
        entries.push([midway, firstFare]);
        for (const instant of [opens, midway, closes]) expect(at(instant).today.goalMinor).toBe(goalMinor);
        entries.push([closes, at(closes).today.toGoMinor]);
      }
      expect(at(mission.deadlineAt).pace).toMatchObject({ status: 'Completed', earnedMinor: targetMinor });
    }),
    { numRuns: 300 },
  );
});

test('the streak equals a plain count, over any missions and rest days', () => {
  const missions = fc.array(fc.array(fc.integer({ min: START - 12 * DAY, max: START + 2 * DAY })), {
    maxLength: 8,
  });
  fc.assert(
    fc.property(zones, restDayChoices, fc.noBias(missions), (zone, restDays, instants) => {
      setZone(zone);
      const ledgers = instants.map(
        (own) => booksOf({ mission: {}, entries: own.map((at) => [at, 1]) }).ledger,
      );
      const books = { ledgers: new Map(ledgers.entries()), settings: { restDays } };
      const logged = new Set(instants.flat().map(dayOf));

      for (const now of [START, START + 3 * DAY, START - 4 * DAY]) {
        let streak = 0;
        for (
          let day = dayOf(now);
          day === dayOf(now) || logged.has(day) || restDays.includes(weekdayOf(day));
          day--
        )
          streak += logged.has(day);
        expect(streakAt(books, now)).toBe(streak);
      }
    }),
  );
});
