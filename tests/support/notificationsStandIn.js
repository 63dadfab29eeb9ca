// Stands in for expo-notifications, and keeps the rules that its native code enforces.

export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const AndroidImportance = { DEFAULT: 5 };
export const AndroidNotificationVisibility = { PRIVATE: 2 };
export const IosAuthorizationStatus = { PROVISIONAL: 3 };
const DEFAULT_ACTION = 'expo.modules.notifications.actions.DEFAULT';
const IOS_LIMIT = 64;

const listeners = new Set();

export const system = {
  channels: new Map(),
  categories: new Map(),

  reset(clock = () => Date.now()) {
    Object.assign(system, {
      clock,
      // Android 13 says this before it has ever asked.
      status: 'denied',
      answer: 'granted',
      prompts: 0,
      pending: new Map(),
      tray: new Map(),
      lastResponse: null,
      beforeSchedule: () => {},
    });
  },

  scheduled: () => [...system.pending.values()].sort((a, b) => a.at - b.at),

  /** Delivers and returns whatever is due by `until`. */
  deliver(until) {
    const due = system.scheduled().filter(({ at }) => at <= until);
    for (const notification of due) {
      system.pending.delete(notification.id);
      system.tray.set(notification.id, notification);
    }
    return due;
  },

  tap(identifier, actionIdentifier = DEFAULT_ACTION) {
    const response = { actionIdentifier, notification: { date: 1, request: { identifier } } };
    system.lastResponse = response;
    listeners.forEach((listener) => listener(response));
  },
};
system.reset();

export const getPermissionsAsync = async () => ({ status: system.status });

export async function requestPermissionsAsync() {
  system.prompts++;
  system.status = system.answer;
  return { status: system.status };
}

export async function scheduleNotificationAsync({ identifier: id, content, trigger }) {
  await system.beforeSchedule(id);
  const notification = { id, at: trigger?.date, channelId: trigger?.channelId, ...content };
  if (trigger?.type !== 'date') return void system.tray.set(id, notification);
  if (trigger.date < system.clock() + 1000) throw new Error('time interval must be greater than 0');
  system.pending.set(id, notification);
  for (const dropped of system.scheduled().slice(IOS_LIMIT)) system.pending.delete(dropped.id);
}

export const getAllScheduledNotificationsAsync = async () =>
  system.scheduled().map(({ id }) => ({ identifier: id }));
export const cancelScheduledNotificationAsync = async (id) => void system.pending.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => system.pending.clear();
export const dismissNotificationAsync = async (id) => void system.tray.delete(id);
export const dismissAllNotificationsAsync = async () => system.tray.clear();
export const setNotificationHandler = (handler) => (system.handler = handler);
export const setNotificationCategoryAsync = async (id, actions) => void system.categories.set(id, actions);
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => (system.lastResponse = null);

export async function setNotificationChannelAsync(id, channel) {
  system.channels.set(id, channel);
  return { id, ...channel };
}

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
