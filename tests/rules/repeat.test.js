import { atEndOf, startOf } from '@/lib/domain/missions/mission';
import { repeatDates } from '@/lib/domain/missions/repeat';
import { isoDate, wallTime } from '@/lib/domain/time/calendar';
import { MONDAY } from '../support/world';

const [SATURDAY, SUNDAY] = [6, 0];
const local = (text) => new Date(text.replace(' ', 'T')).getTime();

// Each row: the old start and deadline, now, and the new start date and deadline.
test.each([
  [
    'a week from Monday',
    MONDAY,
    '2027-03-02 09:00, 2027-03-07 23:59, 2027-03-08 07:00, 2027-03-08, 2027-03-14 23:59',
  ],
  [
    'a week from Sunday, into a clock change',
    SUNDAY,
    '2027-03-07 00:00, 2027-03-13 23:59, 2027-03-15 07:00, 2027-03-14, 2027-03-20 23:59',
  ],
  [
    'a week from Saturday, over a clock change',
    SATURDAY,
    '2027-10-30 00:00, 2027-11-05 23:59, 2027-11-06 07:00, 2027-11-06, 2027-11-12 23:59',
  ],
  [
    'a week completed early',
    MONDAY,
    '2027-03-01 09:00, 2027-03-07 23:59, 2027-03-04 07:00, 2027-03-08, 2027-03-14 23:59',
  ],
  [
    'a week, after weeks away',
    MONDAY,
    '2027-12-06 09:00, 2027-12-12 23:59, 2027-12-30 07:00, 2027-12-27, 2028-01-02 23:59',
  ],
  [
    'a week that ends a month',
    MONDAY,
    '2027-01-25 00:00, 2027-01-31 23:59, 2027-02-01 07:00, 2027-02-01, 2027-02-07 23:59',
  ],
  ['January', MONDAY, '2027-01-07 09:00, 2027-01-31 23:59, 2027-02-02 07:00, 2027-02-01, 2027-02-28 23:59'],
  [
    'January of a leap year',
    MONDAY,
    '2028-01-01 00:00, 2028-01-31 23:59, 2028-02-01 07:00, 2028-02-01, 2028-02-29 23:59',
  ],
  [
    'a leap February',
    MONDAY,
    '2028-02-01 00:00, 2028-02-29 23:59, 2028-03-01 07:00, 2028-03-01, 2028-03-31 23:59',
  ],
  [
    'a year’s last quarter',
    MONDAY,
    '2027-10-15 09:00, 2027-12-31 23:59, 2028-01-01 07:00, 2028-01-01, 2028-03-31 23:59',
  ],
  [
    'a quarter, after one away',
    MONDAY,
    '2027-01-01 00:00, 2027-03-31 23:59, 2027-07-09 07:00, 2027-07-01, 2027-09-30 23:59',
  ],
  ['a year', MONDAY, '2027-01-07 09:00, 2027-12-31 23:59, 2028-01-03 07:00, 2028-01-01, 2028-12-31 23:59'],
  ['ten days', MONDAY, '2027-05-01 14:00, 2027-05-11 14:00, 2027-05-12 07:30, 2027-05-12, 2027-05-22 07:30'],
  [
    'ten days and a clock change’s hour',
    MONDAY,
    '2027-11-01 14:00, 2027-11-11 14:00, 2027-11-12 07:30, 2027-11-12, 2027-11-22 07:30',
  ],
  [
    'seven times 24 hours over a clock change',
    MONDAY,
    '2027-03-10 14:00, 2027-03-17 15:00, 2027-03-18 07:30, 2027-03-18, 2027-03-25 07:30',
  ],
  [
    'a fortnight to a week’s end',
    MONDAY,
    '2027-05-03 00:00, 2027-05-16 23:59, 2027-05-17 07:30, 2027-05-17, 2027-05-31 07:30',
  ],
])('%s repeats', (_, firstWeekday, dates) => {
  setZone('America/New_York');
  const [startAt, deadlineAt, now] = dates.split(', ').map(local);
  const next = repeatDates({ startAt, deadlineAt }, now, firstWeekday);
  expect([isoDate(startOf(next, now)), `${isoDate(next.deadlineAt)} ${wallTime(next.deadlineAt)}`]).toEqual(
    dates.split(', ').slice(3),
  );
});

test('the end of a period is 23:59 on its last day', () => {
  expect(
    ['week', 'month', 'quarter', 'year'].map((period) => atEndOf(period, local('2028-02-09 10:00'), MONDAY)),
  ).toEqual(['02-13', '02-29', '03-31', '12-31'].map((date) => local(`2028-${date} 23:59`)));
});
