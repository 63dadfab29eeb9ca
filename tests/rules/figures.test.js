import * as fc from 'fast-check';
import { sum } from '@/lib/domain/arithmetic';
import { DAY, isoDate, periodAround, startOfDay } from '@/lib/domain/calendar';
import { evaluateMilestones, withAutomaticMilestones } from '@/lib/domain/milestones';
import { countdownAt, paceAt } from '@/lib/domain/pace';
import { gapText, requiredDailyCaption } from '@/lib/domain/paceText';
import { SOURCES } from '@/lib/domain/records';
import { sourceShares, statisticsOf } from '@/lib/domain/statistics';
import { streakCounter } from '@/lib/domain/streak';
import cases from '../fixtures/figures.json';
import { booksOf } from '../support/world';

const dateOf = (day) => isoDate(startOfDay(day));

test.each(cases)('$name', (example) => {
  setZone(example.zone);
  const now = Date.parse(example.now);
  const { mission, ledger } = booksOf(example);
  const pace = paceAt(mission, ledger, now);
  const statistics = statisticsOf({ mission, ledger, now });
  const left = countdownAt(mission.deadlineAt, now);
  const milestones = evaluateMilestones(
    withAutomaticMilestones([], mission, () => 'id'),
    pace.earnedMinor,
    now,
  );

  expect({
    ...pace,
    ...statistics,
    countdown: left && [left.days, left.hours, left.minutes],
    reached: milestones.filter(({ reachedAt }) => reachedAt).map(({ label }) => parseInt(label, 10)),
    streak: streakCounter([ledger])(now),
    projectedFinish:
      typeof statistics.projectedFinish === 'number'
        ? dateOf(statistics.projectedFinish)
        : statistics.projectedFinish,
  }).toMatchObject(example.expect);
});

test.each([
  ['acceptance 8', '700000 left over 5 days', '200000 below pace'],
  ['exactly 105%', '475000 left over 5 days', '25000 above pace'],
  ['at the deadline', 'Short by 90000', null],
  ['met too late', 'Reached after the deadline', null],
  ['over the target', 'Target reached', null],
])('the caption and gap of "%s"', (name, caption, gap) => {
  const example = cases.find((row) => row.name === name);
  const { mission, ledger } = booksOf(example);
  const pace = paceAt(mission, ledger, Date.parse(example.now));
  expect([requiredDailyCaption(pace, String), gapText(pace, String)]).toEqual([caption, gap]);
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
  expect(streakCounter(ledgers)(now)).toBe(800);
  expect(streakCounter(ledgers.slice(1))(now)).toBe(1);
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
