import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { destinationOf, type Notifier } from './notifier';

const CHANNEL = 'reminders';
const WITH_LOG_BUTTON = 'withLogButton';
const LOG_ACTION = 'logIncome';

/** Resolves to the Android channel, if there is one. */
async function register(): Promise<string | undefined> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  await Notifications.setNotificationCategoryAsync(WITH_LOG_BUTTON, [
    { identifier: LOG_ACTION, buttonTitle: 'Log income', options: { opensAppToForeground: true } },
  ]);
  if (Platform.OS !== 'android') return undefined;
  // Expo Go may reject channels. Notifications then use the library's own.
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  }).catch(() => null);
  return channel?.id;
}

let registration: { channelId: string | undefined } | undefined;
const registered = async () => (registration ??= { channelId: await register() });

const allows = ({ status, ios }: Notifications.NotificationPermissionsStatus) =>
  status === 'granted' || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL;

export const notifications: Notifier = {
  isAllowed: async () => allows(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows its prompt only once a channel exists.
    await registered();
    return allows(await Notifications.requestPermissionsAsync());
  },

  pendingIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),

  async schedule({ id, kind, at, title, body }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: {
        title,
        body,
        sound: true,
        ...(kind !== 'weekly' && { categoryIdentifier: WITH_LOG_BUTTON }),
      },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, ...(await registered()) },
    });
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  dismiss: (id) => Notifications.dismissNotificationAsync(id),

  async showNow(title, body) {
    const { channelId } = await registered();
    await Notifications.scheduleNotificationAsync({
      identifier: 'test',
      content: { title, body, sound: true },
      trigger: channelId ? { channelId } : null,
    });
  },

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  onTap(listener) {
    // The tap that launched the app can arrive both as an event and as the last response.
    let lastTap = '';
    function report({
      notification: { request, date },
      actionIdentifier,
    }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      const tap = `${request.identifier} ${date} ${actionIdentifier}`;
      if (tap === lastTap) return;
      lastTap = tap;
      // Android leaves a notification in place when its button is pressed.
      Notifications.dismissNotificationAsync(request.identifier).catch(() => {});
      listener(actionIdentifier === LOG_ACTION ? 'log' : destinationOf(request.identifier));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    const launch = Notifications.getLastNotificationResponse();
    if (launch) report(launch);
    return () => subscription.remove();
  },

  openSettings: () => Linking.openSettings(),
};
