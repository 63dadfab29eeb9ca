import { type Books, currentMission } from './books';
import type { Format } from './format';
import type { Pace } from './pace';
import type { Instant, Mission, Settings } from './records';
import {
  type Briefing,
  type PlannedReminder,
  planReminders,
  type ReminderKind,
  type StreakWarning,
  type WeeklySummary,
} from './reminderPlan';
import { counted, countedEntries } from './text';

export interface Reminder {
  id: string;
  kind: ReminderKind;
  at: Instant;
  /** The wall-clock time that the user chose, HH:mm. */
  time: string;
  title: string;
  body: string;
}

/** Null while the user keeps amounts off the lock screen. */
type Money = ((minor: number) => string) | null;

/** A title, then the body's sentences. The main figure leads, since lock screens cut text short. */
type Wording = [title: string, ...sentences: (string | false | null)[]];

const KEEP_GOING = 'Open the app to keep reminders coming.';

function standing({ percent, status, remainingDays }: Pace): string {
  if (status === 'Completed') return `Completed, at ${percent}% of your target. Well done.`;
  if (status === 'Missed') return `Deadline missed, with ${percent}% earned.`;
  return `${status} at ${percent}%, with ${counted(remainingDays, 'day')} left.`;
}

function closingWording(briefing: Briefing, money: Money): Wording {
  const title =
    briefing.remainingMinor === 0
      ? 'Target reached after the deadline'
      : `${money ? `${money(briefing.remainingMinor)} short` : `${briefing.percent}% earned`} as your mission ends`;
  return [title, standing(briefing), 'Extend the deadline or start a new mission when you are ready.'];
}

function briefingWording(briefing: Briefing, money: Money): Wording {
  const { status, percent, remainingDays, requiredDailyMinor, yesterdayMinor, endsWindow } = briefing;
  if (status === 'Missed') return closingWording(briefing, money);
  const figure = money ? `${money(requiredDailyMinor)} needed` : `${percent}% of your target`;
  const encouragement = { Ahead: 'Nicely done.', Behind: 'Every entry closes the gap.' };
  return [
    `${figure} ${remainingDays === 1 ? 'on the last day' : money ? 'today' : 'so far'}`,
    standing(briefing),
    money && (yesterdayMinor ? `Yesterday: ${money(yesterdayMinor)}.` : 'Nothing logged yesterday.'),
    endsWindow
      ? KEEP_GOING
      : status === 'Ahead' || status === 'Behind'
        ? encouragement[status]
        : 'Keep it steady.',
  ];
}

function weekComparison({ weekMinor, previousWeekMinor }: WeeklySummary, money: Money): string | null {
  const change = weekMinor - previousWeekMinor;
  if (change === 0) return weekMinor ? 'Level with the week before.' : null;
  return `${change > 0 ? 'Up' : 'Down'}${money ? ` ${money(Math.abs(change))}` : ''} on the week before.`;
}

function weeklyWording(summary: WeeklySummary, money: Money): Wording {
  const entries = countedEntries(summary.weekCount);
  const title = money ? `${money(summary.weekMinor)} this week, from ${entries}` : `${entries} this week`;
  return [
    summary.weekCount ? title : 'No income logged this week',
    weekComparison(summary, money),
    standing(summary),
    summary.endsWindow && KEEP_GOING,
  ];
}

const streakWording = ({ streak }: StreakWarning): Wording => [
  `${streak}-day streak at risk`,
  'Log today’s income before midnight to keep it going.',
];

function wordingOf(planned: PlannedReminder, money: Money): Wording {
  if (planned.kind === 'streak') return streakWording(planned);
  return planned.kind === 'weekly' ? weeklyWording(planned, money) : briefingWording(planned, money);
}

/** The plan, in the words that will be shown. */
export function writeReminders(books: Books, settings: Settings, now: Instant, format: Format): Reminder[] {
  const currency = currentMission(books)?.currency;
  const money: Money =
    currency && settings.reminderAmountsShown ? (minor) => format.money(minor, currency) : null;
  return planReminders(books, settings, now).map((planned) => {
    const { id, kind, at, time } = planned;
    const [title, ...sentences] = wordingOf(planned, money);
    return { id, kind, at, time, title, body: sentences.filter(Boolean).join(' ') };
  });
}

/** Why a reminder that is turned on has nothing in the plan. */
export function whyNoneIsDue(kind: ReminderKind, mission: Mission, now: Instant): string {
  if (kind === 'streak') return 'None due: log income today and it will watch tomorrow.';
  if (now >= mission.deadlineAt) return 'None due: the deadline has passed.';
  if (mission.status === 'completed') return 'None due: the mission is completed.';
  if (now < mission.startAt) return 'None due until the mission starts.';
  return 'None due: an upcoming entry completes the mission first.';
}
