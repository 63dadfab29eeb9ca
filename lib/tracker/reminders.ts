import { createStore } from 'zustand/vanilla';
import type { Notifier } from '@/lib/device/notifier';
import { anyReminderOn, REMINDER_SWITCHES, type ReminderKind } from '@/lib/domain/reminders/reminderPlan';
import type { Reminder } from '@/lib/domain/reminders/reminderText';
import type { Format } from '@/lib/domain/text/format';
import { noteError } from './errorLog';
import { latestOnly } from './latestOnly';
import { createReminderPermission } from './reminderPermission';
import { applyReminderPlan } from './reminderScheduler';
import type { Tracker } from './tracker';

interface ReminderStatus {
  plan: Reminder[];
  /** The tracker revision that the plan was made from. */
  revision: number;
  failed: boolean;
}

const ALL_OFF = { briefingEnabled: false, weeklyEnabled: false, streakWarningEnabled: false };

export type Reminders = ReturnType<typeof createReminders>;

export function createReminders(tracker: Tracker, notifier: Notifier, currentFormat: () => Format) {
  const store = createStore<ReminderStatus>(() => ({
    plan: [],
    revision: -1,
    failed: false,
  }));
  const anyOn = () => anyReminderOn(tracker.store.getState().settings);

  const permission = createReminderPermission(notifier);

  /** Never rejects: a failure shows in Settings, and the next change or foreground tries again. */
  const sync = latestOnly(async () => {
    try {
      if (!(await permission.follow(anyOn())) && anyOn()) await tracker.changeSettings(ALL_OFF);
      const { revision } = tracker.store.getState();
      const plan = await applyReminderPlan(tracker, notifier, currentFormat());
      store.setState({ plan, revision, failed: false });
      if (anyOn()) await tracker.setToNow('lastNotificationSchedule');
    } catch (error) {
      noteError('Scheduling reminders', error);
      store.setState({ failed: true });
    }
  });

  return {
    store,
    blocked: permission.blocked,
    doubtPermission: permission.doubt,
    sync,

    /** For reminders that a restore has turned on. Resolves to false if they have to go off. */
    confirmPermission: async () => !anyOn() || permission.obtain(),

    /** Resolves to whether the reminder is now on. */
    async turn(kind: ReminderKind, on: boolean): Promise<boolean> {
      if (on && !(await permission.obtain())) return false;
      await tracker.changeSettings({ [REMINDER_SWITCHES[kind]]: on, reminderOfferDismissed: true });
      return on;
    },

    /** Resolves to whether it was sent. */
    async sendTest(): Promise<boolean> {
      if (!(await permission.obtain())) return false;
      await notifier.showNow(
        'Reminders are working',
        'This is how your briefings and summaries will arrive.',
      );
      return true;
    },

    /** Waits for a plan under way, which would otherwise schedule behind the clearing. */
    async clear(): Promise<void> {
      await sync();
      await notifier.clear();
    },
  };
}
