import { newId } from '@/lib/device/ids';
import { onAppState, onEachMinute } from '@/lib/device/lifecycle';
import { localeStore, refreshLocale } from '@/lib/device/locale';
import { notifications } from '@/lib/device/notifications';
import { publishWidget } from '@/lib/device/widget';
import { widgetPayload } from '@/lib/domain/pace/widgetTimeline';
import { isDamage } from '@/lib/domain/records/damage';
import { dayOf } from '@/lib/domain/time/calendar';
import { openDatabase } from '@/lib/storage/database';
import type { Sql } from '@/lib/storage/sql';
import { createDataFiles } from './dataFiles';
import { noteError } from './errorLog';
import { latestOnly } from './latestOnly';
import { refuseLostRecords, updateWitness } from './recordsWitness';
import { createReminders } from './reminders';
import { openTracker } from './tracker';

export type Services = Awaited<ReturnType<typeof openServices>>;

const currentFormat = () => localeStore.getState().format;

/** Joins the tracker to this device. */
export async function openServices(sql: Sql) {
  let reportDamage: ((error: unknown) => void) | undefined;
  const database = await openDatabase(sql, (error) => {
    noteError('Using the database', error);
    if (isDamage(error)) reportDamage?.(error);
  });
  const tracker = await openTracker({
    database,
    clock: () => Date.now(),
    newId,
    firstWeekday: () => localeStore.getState().firstWeekday,
  });
  await refuseLostRecords(tracker);

  const reminders = createReminders(tracker, notifications, currentFormat);
  const updateWidget = latestOnly(() =>
    publishWidget?.(widgetPayload(tracker.store.getState(), tracker.clock(), currentFormat())),
  );
  let verified: Promise<void> | undefined;

  function followUp(): void {
    reminders.sync();
    // The widget keeps its last timeline, and the next change or foreground writes again.
    updateWidget().catch((error) => noteError('Updating the widget', error));
    updateWitness(tracker).catch((error) => noteError('Noting that there are records', error));
  }

  function resume(): void {
    refreshLocale();
    reminders.doubtPermission();
    tracker.tick().then(followUp);
  }

  /** Keeps the figures, reminders and widget in step with the data and the clock, until it is stopped. */
  function keepCurrent(onDamage: (error: unknown) => void): () => void {
    reportDamage = onDamage;
    const stops = [
      tracker.store.subscribe((state, before) => {
        if (state.revision !== before.revision || dayOf(state.now) !== dayOf(before.now)) followUp();
      }),
      onAppState('active', resume),
      // Once a launch, while nobody is waiting. What it finds arrives as any damage does.
      onAppState('background', () => (verified ??= database(({ verify }) => verify()))),
      onEachMinute(() => (refreshLocale() ? resume() : tracker.tick())),
    ];
    resume();
    return () => stops.forEach((stop) => stop());
  }

  return { tracker, reminders, dataFiles: createDataFiles(tracker, reminders), keepCurrent };
}
