import * as v from 'valibot';
import {
  amountProblem,
  currencyProblem,
  nameProblem,
  noteProblem,
  presetCountProblem,
} from '@/lib/domain/records/checks';
import { MAX_AMOUNT_MINOR, MAX_THRESHOLD_MINOR } from '@/lib/domain/records/limits';
import { MISSION_STATES, type Preset, SOURCES } from '@/lib/domain/records/records';
import { BACKED_UP_SETTINGS } from '@/lib/domain/records/settings';
import { storable } from '@/lib/domain/text/text';
import { isUsableInstant } from '@/lib/domain/time/calendar';

export const BACKUP_FORMAT = 'income-goal-tracker';
export const BACKUP_VERSION = 1;

// Each message ends a sentence that starts with the field's place in the file.
const record = <Fields extends v.ObjectEntries>(fields: Fields) => v.object(fields, 'is missing');
const list = <Item extends v.GenericSchema>(item: Item) => v.array(item, 'must be a list');
const oneOf = <const Options extends readonly string[]>(options: Options) =>
  v.picklist(options, `must be one of ${options.join(', ')}`);
const flag = v.boolean('must be true or false');
const whole = v.pipe(v.number('must be a number'), v.safeInteger('must be a whole number'));

/** Applies one of the checks that commands use. */
const passes = <Value>(problemOf: (value: Value) => string | undefined) =>
  v.check(
    (value: Value) => !problemOf(value),
    ({ input }) => `cannot be used. ${problemOf(input)?.slice(0, -1)}`,
  );

const amount = (most: number) =>
  v.pipe(
    whole,
    passes((minor: number) => amountProblem(minor, most)),
  );
const text = v.pipe(v.string('must be text'), v.transform(storable));
const name = (noun: 'name' | 'label') =>
  v.pipe(
    text,
    passes((given: string) => nameProblem(given, noun)),
  );
const id = v.pipe(text, v.regex(/\S/, 'is empty'), v.maxLength(200, 'is too long'));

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

export const backupHeader = v.object({ format: v.literal(BACKUP_FORMAT), version: v.optional(v.unknown()) });

export const backupSchema = record({
  version: v.literal(BACKUP_VERSION, `must be ${BACKUP_VERSION}`),
  exportedAt: instant,
  missions: list(
    record({
      id,
      name: name('name'),
      targetMinor: amount(MAX_AMOUNT_MINOR),
      currency: v.pipe(text, passes(currencyProblem)),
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
          text,
          passes<string>(noteProblem),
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
      label: name('label'),
      kind: oneOf(['auto', 'custom']),
      thresholdMinor: amount(MAX_THRESHOLD_MINOR),
      reachedAt: v.nullish(instant, null),
      celebrated: flag,
    }),
  ),
  presets: v.pipe(
    list(record({ id, amountMinor: amount(MAX_AMOUNT_MINOR), sortOrder: whole })),
    passes<Preset[]>(presetCountProblem),
  ),
  settings: record({ ...BACKED_UP_SETTINGS, lastNotificationSchedule: v.nullish(instant, null) }),
});
