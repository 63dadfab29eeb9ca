import type { Money } from '@/lib/domain/text/format';
import { counted } from '@/lib/domain/text/text';
import { hasEnded, type Pace } from './pace';
import type { Progress } from './progress';
import type { Today } from './today';

/** One of Command Center's figures, worked out in the user's own numbers. */
interface Working {
  title: string;
  result: string;
  sum: string;
  meaning: string;
}

function requiredDailyWorking(
  { remainingMinor, remainingDays, requiredDailyMinor }: Pace,
  money: Money,
): Working {
  return {
    title: 'Required daily',
    result: money(requiredDailyMinor),
    sum: `${money(remainingMinor)} to go ÷ ${counted(remainingDays, 'day')} left`,
    meaning:
      'An average over every 24 hours to the deadline, rest days included. Each entry lowers it a little.',
  };
}

function todayWorking({ goalMinor, openingShortfallMinor, workingDays }: Today, money: Money): Working {
  const opening = `${money(openingShortfallMinor)} to go when today began`;
  const days = `${counted(workingDays, 'working day')} left`;
  const shared = workingDays ? `${opening} ÷ ${days}` : `All of the ${opening}, as no working day is left`;
  return {
    title: 'Today’s goal',
    result: goalMinor ? money(goalMinor) : 'Rest day',
    sum: goalMinor ? shared : `The ${opening} is shared among the ${days}`,
    meaning:
      'It counts whole working days and holds still until midnight, so it can differ from required daily. Meet it every day and you finish on time.',
  };
}

function statusWorking({ mission, pace }: Progress, money: Money): Working {
  const { status, verdict, earnedMinor, expectedMinor } = pace;
  const earned = `${money(earnedMinor)} earned`;
  if (hasEnded(status)) {
    const meaning = 'Only money dated up to the deadline can complete a mission.';
    return { title: 'Status', result: status, sum: `${earned} of ${money(mission.targetMinor)}`, meaning };
  }
  const grace = verdict === status ? '' : ' With nothing earned, the first 24 hours are not judged.';
  return {
    title: 'Status',
    result: verdict,
    sum: `${earned}, where an even pace would be at ${money(expectedMinor)}`,
    meaning: `On track means within 5% of an even pace, which is the white mark on the ring. You can be On track and still short.${grace}`,
  };
}

export function workingsOf(progress: Progress, money: Money): Working[] {
  const { pace, today } = progress;
  return [
    ...(hasEnded(pace.status) ? [] : [requiredDailyWorking(pace, money)]),
    ...(today ? [todayWorking(today, money)] : []),
    statusWorking(progress, money),
  ];
}
