import type { Instant, Mission } from '@/lib/domain/records/records';
import { dayOf, startOfDate } from '@/lib/domain/time/calendar';
import { requireMission } from './books';

const hasBegunBy = ({ startAt }: Mission, instant: Instant) =>
  instant >= startAt || dayOf(instant) === dayOf(startAt);

/** The current mission, unless the date is before its start date and within an earlier one in its currency. */
export function missionForDate(missions: readonly Mission[], occurredAt: Instant): Mission {
  const current = requireMission({ missions });
  if (hasBegunBy(current, occurredAt)) return current;
  return (
    missions.findLast(
      (mission) =>
        mission.currency === current.currency &&
        occurredAt <= mission.deadlineAt &&
        hasBegunBy(mission, occurredAt),
    ) ?? current
  );
}

/** From when on a new mission may take over the old one's entries: those that are upcoming or past its deadline. */
export function carryOverFrom(
  old: Mission,
  next: Pick<Mission, 'currency' | 'startAt'>,
  now: Instant,
): Instant {
  if (old.currency !== next.currency) return Infinity;
  return Math.max(Math.min(now, old.deadlineAt) + 1, startOfDate(next.startAt));
}
