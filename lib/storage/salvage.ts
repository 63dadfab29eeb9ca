import {
  amountProblem,
  currencyProblem,
  nameProblem,
  noteProblem,
  sourceProblem,
  spanProblem,
} from '@/lib/domain/records/checks';
import { MAX_PRESETS, MAX_THRESHOLD_MINOR } from '@/lib/domain/records/limits';
import {
  type Entry,
  type Instant,
  isCurrent,
  type Milestone,
  type Mission,
  MISSION_STATES,
  type Preset,
  type Records,
} from '@/lib/domain/records/records';
import { readSettings, type Settings } from '@/lib/domain/records/settings';
import { storable } from '@/lib/domain/text/text';
import { isUsableInstant } from '@/lib/domain/time/calendar';
import { scanRows } from './pageScan';
import type { SqlValue } from './sql';

export interface Salvage {
  records: Records;
  /** Made up to hold entries whose own missions are lost. */
  standIns: Mission[];
}

const shapeOf = (row: SqlValue[]) =>
  row.map((value) => (value === null ? '-' : typeof value === 'string' ? 't' : 'n')).join('');

/** Each table has its own order of text, numbers and nulls, by which its rows are known. */
function recordsShaped<Row extends { id: unknown }>(
  rows: SqlValue[][],
  shape: RegExp,
  columns: string,
): Row[] {
  const names = columns.split(' ');
  const records = rows
    .filter((row) => shape.test(shapeOf(row)))
    .map((row) =>
      row.map((value, index) => [names[index], typeof value === 'string' ? storable(value) : value]),
    )
    .map((fields) => Object.fromEntries(fields.filter(([name]) => name && name !== '_')) as Row);
  return [...new Map(records.map((record) => [record.id, record])).values()];
}

const areUsable = (...instants: Instant[]) => instants.every(isUsableInstant);

const isSoundMission = ({
  name,
  targetMinor,
  currency,
  status,
  startAt,
  deadlineAt,
  createdAt,
  updatedAt,
}: Mission) =>
  !(
    nameProblem(name, 'name') ??
    amountProblem(targetMinor) ??
    currencyProblem(currency) ??
    spanProblem(startAt, deadlineAt)
  ) &&
  MISSION_STATES.includes(status) &&
  areUsable(startAt, deadlineAt, createdAt, updatedAt);

const isSoundEntry = ({ amountMinor, source, note, occurredAt, createdAt, updatedAt }: Entry) =>
  !(amountProblem(amountMinor) ?? sourceProblem(source) ?? noteProblem(note)) &&
  areUsable(occurredAt, createdAt, updatedAt);

/** A restore makes the automatic ones again. */
const isSoundCustomMilestone = ({ label, kind, thresholdMinor }: Milestone) =>
  kind === 'custom' && !(nameProblem(label, 'label') ?? amountProblem(thresholdMinor, MAX_THRESHOLD_MINOR));

function standInsFor(orphans: Entry[], milestones: Milestone[], currency: string): Mission[] {
  const standIns = new Map<string, Mission>();
  for (const { missionId: id, occurredAt, amountMinor } of orphans.sort(
    (a, b) => a.occurredAt - b.occurredAt,
  )) {
    const known = standIns.get(id);
    const isTarget = ({ missionId, label, thresholdMinor }: Milestone) =>
      missionId === id && label === '100%' && !amountProblem(thresholdMinor);
    standIns.set(id, {
      id,
      name: 'Recovered',
      targetMinor: known?.targetMinor ?? milestones.find(isTarget)?.thresholdMinor ?? amountMinor,
      currency,
      startAt: known?.startAt ?? occurredAt,
      deadlineAt: occurredAt + 1,
      status: 'archived',
      createdAt: occurredAt,
      updatedAt: occurredAt,
    });
  }
  return [...standIns.values()];
}

function settingsFrom(rows: SqlValue[][], defaults: Settings): Settings {
  const [row] = recordsShaped<Record<'id' | keyof Settings, SqlValue>>(
    rows,
    /^nntnntn/,
    'id briefingEnabled briefingTime weeklyEnabled weeklyDay weeklyTime streakWarningEnabled _ reminderAmountsShown _ restDays',
  );
  const read = Object.entries(row ?? {}).map(([name, value]) => [
    name,
    typeof defaults[name as keyof Settings] === 'boolean' ? value === 1 : value,
  ]);
  const restDays = String(row?.restDays).match(/\d/g)?.map(Number);
  return readSettings({ ...Object.fromEntries(read), restDays }) ?? defaults;
}

/** Whatever a damaged database's files still hold. `currency` is for entries whose mission is lost. */
export function salvage(files: Uint8Array[], currency: string, defaults: Settings): Salvage {
  const rows = files.flatMap(scanRows);
  const missions = recordsShaped<Mission>(
    rows,
    /^ttntnntnn$/,
    'id name targetMinor currency startAt deadlineAt status createdAt updatedAt',
  ).filter(isSoundMission);
  const entries = recordsShaped<Entry>(
    rows,
    /^-ttnt[t-]tnnn$/,
    '_ id missionId amountMinor source note _ occurredAt createdAt updatedAt',
  ).filter(isSoundEntry);
  const milestones = recordsShaped<Milestone>(rows, /^ttttn[n-]n$/, 'id missionId label kind thresholdMinor');
  const presets = recordsShaped<Preset>(rows, /^tnn$/, 'id amountMinor sortOrder');

  const ids = new Set(missions.map(({ id }) => id));
  const standIns = standInsFor(
    entries.filter(({ missionId }) => !ids.has(missionId)),
    milestones,
    currency,
  );
  for (const { id } of standIns) ids.add(id);
  const newest = standIns.at(-1);
  if (newest && !missions.some(isCurrent)) newest.status = 'active';

  // Pages lie in the file in any order.
  const oldestFirst = (a: { createdAt: Instant }, b: { createdAt: Instant }) => a.createdAt - b.createdAt;
  return {
    standIns,
    records: {
      missions: [...missions, ...standIns].sort(oldestFirst),
      entries: entries.sort(oldestFirst),
      milestones: milestones
        .filter((milestone) => ids.has(milestone.missionId) && isSoundCustomMilestone(milestone))
        .map((milestone) => ({ ...milestone, reachedAt: null, celebrated: false })),
      presets: presets.filter(({ amountMinor }) => !amountProblem(amountMinor)).slice(0, MAX_PRESETS),
      settings: settingsFrom(rows, defaults),
    },
  };
}
