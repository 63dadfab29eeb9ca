import type { Format, Money } from '@/lib/domain/text/format';
import { counted } from '@/lib/domain/text/text';
import { countdownAt, hasEnded, type Pace } from './pace';
import type { Progress } from './progress';
import type { Today } from './today';

/** How an ended mission came out. */
export function resultText({ status, remainingMinor }: Pace, money: Money): string {
  if (status === 'Completed') return 'Target reached';
  return remainingMinor ? `Short by ${money(remainingMinor)}` : 'Reached after the deadline';
}

export const requiredDailyCaption = ({ remainingMinor, remainingDays }: Pace, money: Money) =>
  `${money(remainingMinor)} to go in ${counted(remainingDays, 'day')}`;

/** Null until there is a pace to judge, and once the mission has ended. */
export function gapText({ status, verdict, gapMinor }: Pace, money: Money): string | null {
  if (hasEnded(status) || verdict !== status) return null;
  if (gapMinor === 0) return 'Exactly on pace';
  return `${money(Math.abs(gapMinor))} ${gapMinor > 0 ? 'above' : 'below'} pace`;
}

export const toGoCaption = ({ dueBy }: Today, format: Format) =>
  dueBy === null ? 'to go today' : `to go by ${format.time(dueBy)}`;

export function todayText(today: Today, money: Money, format: Format): string {
  if (today.goalMinor === 0) return 'Rest day';
  return today.toGoMinor ? `${money(today.toGoMinor)} ${toGoCaption(today, format)}` : 'Today’s goal is met';
}

/** What is left to do after a save. */
export function outlookText({ pace, today }: Progress, money: Money, format: Format): string {
  if (today) return todayText(today, money, format);
  return hasEnded(pace.status) ? resultText(pace, money) : requiredDailyCaption(pace, money);
}

/** What a mission form would lead to. */
export function previewText(pace: Pace, money: Money): string {
  if (hasEnded(pace.status)) return resultText(pace, money);
  return `${counted(pace.remainingDays, 'day')} · ${money(pace.requiredDailyMinor)} a day`;
}

export const streakText = (streak: number) =>
  streak
    ? `You have logged income ${counted(streak, 'day')} in a row.`
    : 'Log income today to start a streak.';

export function countdownText({ mission, pace, now }: Progress): string {
  const left = countdownAt(mission.deadlineAt, now);
  if (!left) return 'Deadline passed';
  return pace.status === 'Completed' ? 'Finished early' : `${left.days}d ${left.hours}h ${left.minutes}m`;
}
