import dayjs from 'dayjs';
import { remainingDaysAt } from '@/lib/domain/pace/pace';
import type { Instant, Mission } from '@/lib/domain/records/records';
import { dayOf, noonOf } from '@/lib/domain/time/calendar';
import { atEndOf, atEndOfDay, deadlineInDays, type MissionDraft } from './mission';

type Dates = Pick<MissionDraft, 'startOn' | 'deadlineAt'>;

/** The first run of `length` units after the deadline's date that is not yet over. */
function nextRun(deadlineAt: Instant, length: number, unit: 'week' | 'month', now: Instant): Dates {
  // Noon exists on every date, whatever the clocks do.
  const first = dayjs(noonOf(dayOf(deadlineAt) + 1));
  for (let skipped = 0; ; skipped += length) {
    const end = atEndOfDay(+first.add(skipped + length, unit).subtract(1, 'day'));
    if (end > now) return { startOn: +first.add(skipped, unit), deadlineAt: end };
  }
}

/** A week repeats as the next week, months as the next run of as many, and any other from now for as many days. */
export function repeatDates(mission: Mission, now: Instant, firstWeekday: number): Dates {
  const { startAt, deadlineAt } = mission;
  if (deadlineAt === atEndOf('week', startAt, firstWeekday)) return nextRun(deadlineAt, 1, 'week', now);
  if (deadlineAt === atEndOf('month', deadlineAt, firstWeekday)) {
    const monthOf = (instant: Instant) => 12 * dayjs(instant).year() + dayjs(instant).month();
    return nextRun(deadlineAt, monthOf(deadlineAt) - monthOf(startAt) + 1, 'month', now);
  }
  // The hour of a clock change adds no day, whether the deadline was picked on a calendar or as 24-hour days.
  const days = Math.min(
    remainingDaysAt(mission, startAt),
    Math.ceil(dayjs(deadlineAt).diff(startAt, 'day', true)),
  );
  return { deadlineAt: deadlineInDays(Math.max(1, days), now) };
}
