import { createStore } from 'zustand/vanilla';
import type { Notifier } from '@/lib/device/notifier';
import type { Format } from '@/lib/domain/format';
import { anyReminderOn, REMINDER_SWITCHES, type ReminderKind } from '@/lib/domain/reminderPlan';
import type { Reminder } from '@/lib/domain/reminderText';
import { latestOnly } from './latestOnly';
import { applyReminderPlan } from './reminderScheduler';
import type { Tracker } from './tracker';

interface ReminderStatus {
  plan: Reminder[];
  /** The tracker revision that the plan was made from. */
  revision: number;
  /** The system refused permission, or withdrew it. */
  blocked: boolean;
  failed: boolean;
}

const ALL_OFF = { briefingEnabled: false, weeklyEnabled: false, streakWarningEnabled: false };

export type Reminders = ReturnType<typeof createReminders>;

export function createReminders(tracker: Tracker, notifier: Notifier, currentFormat: () => Format) {
  const store = createStore<ReminderStatus>(() => ({
    plan: [],
    revision: -1,
    blocked: false,
    failed: false,
  }));
  const anyOn = () => anyReminderOn(tracker.store.getState().settings);

  async function followPermission(): Promise<void> {
    if (!anyOn() && !store.getState().blocked) return;
    const blocked = !(await notifier.isAllowed());
    store.setState({ blocked });
    if (blocked && anyOn()) await tracker.changeSettings(ALL_OFF);
  }

  async function obtainPermission(): Promise<boolean> {
    const allowed = (await notifier.isAllowed()) || (await notifier.requestPermission());
    store.setState({ blocked: !allowed });
    return allowed;
  }

  /** Never rejects: a failure shows in Settings, and the next change or foreground tries again. */
  const sync = latestOnly(async () => {
    try {
      await followPermission();
      const { revision } = tracker.store.getState();
      const plan = await applyReminderPlan(tracker, notifier, currentFormat());
      store.setState({ plan, revision, failed: false });
      if (anyOn()) await tracker.stamp('lastNotificationSchedule');
    } catch {
      store.setState({ failed: true });
    }
  });

  return {
    store,
    sync,

    /** Resolves to whether the reminder is now on. */
    async turn(kind: ReminderKind, on: boolean): Promise<boolean> {
      if (on && !(await obtainPermission())) return false;
      await tracker.changeSettings({ [REMINDER_SWITCHES[kind]]: on });
      return on;
    },

    /** Resolves to whether it was sent. */
    async sendTest(): Promise<boolean> {
      if (!(await obtainPermission())) return false;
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
