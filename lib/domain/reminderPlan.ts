import { allLedgers, type Books, currentMission, ledgerOf } from './books';
import { atWallTime, type Day, dayOf, isoDate, noonOf, weekdayOf } from './calendar';
import { countBetween, dueOnDay, type Ledger, totalBetween } from './ledger';
import { type Goal, type Pace, paceAt } from './pace';
import type { Instant, Settings } from './records';
import { hasEntryOn, streakCounter } from './streak';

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

interface MissionSlot extends Slot, Pace {
  /** The mission goes on, but no later reminder of this kind fits in the window. */
  endsWindow: boolean;
}

export type Briefing = MissionSlot & { kind: 'briefing'; yesterdayMinor: number };
export type WeeklySummary = MissionSlot & {
  kind: 'weekly';
  weekMinor: number;
  weekCount: number;
  previousWeekMinor: number;
};
export type StreakWarning = Slot & { kind: 'streak'; streak: number };
export type PlannedReminder = Briefing | WeeklySummary | StreakWarning;

export const anyReminderOn = (settings: Settings) =>
  Object.values(REMINDER_SWITCHES).some((name) => settings[name]);

export const reminderId = (kind: ReminderKind, day: Day) => `${kind}-${isoDate(noonOf(day))}`;

function slotsOn(days: Day[], kind: ReminderKind, time: string, now: Instant): Slot[] {
  return days
    .map((day) => ({ id: reminderId(kind, day), day, time, at: atWallTime(day, time) }))
    .filter(({ at }) => at > now + LEAD_TIME);
}

/** From the mission's start up to the first slot from its deadline on. */
function duringMission(slots: Slot[], daysApart: number, goal: Goal, ledger: Ledger): MissionSlot[] {
  const last = slots[slots.length - 1];
  return slots
    .filter(({ day, time, at }) => at >= goal.startAt && atWallTime(day - daysApart, time) < goal.deadlineAt)
    .map((slot) => ({
      ...slot,
      ...paceAt(goal, ledger, slot.at),
      endsWindow: slot === last && slot.at < goal.deadlineAt,
    }));
}

function briefings(slots: Slot[], goal: Goal, ledger: Ledger): Briefing[] {
  return duringMission(slots, 1, goal, ledger)
    .filter(({ status }) => status !== 'Completed')
    .map((slot) => ({ ...slot, kind: 'briefing', yesterdayMinor: dueOnDay(ledger, slot.day - 1, slot.at) }));
}

function weeklySummaries(slots: Slot[], goal: Goal, ledger: Ledger): WeeklySummary[] {
  return duringMission(slots, 7, goal, ledger).map((slot) => {
    const weekAgo = atWallTime(slot.day - 7, slot.time);
    return {
      ...slot,
      kind: 'weekly',
      weekMinor: totalBetween(ledger, weekAgo + 1, slot.at),
      weekCount: countBetween(ledger, weekAgo + 1, slot.at),
      previousWeekMinor: totalBetween(ledger, atWallTime(slot.day - 14, slot.time) + 1, weekAgo),
    };
  });
}

function streakWarnings(days: Day[], ledgers: Ledger[], now: Instant): StreakWarning[] {
  const streakAt = streakCounter(ledgers);
  const atRisk = days.filter((day) => hasEntryOn(ledgers, day - 1) && !hasEntryOn(ledgers, day));
  return slotsOn(atRisk, 'streak', STREAK_WARNING_TIME, now)
    .slice(0, MOST_STREAK_WARNINGS)
    .map((slot) => ({ ...slot, kind: 'streak', streak: streakAt(slot.at) }));
}

/** One-off reminders, soonest first, each with the figures that will hold when it fires if nothing more is logged. */
export function planReminders(books: Books, settings: Settings, now: Instant): PlannedReminder[] {
  const mission = currentMission(books);
  if (!mission) return [];
  const ledger = ledgerOf(books, mission.id);
  const today = dayOf(now);
  const days = Array.from({ length: WINDOW_DAYS }, (_, offset) => today + offset);

  const plan: PlannedReminder[] = [];
  if (settings.briefingEnabled) {
    plan.push(...briefings(slotsOn(days, 'briefing', settings.briefingTime, now), mission, ledger));
  }
  if (settings.weeklyEnabled) {
    const summaryDays = days.filter((day) => weekdayOf(day) === settings.weeklyDay);
    plan.push(...weeklySummaries(slotsOn(summaryDays, 'weekly', settings.weeklyTime, now), mission, ledger));
  }
  if (settings.streakWarningEnabled) plan.push(...streakWarnings(days, allLedgers(books), now));
  return plan.sort((a, b) => a.at - b.at);
}
