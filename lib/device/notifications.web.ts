import type { Reminder } from '@/lib/domain/reminders/reminderText';
import { HOUR } from '@/lib/domain/time/calendar';
import { onEachMinute } from './lifecycle';
import { destinationOf, type Notifier, type TapDestination } from './notifier';

// A page cannot hand a notification to the system for later, so it keeps the plan and shows each one itself.
const pending = new Map<string, Reminder>();
const delivered = new Map<string, Notification>();
const tapListeners = new Set<(destination: TapDestination) => void>();

const isSupported = () => typeof Notification !== 'undefined';

function show(id: string, title: string, body: string): void {
  const notification = new Notification(title, { body, tag: id });
  notification.onclick = () => {
    window.focus();
    notification.close();
    tapListeners.forEach((listener) => listener(destinationOf(id)));
  };
  delivered.set(id, notification);
}

onEachMinute(() => {
  for (const { id, at, title, body } of pending.values()) {
    if (at > Date.now()) continue;
    pending.delete(id);
    // After a long sleep its figures are out of date.
    if (at > Date.now() - HOUR) show(id, title, body);
  }
});

export const notifications: Notifier = {
  isAllowed: async () => isSupported() && Notification.permission === 'granted',
  requestPermission: async () => isSupported() && (await Notification.requestPermission()) === 'granted',
  pendingIds: async () => [...pending.keys()],
  schedule: async (reminder) => void pending.set(reminder.id, reminder),
  cancel: async (id) => void pending.delete(id),
  dismiss: async (id) => delivered.get(id)?.close(),
  showNow: async (title, body) => show('test', title, body),

  async clear() {
    pending.clear();
    delivered.forEach((notification) => notification.close());
    delivered.clear();
  },

  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  openSettings: null,
};
