import { newId } from '@/lib/device/ids';
import { onEachMinute, onForeground } from '@/lib/device/lifecycle';
import { localeStore, refreshLocale } from '@/lib/device/locale';
import { notifications } from '@/lib/device/notifications';
import { openSqlite } from '@/lib/device/sqlite';
import { publishWidget } from '@/lib/device/widget';
import { dayOf } from '@/lib/domain/calendar';
import { widgetPayload } from '@/lib/domain/widgetTimeline';
import { openDatabase } from '@/lib/storage/database';
import { createDataFiles } from './dataFiles';
import { latestOnly } from './latestOnly';
import { createReminders } from './reminders';
import { openTracker } from './tracker';

export type Services = Awaited<ReturnType<typeof openServices>>;

const currentFormat = () => localeStore.getState().format;

/** Joins the tracker to this device. */
export async function openServices() {
  const database = await openDatabase(await openSqlite());
  const tracker = await openTracker({ database, clock: () => Date.now(), newId });
  const reminders = createReminders(tracker, notifications, currentFormat);
  const updateWidget = latestOnly(() =>
    publishWidget?.(widgetPayload(tracker.store.getState(), tracker.clock(), currentFormat())),
  );

  function followUp(): void {
    reminders.sync();
    // The widget keeps its last timeline, and the next change or foreground writes again.
    updateWidget().catch(() => {});
  }

  function resume(): void {
    refreshLocale();
    tracker.tick().then(followUp);
  }

  /** Keeps the figures, reminders and widget in step with the data and the clock, until it is stopped. */
  function keepCurrent(): () => void {
    const stops = [
      tracker.store.subscribe((state, before) => {
        if (state.revision !== before.revision || dayOf(state.now) !== dayOf(before.now)) followUp();
      }),
      onForeground(resume),
      onEachMinute(() => (refreshLocale() ? resume() : tracker.tick())),
    ];
    resume();
    return () => stops.forEach((stop) => stop());
  }

  return { tracker, reminders, dataFiles: createDataFiles(tracker, reminders), keepCurrent };
}
