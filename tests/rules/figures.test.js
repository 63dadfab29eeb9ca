import * as fc from 'fast-check';
import { EMPTY_LEDGER } from '@/lib/domain/entries/ledger';
import { evaluateMilestones, withAutomaticMilestones } from '@/lib/domain/missions/milestones';
import { sum } from '@/lib/domain/money/arithmetic';
import { countdownAt, paceAt } from '@/lib/domain/pace/pace';
import { gapText, previewText, requiredDailyCaption, resultText } from '@/lib/domain/pace/paceText';
import { progressAt } from '@/lib/domain/pace/progress';
import { sourceShares, statisticsOf } from '@/lib/domain/pace/statistics';
import { streakAt } from '@/lib/domain/pace/streak';
import { workingsOf } from '@/lib/domain/pace/workings';
import { SOURCES } from '@/lib/domain/records/records';
import { DAY, dayOf, isoDate, MINUTE, periodAround, startOfDay } from '@/lib/domain/time/calendar';
import cases from '../fixtures/figures.json';
import { booksOf, english, START } from '../support/world';

const dateOf = (day) => isoDate(startOfDay(day));

test.each(cases)('$name', (example) => {
  setZone(example.zone);
  const now = Date.parse(example.now);
  const books = booksOf(example);
  const { mission, ledger } = books;
  const pace = paceAt(mission, ledger, now);
  const statistics = statisticsOf({ mission, ledger, now });
  const left = countdownAt(mission.deadlineAt, now);
  const milestones = evaluateMilestones(
    withAutomaticMilestones([], mission, () => 'id'),
    ledger,
    now,
  );

  expect({
    ...pace,
    ...statistics,
    countdown: left && [left.days, left.hours, left.minutes],
    reached: milestones.filter(({ reachedAt }) => reachedAt).map(({ label }) => parseInt(label, 10)),
    streak: streakAt(books, now),
    projectedFinish:
      typeof statistics.projectedFinish === 'number'
        ? dateOf(statistics.projectedFinish)
        : statistics.projectedFinish,
  }).toMatchObject(example.expect);
});

test.each([
  ['acceptance 8', '700000 to go in 5 days', '200000 below pace'],
  ['exactly 105%', '475000 to go in 5 days', '25000 above pace'],
  ['at the deadline', 'Short by 90000', null],
  ['met too late', 'Reached after the deadline', null],
  ['over the target', 'Target reached', null],
])('the caption and gap of "%s"', (name, caption, gap) => {
  const example = cases.find((row) => row.name === name);
  const { mission, ledger } = booksOf(example);
  const pace = paceAt(mission, ledger, Date.parse(example.now));
  expect([(gap ? requiredDailyCaption : resultText)(pace, String), gapText(pace, String)]).toEqual([
    caption,
    gap,
  ]);
});

test.each([
  ['week', 1, '2027-01-04', '2027-01-10'],
  ['week', 0, '2027-01-10', '2027-01-16'],
  ['week', 6, '2027-01-09', '2027-01-15'],
  ['month', 1, '2027-01-01', '2027-01-31'],
  ['year', 1, '2027-01-01', '2027-12-31'],
])('the %s of Sunday 10 January, with weeks from day %i', (period, firstWeekday, from, to) => {
  const { first, last } = periodAround(Date.parse('2027-01-10T00:30:00+03:00'), period, firstWeekday);
  expect([dateOf(first), dateOf(last)]).toEqual([from, to]);
});

test('a streak runs across missions, and across years of clock changes', () => {
  setZone('America/Santiago');
  const now = Date.parse('2027-09-06T12:00:00-03:00');
  const everyOtherDay = (offset) =>
    Array.from({ length: 400 }, (_, index) => [now - (2 * index + offset) * DAY, 1]);
  const ledgers = [0, 1].map((offset) => booksOf({ mission: {}, entries: everyOtherDay(offset) }).ledger);
  const streakOf = (some) => streakAt({ ledgers: new Map(some.entries()), settings: { restDays: [] } }, now);
  expect([streakOf(ledgers), streakOf(ledgers.slice(1))]).toEqual([800, 1]);
});

test('source percentages sum to 100, each within a point of its true share', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 1, max: 1e14 }), { minLength: 1, maxLength: 6 }), (amounts) => {
      const shares = sourceShares(
        amounts.map((amountMinor, index) => ({ source: SOURCES[index], amountMinor })),
      );
      expect(sum(shares.map(({ percent }) => percent))).toBe(100);
      for (const { percent, amountMinor } of shares)
        expect(Math.abs(percent - (100 * amountMinor) / sum(amounts))).toBeLessThan(1);
    }),
  );
});

const TEN_DAYS = { targetMinor: 1_000_000, startAt: START, deadlineAt: START + 10 * DAY };

test('with nothing earned a mission is not judged for its first day', () => {
  const verdicts = (entries) =>
    [-1, MINUTE, DAY - 1, DAY].map((elapsed) => {
      const { pace } = progressAt(booksOf({ mission: TEN_DAYS, entries }), START + elapsed);
      return [pace.verdict, gapText(pace, String)];
    });
  const unjudged = [
    ['Not started', null],
    ['Just started', null],
    ['Just started', null],
    ['Behind', '100000 below pace'],
  ];
  expect(verdicts([])).toEqual(unjudged);
  expect(verdicts([[START + 5 * DAY, 500]])).toEqual(unjudged);
});

test('a mission that starts later previews its own days', () => {
  const mission = { ...TEN_DAYS, startAt: START + 20 * DAY, deadlineAt: START + 30 * DAY };
  expect(previewText(paceAt(mission, EMPTY_LEDGER, START), String)).toBe('10 days · 100000 a day');
});

test('days before the start count toward the average, and a late finish says how late', () => {
  const statistics = (entries) => statisticsOf({ ...booksOf({ mission: TEN_DAYS, entries }), now: START });
  expect(statistics([0, 1, 2, 3].map((days) => [START - days * DAY, 50_000]))).toMatchObject({
    averageDayMinor: 50_000,
    bestDayMinor: 50_000,
    daysLate: 6,
  });
  expect(statistics([[START, 100_000]]).daysLate).toBe(0);
});

test('the workings give each figure’s own sum', () => {
  const books = booksOf({
    mission: TEN_DAYS,
    entries: [
      [START, 100_000],
      [START + DAY, 20_000],
    ],
    settings: { restDays: [0] },
  });
  const sums = (now) =>
    workingsOf(progressAt(books, now), String).map(({ sum, result }) => `${sum}: ${result}`);
  expect(sums(START + DAY)).toEqual([
    '880000 to go ÷ 9 days left: 97778',
    '900000 to go when today began ÷ 8 working days left: 112500',
    '120000 earned, where an even pace would be at 100000: Ahead',
  ]);
  expect(sums(START + 6 * DAY)[1]).toBe(
    'The 880000 to go when today began is shared among the 3 working days left: Rest day',
  );
  expect(sums(START + 10 * DAY)).toEqual(['120000 earned of 1000000: Missed']);
});

test.each([
  [0, 0, 'Mar 1'],
  [0, 6, 'Mar 1 – Mar 7'],
  [-365, -365, 'Mar 1, 2026'],
  [-60, 0, 'Dec 31, 2026 – Mar 1, 2027'],
])('the days from %i to %i read "%s"', (from, to, text) => {
  expect(english.span(dayOf(START) + from, dayOf(START) + to, START)).toBe(text);
});
