import { dayOfReminder } from '@/lib/domain/reminders/reminderPlan';
import type { Reminder } from '@/lib/domain/reminders/reminderText';
import type { Day } from '@/lib/domain/time/calendar';

/** A weekly summary gives the day on which it was due. */
export type TapDestination = 'home' | 'log' | { summaryDay: Day };

/** Local notifications, as the phone and the browser both provide them. */
export interface Notifier {
  isAllowed(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  pendingIds(): Promise<string[]>;
  /** Replaces a pending reminder with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Removes one that has been delivered. */
  dismiss(id: string): Promise<void>;
  showNow(title: string, body: string): Promise<void>;
  /** Removes everything, pending and delivered. */
  clear(): Promise<void>;
  /** Reports each tap once, including one that launched the app. */
  onTap(listener: (destination: TapDestination) => void): () => void;
  /** Null where the app cannot open them. */
  openSettings: (() => Promise<void>) | null;
}

export function destinationOf(reminderId: string): TapDestination {
  if (reminderId.startsWith('streak')) return 'log';
  return reminderId.startsWith('weekly') ? { summaryDay: dayOfReminder(reminderId) } : 'home';
}
