import * as v from 'valibot';
import { totalsByCurrency } from '@/lib/domain/entries/history';
import { AUTOMATIC_LABELS } from '@/lib/domain/missions/milestones';
import { spanProblem, totalProblem } from '@/lib/domain/records/checks';
import { type Instant, isCurrent, type Records } from '@/lib/domain/records/records';
import { Refusal } from '@/lib/domain/records/refusal';
import { BACKED_UP_SETTINGS } from '@/lib/domain/records/settings';
import { BACKUP_FORMAT, BACKUP_VERSION, backupHeader, backupSchema } from './backupSchema';
import { decodeUtf8, kindOfFile } from './fileText';

export type Backup = v.InferOutput<typeof backupSchema>;

const RECORD_NAMES = { missions: 'mission', entries: 'entry', milestones: 'milestone', presets: 'preset' };
type ListName = keyof typeof RECORD_NAMES;

const NOT_A_BACKUP =
  'This is not a backup from this app. Choose a file named like income-backup-2027-01-31.json.';

const iso = (instant: Instant | null) => (instant === null ? null : new Date(instant).toISOString());
const stamps = (record: { createdAt: Instant; updatedAt: Instant }) => ({
  createdAt: iso(record.createdAt),
  updatedAt: iso(record.updatedAt),
});
const place = (list: ListName, index: number) => `${RECORD_NAMES[list]} ${index + 1}`;
const invalid = (cause: string) => new Refusal(`This backup is not valid: ${cause}.`);

export function writeBackup(records: Records, now: Instant): string {
  const settings = v.parse(v.object(BACKED_UP_SETTINGS), records.settings);
  const rest = JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: iso(now),
    missions: records.missions.map((mission) => ({
      ...mission,
      startAt: iso(mission.startAt),
      deadlineAt: iso(mission.deadlineAt),
      ...stamps(mission),
    })),
    milestones: records.milestones.map((milestone) => ({
      ...milestone,
      reachedAt: iso(milestone.reachedAt),
    })),
    presets: records.presets,
    settings: { ...settings, lastNotificationSchedule: iso(settings.lastNotificationSchedule) },
  });
  // Entry by entry, because Hermes takes half a minute to stringify 100,000 of them in one call.
  const entries = records.entries.map((entry) =>
    JSON.stringify({ ...entry, occurredAt: iso(entry.occurredAt), ...stamps(entry) }),
  );
  return `${rest.slice(0, -1)},"entries":[\n${entries.join(',\n')}\n]}`;
}

const [QUOTE, BACKSLASH, LIST, OBJECT] = ['"', '\\', '[', '{'].map((mark) => mark.charCodeAt(0));

/** Parsing takes far more memory for a bracket than for a byte. Every real record is longer than this. */
const BYTES_PER_BRACKET = 30;

function hasTooManyBrackets(bytes: Uint8Array): boolean {
  let brackets = 0;
  for (let at = 0, quoted = false; at < bytes.length; at++) {
    const byte = bytes[at];
    if (byte === BACKSLASH) at++;
    else if (byte === QUOTE) quoted = !quoted;
    else if (!quoted && (byte === LIST || byte === OBJECT) && ++brackets > 100 + at / BYTES_PER_BRACKET)
      return true;
  }
  return false;
}

function parseJson(bytes: Uint8Array): unknown {
  const kind = kindOfFile(bytes);
  if (kind === 'empty') throw new Refusal('This file is empty.');
  if (kind === 'table')
    throw new Refusal('This is not a backup. If it is a CSV file, use Import CSV in Settings.');
  if (kind !== 'json' || hasTooManyBrackets(bytes)) throw new Refusal(NOT_A_BACKUP);

  const text = decodeUtf8(bytes, 'Choose the backup as the app saved it, or save it again as UTF-8.');
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('This backup is incomplete or damaged: it is not valid JSON.');
  }
}

function describeIssue({ path, message }: v.BaseIssue<unknown>): string {
  const keys = path?.map(({ key }) => key) ?? [];
  const [list, index, field] = keys;
  if (typeof index !== 'number') return `${keys.join('.')} ${message}`;
  return `${field ? `${field} of ` : ''}${place(list as ListName, index)} ${message}`;
}

function indexOfRepeat(keys: string[]): number {
  const seen = new Set<string>();
  return keys.findIndex((key) => seen.size === seen.add(key).size);
}

/** The rules that span records, which a schema cannot see. */
function refuseInconsistency(records: Backup): void {
  const { missions, entries, milestones } = records;
  const refuseAt = (list: ListName, index: number, cause: string) => {
    if (index >= 0) throw invalid(`${place(list, index)} ${cause}`);
  };

  for (const list of Object.keys(RECORD_NAMES) as ListName[]) {
    refuseAt(list, indexOfRepeat(records[list].map(({ id }) => id)), 'has a duplicate id');
  }
  const missionIds = new Set(missions.map(({ id }) => id));
  for (const list of ['entries', 'milestones'] as const) {
    const orphan = records[list].findIndex(({ missionId }) => !missionIds.has(missionId));
    refuseAt(list, orphan, 'belongs to a mission that is missing from the file');
  }
  if (missions.filter(isCurrent).length > 1) throw invalid('it has more than one current mission');

  const backwards = missions.findIndex(({ startAt, deadlineAt }) => spanProblem(startAt, deadlineAt));
  refuseAt('missions', backwards, 'does not start before its deadline');

  const mislabelled = milestones.findIndex(
    ({ kind, label }) => kind === 'auto' && !AUTOMATIC_LABELS.includes(label),
  );
  refuseAt(
    'milestones',
    mislabelled,
    `is automatic, so its label must be one of ${AUTOMATIC_LABELS.join(', ')}`,
  );
  const identities = milestones.map(({ id, kind, missionId, label }) =>
    kind === 'auto' ? missionId + label : id,
  );
  refuseAt('milestones', indexOfRepeat(identities), 'repeats an automatic milestone');

  const oversized = totalsByCurrency(entries, missions).find((total) =>
    totalProblem(total.amountMinor, total.currency),
  );
  if (oversized) throw invalid(`its total in ${oversized.currency} is too large`);
}

/** Checks the whole file, and throws a Refusal that names the first thing wrong with it. */
export function readBackup(bytes: Uint8Array): Backup {
  const json = parseJson(bytes);
  if (!v.is(backupHeader, json)) throw new Refusal(NOT_A_BACKUP);
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION) {
    throw new Refusal('This backup is from a newer version of the app. Update the app, then restore it.');
  }

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) throw invalid(describeIssue(result.issues[0]));
  refuseInconsistency(result.output);
  return result.output;
}
