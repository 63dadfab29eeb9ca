import * as fc from 'fast-check';
import { DAY, HOUR } from '@/lib/domain/calendar';
import { paceAt } from '@/lib/domain/pace';
import { streakCounter } from '@/lib/domain/streak';
import { widgetPayload } from '@/lib/domain/widgetTimeline';
import { booksOf, english, START } from '../support/world';

const frameAt = ({ timeline }, instant) => timeline.findLast(({ at }) => at <= instant);

test('for two weeks the widget shows the app’s own figures, changing at the exact instant', () => {
  const scenario = fc.record({
    zone: fc.constantFrom('Africa/Kampala', 'America/New_York', 'Asia/Kathmandu'),
    targetMinor: fc.integer({ min: 1, max: 2_000_000 }),
    startAt: fc.integer({ min: START - 20 * DAY, max: START + 3 * DAY }),
    length: fc.integer({ min: HOUR, max: 50 * DAY }),
    entries: fc.array(
      fc.tuple(
        fc.integer({ min: START - 5 * DAY, max: START + 16 * DAY }),
        fc.integer({ min: 1, max: 300_000 }),
      ),
    ),
  });
  fc.assert(
    fc.property(fc.noBias(scenario), ({ zone, targetMinor, startAt, length, entries }) => {
      setZone(zone);
      const books = booksOf({ mission: { targetMinor, startAt, deadlineAt: startAt + length }, entries });
      const payload = widgetPayload(books, START, english);
      const edges = payload.timeline.flatMap(({ at }) => [at - 1, at]);
      const samples = Array.from({ length: 48 }, (_, index) => START + index * 7 * HOUR);

      for (const instant of [...edges, ...samples].filter((at) => at >= START && at < START + 14 * DAY)) {
        const pace = paceAt(books.mission, books.ledger, instant);
        const streak = streakCounter([books.ledger])(instant);
        expect(frameAt(payload, instant)).toMatchObject({
          percent: `${pace.percent}%`,
          status: pace.status,
          requiredDaily: /Completed|Missed/.test(pace.status)
            ? null
            : english.money(pace.requiredDailyMinor, 'UGX'),
          streak: streak ? `${streak}-day streak` : null,
        });
      }
    }),
  );
});

test('past two weeks only progress is left, until a frame at the distant deadline', () => {
  const books = booksOf({
    mission: { targetMinor: 1000, startAt: START, deadlineAt: START + 400 * DAY },
    entries: [[START, 300]],
  });
  expect(widgetPayload(books, START, english).timeline.slice(-2)).toMatchObject([
    {
      at: START + 14 * DAY,
      percent: '30%',
      progress: 0.3,
      requiredDaily: null,
      status: null,
      streak: null,
      ending: null,
    },
    { at: START + 400 * DAY, percent: '30%', status: 'Missed', ending: 'Deadline passed' },
  ]);
});

test('the bar stops at full, and a completed mission shows no countdown', () => {
  const books = booksOf({
    mission: { targetMinor: 1000, startAt: START, deadlineAt: START + DAY },
    entries: [[START, 1300]],
  });
  expect(widgetPayload(books, START, english).timeline[0]).toMatchObject({
    percent: '130%',
    progress: 1,
    status: 'Completed',
    ending: 'Target reached',
  });
});
