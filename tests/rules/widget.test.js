import * as fc from 'fast-check';
import { todayText } from '@/lib/domain/pace/paceText';
import { progressAt } from '@/lib/domain/pace/progress';
import { streakAt } from '@/lib/domain/pace/streak';
import { widgetPayload } from '@/lib/domain/pace/widgetTimeline';
import { DAY, HOUR } from '@/lib/domain/time/calendar';
import { booksOf, english, START } from '../support/world';

const frameAt = ({ timeline }, instant) => timeline.findLast(({ at }) => at <= instant);

test('for two weeks the widget shows the app’s own figures, changing at the exact instant', () => {
  const scenario = fc.record({
    zone: fc.constantFrom('Africa/Kampala', 'America/New_York', 'Asia/Kathmandu'),
    restDays: fc.uniqueArray(fc.nat(6), { maxLength: 6 }),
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
    fc.property(fc.noBias(scenario), ({ zone, restDays, targetMinor, startAt, length, entries }) => {
      setZone(zone);
      const books = booksOf({
        mission: { targetMinor, startAt, deadlineAt: startAt + length },
        entries,
        settings: { restDays },
      });
      const payload = widgetPayload(books, START, english);
      const edges = payload.timeline.flatMap(({ at }) => [at - 1, at]);
      const samples = Array.from({ length: 48 }, (_, index) => START + index * 7 * HOUR);

      for (const instant of [...edges, ...samples].filter((at) => at >= START && at < START + 14 * DAY)) {
        const { pace, today } = progressAt(books, instant);
        const streak = streakAt(books, instant);
        expect(frameAt(payload, instant)).toMatchObject({
          percent: `${pace.percent}%`,
          status: pace.verdict,
          today: today && todayText(today, (minor) => english.money(minor, 'UGX'), english),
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

test('while amounts are hidden the widget shows none', () => {
  const books = booksOf({
    mission: { targetMinor: 9000, startAt: START, deadlineAt: START + 3 * DAY },
    entries: [[START, 1300]],
    settings: { amountsHidden: true },
  });
  expect(widgetPayload(books, START, english).timeline[0]).toMatchObject({
    percent: '14%',
    earned: '•••• of ••••',
    requiredDaily: '••••',
    today: '•••• to go today',
  });
});
