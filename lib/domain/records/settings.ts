import * as v from 'valibot';
import { MAX_REST_DAYS } from './limits';
import { Refusal } from './refusal';

// Each message ends a sentence that starts with the setting's name.
const NOT_A_TIME = 'must be a time such as 08:00';
const time = (initial: string) => v.optional(v.pipe(v.string(NOT_A_TIME), v.isoTime(NOT_A_TIME)), initial);
const off = v.optional(v.boolean('must be true or false'), false);
const notYet = v.optional(v.nullable(v.number()), null);
/** 0 is Sunday. */
const weekday = v.picklist([0, 1, 2, 3, 4, 5, 6] as number[], 'must be 0 to 6');

/** Each setting's type, check and default. Times are on the local wall clock. */
export const BACKED_UP_SETTINGS = {
  briefingEnabled: off,
  briefingTime: time('08:00'),
  weeklyEnabled: off,
  weeklyDay: weekday,
  weeklyTime: time('18:00'),
  streakWarningEnabled: off,
  lastNotificationSchedule: notYet,
  reminderAmountsShown: off,
  restDays: v.optional(
    v.pipe(
      v.array(weekday, 'must be a list'),
      v.transform((days) => [...new Set(days)].sort()),
      v.maxLength(MAX_REST_DAYS, 'must leave at least one working day'),
    ),
    [],
  ),
};

/** These describe one device, so they stay out of its backups. */
const DEVICE_SETTINGS = {
  amountsHidden: off,
  lastBackupAt: notYet,
  backupOfferDismissedAt: notYet,
  reminderOfferDismissed: off,
};

const settingsSchema = v.object({ ...BACKED_UP_SETTINGS, ...DEVICE_SETTINGS });

export type Settings = v.InferOutput<typeof settingsSchema>;

/** The weekly summary starts on the last day of the locale's week. */
export const defaultSettings = (firstWeekday: number): Settings =>
  v.parse(settingsSchema, { weeklyDay: (firstWeekday + 6) % 7 });

export function checkedSettings(settings: Settings): Settings {
  const { issues, output } = v.safeParse(settingsSchema, settings);
  if (issues) throw new Refusal(`That setting ${issues[0].message}.`);
  return output;
}

/** Null if any of them is wrong. */
export const readSettings = (values: unknown) =>
  v.parse(v.fallback(v.nullable(settingsSchema), null), values);
