import { countUpTo, type Ledger, totalUpTo } from '@/lib/domain/entries/ledger';
import { type Books, currentMission, ledgerOf } from '@/lib/domain/missions/books';
import type { Instant, Mission } from '@/lib/domain/records/records';
import { displayFormat, type Format, type Money } from '@/lib/domain/text/format';
import { DAY, dayOf, startOfDay } from '@/lib/domain/time/calendar';
import { hasEnded, paceAt, type Status, statusTurningPoints, type Verdict } from './pace';
import { todayText } from './paceText';
import { progressAt } from './progress';
import { streakAt } from './streak';

const DETAILED_DAYS = 14;

interface WidgetSnapshot {
  earnedMinor: number;
  targetMinor: number;
  currency: string;
  deadlineAt: Instant;
  requiredDailyMinor: number;
  status: Status;
  streak: number;
  updatedAt: Instant;
}

/** What the widget shows from `at` until the next frame. It leaves out whatever is null. */
interface WidgetFrame {
  at: Instant;
  progress: number;
  percent: string;
  earned: string;
  requiredDaily: string | null;
  today: string | null;
  status: Verdict | null;
  streak: string | null;
  /** Shown in place of the live countdown, which would count up after the deadline. */
  ending: string | null;
}

/** Decoded by targets/widget/Payload.swift. */
export interface WidgetPayload {
  snapshot: WidgetSnapshot;
  timeline: WidgetFrame[];
}

/** Every instant after `now` at which a frame may differ from the one before. */
function possibleChanges(mission: Mission, ledger: Ledger, now: Instant, horizon: Instant): Instant[] {
  const upcoming = [...ledger.instants.subarray(countUpTo(ledger, now))];
  const daysToDeadline = Math.ceil((mission.deadlineAt - now) / DAY);
  const daily = Array.from({ length: DETAILED_DAYS + 1 }, (_, index) => [
    startOfDay(dayOf(now) + index + 1),
    mission.deadlineAt - (daysToDeadline - index - 1) * DAY,
  ]);
  const turns = [now, ...upcoming].map((at) => statusTurningPoints(mission, totalUpTo(ledger, at)));
  const detailed = [...daily, ...turns, mission.startAt, mission.startAt + DAY]
    .flat()
    .filter((at) => at < horizon);
  return [...detailed, ...upcoming, horizon, mission.deadlineAt]
    .filter((at) => at > now)
    .sort((a, b) => a - b);
}

const contentOf = (frame?: WidgetFrame) => JSON.stringify({ ...frame, at: 0 });

/** Null when there is no mission. */
export function widgetPayload(books: Books, now: Instant, format: Format): WidgetPayload | null {
  const mission = currentMission(books);
  if (!mission) return null;
  const { targetMinor, currency, deadlineAt } = mission;
  const ledger = ledgerOf(books, mission.id);
  const money: Money = (minor) => displayFormat(format, books.settings.amountsHidden).money(minor, currency);
  const horizon = now + DETAILED_DAYS * DAY;

  const frames = [now, ...possibleChanges(mission, ledger, now, horizon)].map((at): WidgetFrame => {
    const { pace, today } = progressAt(books, at);
    const ended = hasEnded(pace.status);
    const detailed = at < horizon;
    return {
      at,
      progress: Math.min(1, pace.percent / 100),
      percent: `${pace.percent}%`,
      earned: `${money(pace.earnedMinor)} of ${money(targetMinor)}`,
      requiredDaily: detailed && !ended ? money(pace.requiredDailyMinor) : null,
      today: detailed && today ? todayText(today, money, format) : null,
      status: detailed || ended ? pace.verdict : null,
      streak: detailed && streakAt(books, at) > 0 ? `${streakAt(books, at)}-day streak` : null,
      ending: at >= deadlineAt ? 'Deadline passed' : ended ? 'Target reached' : null,
    };
  });

  const { earnedMinor, requiredDailyMinor, status } = paceAt(mission, ledger, now);
  return {
    snapshot: {
      earnedMinor,
      targetMinor,
      currency,
      deadlineAt,
      requiredDailyMinor,
      status,
      streak: streakAt(books, now),
      updatedAt: now,
    },
    timeline: frames.filter((frame, index) => contentOf(frame) !== contentOf(frames[index - 1])),
  };
}
