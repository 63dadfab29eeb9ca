import type { Books } from '@/lib/domain/missions/books';
import { scaleUp } from '@/lib/domain/money/arithmetic';
import { missionStateAt } from '@/lib/domain/pace/pace';
import { todayText } from '@/lib/domain/pace/paceText';
import { type Progress, progressAt } from '@/lib/domain/pace/progress';
import { streakAt } from '@/lib/domain/pace/streak';
import type { Instant, Mission } from '@/lib/domain/records/records';
import type { Format, Money } from '@/lib/domain/text/format';
import { counted, countedEntries } from '@/lib/domain/text/text';
import { dayOf } from '@/lib/domain/time/calendar';
import {
  type Briefing,
  type PlannedReminder,
  planReminders,
  type ReminderKind,
  type StreakWarning,
  type WeeklySummary,
} from './reminderPlan';

export interface Reminder {
  id: string;
  kind: ReminderKind;
  at: Instant;
  /** The wall-clock time that the user chose, HH:mm. */
  time: string;
  title: string;
  body: string;
}

/** A title, then the body's sentences. The main figure leads, since lock screens cut text short. */
type Wording = [title: string, ...sentences: (string | false | null)[]];

/** Null while the user keeps amounts off the lock screen. */
type ShownMoney = Money | null;

const KEEP_GOING = 'Open the app to keep reminders coming.';

function standing({ mission, pace, now }: Progress, format: Format): string {
  const { percent, verdict, remainingDays } = pace;
  if (verdict === 'Completed') return `Completed, at ${percent}% of your target.`;
  if (verdict === 'Missed') return `Deadline missed, with ${percent}% earned.`;
  // This close, a count of days would leave it open which date is meant.
  const nearDate = ['today', 'tomorrow'][dayOf(mission.deadlineAt) - dayOf(now)];
  const timeLeft = nearDate
    ? `the deadline ${nearDate} at ${format.time(mission.deadlineAt)}`
    : `${counted(remainingDays, 'day')} left`;
  return `${verdict} at ${percent}%, with ${timeLeft}.`;
}

function closingWording(briefing: Briefing, money: ShownMoney, format: Format): Wording {
  const { remainingMinor, percent } = briefing.pace;
  const shortfall = money ? `Short by ${money(remainingMinor)}` : `Mission ended at ${percent}%`;
  return [remainingMinor ? shortfall : 'Target reached after the deadline', standing(briefing, format)];
}

/** Rounded up to a tenth, so that earning this share is enough. */
const shareOfTarget = (minor: number, { targetMinor }: Mission) =>
  `${scaleUp(minor, 1000, targetMinor) / 10}% of your target`;

function briefingWording(briefing: Briefing, money: ShownMoney, format: Format): Wording {
  const { mission, today, yesterdayMinor, endsWindow } = briefing;
  if (!today) return closingWording(briefing, money, format);
  return [
    todayText(today, money ?? ((minor) => shareOfTarget(minor, mission)), format),
    standing(briefing, format),
    money && yesterdayMinor > 0 && `Yesterday: ${money(yesterdayMinor)}.`,
    endsWindow && KEEP_GOING,
  ];
}

function weekComparison({ weekMinor, previousWeekMinor }: WeeklySummary, money: ShownMoney): string | null {
  const change = weekMinor - previousWeekMinor;
  if (change === 0) return weekMinor ? 'Level with the 7 days before.' : null;
  return `${change > 0 ? 'Up' : 'Down'}${money ? ` ${money(Math.abs(change))}` : ''} on the 7 days before.`;
}

function weeklyWording(summary: WeeklySummary, money: ShownMoney, format: Format): Wording {
  const { mission, weekCount, weekMinor, leavesOutOtherCurrencies } = summary;
  const entries = countedEntries(weekCount);
  const income = money ? `${money(weekMinor)} from ${entries}` : entries;
  const nothing = leavesOutOtherCurrencies ? `No ${mission.currency} income` : 'No income logged';
  return [
    `${weekCount ? income : nothing} in the last 7 days`,
    summary.hasEarlierEntries && weekComparison(summary, money),
    standing(summary, format),
    leavesOutOtherCurrencies && 'Other currencies are left out.',
    summary.endsWindow && KEEP_GOING,
  ];
}

const streakWording = ({ streak }: StreakWarning): Wording => [
  `${streak}-day streak at risk`,
  'Nothing is logged today, so it ends at midnight.',
];

function wordingOf(planned: PlannedReminder, books: Books, format: Format): Wording {
  if (planned.kind === 'streak') return streakWording(planned);
  const { currency } = planned.mission;
  const money = books.settings.reminderAmountsShown ? (minor: number) => format.money(minor, currency) : null;
  return planned.kind === 'weekly'
    ? weeklyWording(planned, money, format)
    : briefingWording(planned, money, format);
}

/** The plan, in the words that will be shown. */
export function writeReminders(books: Books, now: Instant, format: Format): Reminder[] {
  return planReminders(books, now).map((planned) => {
    const { id, kind, at, time } = planned;
    const [title, ...sentences] = wordingOf(planned, books, format);
    return { id, kind, at, time, title, body: sentences.filter(Boolean).join(' ') };
  });
}

/** Why a reminder that is turned on has nothing in the plan. */
export function whyNoneIsDue(kind: ReminderKind, books: Books, now: Instant): string {
  const { mission, ledger, pace } = progressAt(books, now);
  if (kind === 'streak')
    return streakAt(books, now) ? 'None due for now.' : 'None due: there is no streak to lose.';
  if (now >= mission.deadlineAt) return 'None due: the deadline has passed.';
  if (pace.status === 'Completed') return 'None due: the mission is completed.';
  if (now < mission.startAt) return 'None due until the mission starts.';
  const upcomingCompletesIt = missionStateAt(mission, ledger, mission.deadlineAt) === 'completed';
  return upcomingCompletesIt ? 'None due: an upcoming entry completes the mission.' : 'None due for now.';
}
