import { hasEnded, type Pace } from './pace';
import { counted } from './text';

type Money = (minor: number) => string;

export function requiredDailyCaption({ status, remainingMinor, remainingDays }: Pace, money: Money): string {
  if (status === 'Completed') return 'Target reached';
  if (status === 'Missed')
    return remainingMinor ? `Short by ${money(remainingMinor)}` : 'Reached after the deadline';
  return `${money(remainingMinor)} left over ${counted(remainingDays, 'day')}`;
}

/** Null once the mission has ended, when there is no pace to keep. */
export function gapText({ status, gapMinor }: Pace, money: Money): string | null {
  if (hasEnded(status)) return null;
  if (gapMinor === 0) return 'Exactly on pace';
  return `${money(Math.abs(gapMinor))} ${gapMinor > 0 ? 'above' : 'below'} pace`;
}

/** What a save has done to the required daily. */
export function outlookText(pace: Pace, money: Money): string {
  return hasEnded(pace.status)
    ? requiredDailyCaption(pace, money)
    : `Required daily is now ${money(pace.requiredDailyMinor)}`;
}

/** What a mission form would lead to. */
export function previewText(pace: Pace, money: Money): string {
  if (hasEnded(pace.status)) return requiredDailyCaption(pace, money);
  return `${counted(pace.remainingDays, 'day')} · ${money(pace.requiredDailyMinor)} a day`;
}
