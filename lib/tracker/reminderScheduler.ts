import { deviceMemory } from '@/lib/device/memory';
import type { Notifier } from '@/lib/device/notifier';
import { allLedgers } from '@/lib/domain/missions/books';
import { hasEntryOn } from '@/lib/domain/pace/streak';
import type { Instant } from '@/lib/domain/records/records';
import { LEAD_TIME, planReminders, reminderId } from '@/lib/domain/reminders/reminderPlan';
import { type Reminder, writeReminders } from '@/lib/domain/reminders/reminderText';
import type { Format } from '@/lib/domain/text/format';
import { DAY, dayOf, HOUR } from '@/lib/domain/time/calendar';
import type { TrackerState } from './state';
import type { Tracker } from './tracker';

/** Android may hold a notification back for about an hour. */
const LATE_DELIVERY = 2 * HOUR;
/** Longer than any date can last for someone flying west. */
const REMEMBERED_FOR = 3 * DAY;

/** What was handed to the system, which keeps no record of a notification once it is dismissed. */
type Journal = Pick<Reminder, 'id' | 'at' | 'time'>[];

const journalMemory = deviceMemory<Journal>('reminderJournal', []);

const reasonStillHolds = (state: TrackerState, id: string, at: Instant) =>
  planReminders(state, at - LEAD_TIME - 1).some((planned) => planned.id === id && planned.at === at);

/** Makes the system's pending notifications match the plan, and returns the plan. */
export async function applyReminderPlan(
  { store, clock }: Tracker,
  notifier: Notifier,
  format: Format,
): Promise<Reminder[]> {
  const journal = await journalMemory.read();
  const pendingIds = await notifier.pendingIds();
  const state = store.getState();
  const now = clock();

  const due = journal.filter(({ at }) => at <= now + LEAD_TIME && at > now - REMEMBERED_FOR);
  // A time that comes round again after a flight is not sent twice. One that the user has moved is.
  const plan = writeReminders(state, now, format).filter(
    (reminder) => !due.some(({ id, time }) => id === reminder.id && time === reminder.time),
  );
  const isWanted = (pendingId: string) =>
    plan.some(({ id }) => id === pendingId) ||
    due.some(({ id, at }) => id === pendingId && at > now - LATE_DELIVERY && reasonStillHolds(state, id, at));

  const armed = new Map(
    journal.filter((entry) => entry.at > now + LEAD_TIME).map((entry) => [entry.id, entry]),
  );
  try {
    for (const id of pendingIds.filter((pendingId) => !isWanted(pendingId))) {
      await notifier.cancel(id);
      armed.delete(id);
    }
    for (const reminder of plan) {
      await notifier.schedule(reminder);
      armed.set(reminder.id, { id: reminder.id, at: reminder.at, time: reminder.time });
    }
  } finally {
    if (journal.length || armed.size) await journalMemory.write([...due, ...armed.values()]);
  }

  if (hasEntryOn(allLedgers(state), dayOf(now))) await notifier.dismiss(reminderId('streak', dayOf(now)));
  return plan;
}
