import * as v from 'valibot';
import { isUsableInstant } from './calendar';
import { CURRENCY_CODES } from './currencies';
import {
  MAX_AMOUNT_MINOR,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PRESETS,
  MAX_THRESHOLD_MINOR,
} from './limits';
import { MISSION_STATES, SOURCES } from './records';
import { codePointCount } from './text';

export const BACKUP_FORMAT = 'income-goal-tracker';
export const BACKUP_VERSION = 1;

// Each message ends a sentence that starts with the field's place in the file.
const record = <Fields extends v.ObjectEntries>(fields: Fields) => v.object(fields, 'is missing');
const list = <Item extends v.GenericSchema>(item: Item) => v.array(item, 'must be a list');
const oneOf = <const Options extends readonly string[]>(options: Options) =>
  v.picklist(options, `must be one of ${options.join(', ')}`);
const flag = v.boolean('must be true or false');
const whole = v.pipe(v.number('must be a number'), v.safeInteger('must be a whole number'));

const amount = (most: number) =>
  v.pipe(
    whole,
    v.minValue(1, 'must be a positive amount, not zero or negative'),
    v.maxValue(most, 'is too large an amount'),
  );

const text = (most: number) =>
  v.pipe(
    v.string('must be text'),
    v.excludes('\0', 'holds a NUL character'),
    v.check(
      (value) => value.length <= most || codePointCount(value) <= most,
      `is longer than ${most} characters`,
    ),
  );
const filledText = (most: number) => v.pipe(text(most), v.regex(/\S/, 'is empty'));
const id = filledText(100);

const NOT_AN_INSTANT = 'must be a date and time such as 2027-01-31T14:05:00Z';
// Date.parse rolls 30 February over into March.
const dateExists = (iso: string) =>
  iso.slice(8, 10) <= '28' || new Date(iso.slice(0, 10)).getUTCDate() === Number(iso.slice(8, 10));
const instant = v.pipe(
  v.string(NOT_AN_INSTANT),
  v.isoTimestamp(NOT_AN_INSTANT),
  v.check(dateExists, NOT_AN_INSTANT),
  v.transform(Date.parse),
  v.check(isUsableInstant, NOT_AN_INSTANT),
);

const NOT_A_TIME = 'must be a time such as 08:00';
const time = v.pipe(v.string(NOT_A_TIME), v.isoTime(NOT_A_TIME));

export const backupHeader = v.object({ format: v.literal(BACKUP_FORMAT), version: v.optional(v.unknown()) });

export const backupSchema = record({
  version: v.literal(BACKUP_VERSION, `must be ${BACKUP_VERSION}`),
  exportedAt: instant,
  missions: list(
    record({
      id,
      name: filledText(MAX_NAME_LENGTH),
      targetMinor: amount(MAX_AMOUNT_MINOR),
      currency: v.picklist(CURRENCY_CODES, 'is not one of the app’s currencies'),
      startAt: instant,
      deadlineAt: instant,
      status: oneOf(MISSION_STATES),
      createdAt: instant,
      updatedAt: instant,
    }),
  ),
  entries: list(
    record({
      id,
      missionId: id,
      amountMinor: amount(MAX_AMOUNT_MINOR),
      source: oneOf(SOURCES),
      note: v.nullish(
        v.pipe(
          text(MAX_NOTE_LENGTH),
          v.transform((note) => (note.trim() ? note : null)),
        ),
        null,
      ),
      occurredAt: instant,
      createdAt: instant,
      updatedAt: instant,
    }),
  ),
  milestones: list(
    record({
      id,
      missionId: id,
      label: filledText(MAX_NAME_LENGTH),
      kind: oneOf(['auto', 'custom']),
      thresholdMinor: amount(MAX_THRESHOLD_MINOR),
      reachedAt: v.nullish(instant, null),
      celebrated: flag,
    }),
  ),
  presets: v.pipe(
    list(record({ id, amountMinor: amount(MAX_AMOUNT_MINOR), sortOrder: whole })),
    v.maxLength(MAX_PRESETS, `holds more than ${MAX_PRESETS}`),
  ),
  settings: record({
    briefingEnabled: flag,
    briefingTime: time,
    weeklyEnabled: flag,
    weeklyDay: v.picklist([0, 1, 2, 3, 4, 5, 6], 'must be 0 to 6'),
    weeklyTime: time,
    streakWarningEnabled: flag,
    lastNotificationSchedule: v.nullish(instant, null),
    reminderAmountsShown: v.optional(flag, false),
  }),
});
