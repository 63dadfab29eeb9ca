import { incomeSince, type PeriodIncome } from '@/lib/domain/entries/periodIncome';
import {
  allLedgers,
  type Books,
  currentMission,
  firstEntryIn,
  ledgersIn,
  reachingTo,
  requireMission,
} from '@/lib/domain/missions/books';
import { hasEnded } from '@/lib/domain/pace/pace';
import { type Progress, progressAt } from '@/lib/domain/pace/progress';
import { hasEntryOn, streakAt } from '@/lib/domain/pace/streak';
import { isRestDay } from '@/lib/domain/pace/today';
import type { Instant } from '@/lib/domain/records/records';
import type { Settings } from '@/lib/domain/records/settings';
import {
  atWallTime,
  type Day,
  DAY,
  dayOf,
  endOfDay,
  isoDate,
  noonOf,
  startOfDay,
  weekdayOf,
} from '@/lib/domain/time/calendar';

export const REMINDER_SWITCHES = {
  briefing: 'briefingEnabled',
  weekly: 'weeklyEnabled',
  streak: 'streakWarningEnabled',
} as const satisfies Record<string, keyof Settings>;

export type ReminderKind = keyof typeof REMINDER_SWITCHES;

export const STREAK_WARNING_TIME = '21:00';
/** iOS rejects a date that has passed by the time it is scheduled. */
export const LEAD_TIME = 5000;
// 45 briefings, 7 summaries and 7 warnings fit in the 64 notifications that iOS keeps.
const WINDOW_DAYS = 45;
const MOST_STREAK_WARNINGS = 7;

interface Slot {
  id: string;
  day: Day;
  time: string;
  at: Instant;
}

interface MissionSlot extends Slot, Progress {
  /** The mission goes on, but no later reminder of this kind fits in the window. */
  endsWindow: boolean;
}

export type Briefing = MissionSlot & { kind: 'briefing'; yesterdayMinor: number };
export type WeeklySummary = MissionSlot & {
  kind: 'weekly';
  weekMinor: number;
  weekCount: number;
  previousWeekMinor: number;
  /** False for the first summary, which has nothing to be up or down on. */
  hasEarlierEntries: boolean;
  leavesOutOtherCurrencies: boolean;
};
export type StreakWarning = Slot & { kind: 'streak'; streak: number };
export type PlannedReminder = Briefing | WeeklySummary | StreakWarning;

export const anyReminderOn = (settings: Settings) =>
  Object.values(REMINDER_SWITCHES).some((name) => settings[name]);

export const reminderId = (kind: ReminderKind, day: Day) => `${kind}-${isoDate(noonOf(day))}`;

export const dayOfReminder = (id: string): Day => Date.parse(id.slice(-10)) / DAY;

/** The middle of a summary's 7 days, which lies in the week that holds most of them. */
export const middleOfSummary = (day: Day, { weeklyTime }: Settings) =>
  dayOf(atWallTime(day, weeklyTime) - 3.5 * DAY);

function slotsOn(days: Day[], kind: ReminderKind, time: string, now: Instant): Slot[] {
  return days
    .map((day) => ({ id: reminderId(kind, day), day, time, at: atWallTime(day, time) }))
    .filter(({ at }) => at > now + LEAD_TIME);
}

/** Those with something to say, from the mission's start up to the first slot from its deadline on. */
function duringMission(
  slots: Slot[],
  daysApart: number,
  books: Books,
  hasNews: (progress: Progress) => boolean = () => true,
): MissionSlot[] {
  const { startAt, deadlineAt } = requireMission(books);
  const lastAt = slots.at(-1)?.at ?? deadlineAt;
  const outlastsWindow = !hasEnded(progressAt(books, lastAt).pace.status);
  return slots
    .filter(({ day, time, at }) => at >= startAt && atWallTime(day - daysApart, time) < deadlineAt)
    .map((slot) => ({ ...slot, ...progressAt(books, slot.at) }))
    .filter(hasNews)
    .map((slot, index, { length }) => ({ ...slot, endsWindow: outlastsWindow && index === length - 1 }));
}

function briefings(slots: Slot[], books: Books, income: PeriodIncome): Briefing[] {
  const hasNews = ({ pace, today }: Progress) => pace.status !== 'Completed' && today?.goalMinor !== 0;
  return duringMission(slots, 1, books, hasNews).map((slot) => ({
    ...slot,
    kind: 'briefing',
    yesterdayMinor: income(startOfDay(slot.day - 1), endOfDay(slot.day - 1)).amountMinor,
  }));
}

function weeklySummaries(slots: Slot[], books: Books, income: PeriodIncome): WeeklySummary[] {
  const firstEntryAt = firstEntryIn(ledgersIn(books, requireMission(books).currency));
  return duringMission(slots, 7, books).map((slot) => {
    const weekAgo = atWallTime(slot.day - 7, slot.time);
    const { amountMinor, count, leavesOutOtherCurrencies } = income(weekAgo + 1, slot.at);
    return {
      ...slot,
      kind: 'weekly',
      weekMinor: amountMinor,
      weekCount: count,
      previousWeekMinor: income(atWallTime(slot.day - 14, slot.time) + 1, weekAgo).amountMinor,
      hasEarlierEntries: firstEntryAt <= weekAgo,
      leavesOutOtherCurrencies,
    };
  });
}

function streakWarnings(days: Day[], books: Books, now: Instant): StreakWarning[] {
  const recent = reachingTo(allLedgers(books), startOfDay(dayOf(now)));
  const empty = days.filter((day) => !isRestDay(day, books.settings.restDays) && !hasEntryOn(recent, day));
  return slotsOn(empty, 'streak', STREAK_WARNING_TIME, now)
    .map((slot): StreakWarning => ({ ...slot, kind: 'streak', streak: streakAt(books, slot.at) }))
    .filter(({ streak }) => streak > 0)
    .slice(0, MOST_STREAK_WARNINGS);
}

/** One-off reminders, soonest first, each with the figures that will hold when it fires if nothing more is logged. */
export function planReminders(books: Books, now: Instant): PlannedReminder[] {
  const { settings } = books;
  if (!currentMission(books) || !anyReminderOn(settings)) return [];
  const today = dayOf(now);
  const days = Array.from({ length: WINDOW_DAYS }, (_, offset) => today + offset);
  const income = incomeSince(books, startOfDay(today - 14));

  const plan: PlannedReminder[] = [];
  if (settings.briefingEnabled) {
    plan.push(...briefings(slotsOn(days, 'briefing', settings.briefingTime, now), books, income));
  }
  if (settings.weeklyEnabled) {
    const summaryDays = days.filter((day) => weekdayOf(day) === settings.weeklyDay);
    plan.push(...weeklySummaries(slotsOn(summaryDays, 'weekly', settings.weeklyTime, now), books, income));
  }
  if (settings.streakWarningEnabled) plan.push(...streakWarnings(days, books, now));
  return plan.sort((a, b) => a.at - b.at);
}
