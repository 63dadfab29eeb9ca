import * as v from 'valibot';
import { BACKUP_FORMAT, BACKUP_VERSION, backupHeader, backupSchema } from './backupSchema';
import { totalsByCurrency } from './history';
import { MAX_CURRENCY_TOTAL_MINOR } from './limits';
import { AUTOMATIC_LABELS } from './milestones';
import { type Instant, isCurrent, type Records } from './records';
import { Refusal } from './refusal';

export interface Backup extends Records {
  exportedAt: Instant;
}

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
  const { lastBackupAt: _aboutThisDevice, ...settings } = records.settings;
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

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(
      'This file is not UTF-8 text. Choose the backup as the app saved it, or save it again as UTF-8.',
    );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    if (!text.trim()) throw new Refusal('This file is empty.');
    if (/^\s*\{/.test(text)) throw new Refusal('This backup is incomplete or damaged: it is not valid JSON.');
    throw new Refusal(
      /^"?date"?[,;]/.test(text)
        ? 'This is a CSV export, not a backup. Choose a backup’s JSON file.'
        : NOT_A_BACKUP,
    );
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
function refuseInconsistency(records: Records): void {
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

  const backwards = missions.findIndex(({ startAt, deadlineAt }) => startAt >= deadlineAt);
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

  const oversized = totalsByCurrency(entries, missions).find(
    (total) => total.amountMinor > MAX_CURRENCY_TOTAL_MINOR,
  );
  if (oversized) throw invalid(`its total in ${oversized.currency} is too large`);
}

/** Checks the whole file, and throws a Refusal that names the first thing wrong with it. */
export function readBackup(bytes: Uint8Array): Backup {
  const json = parseJson(decode(bytes));
  if (!v.is(backupHeader, json)) throw new Refusal(NOT_A_BACKUP);
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION) {
    throw new Refusal('This backup is from a newer version of the app. Update the app, then restore it.');
  }

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (!result.success) throw invalid(describeIssue(result.issues[0]));
  const { output } = result;
  const backup = { ...output, settings: { ...output.settings, lastBackupAt: output.exportedAt } };
  refuseInconsistency(backup);
  return backup;
}
