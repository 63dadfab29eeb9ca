import { dequal } from 'dequal/lite';
import type { Records } from '@/lib/domain/records/records';
import { counted, countedEntries } from '@/lib/domain/text/text';
import type { Backup } from './backup';

type Contents = Omit<Records, 'settings'> & Pick<Backup, 'settings'>;

export const contentsText = ({ missions, entries }: Pick<Records, 'missions' | 'entries'>) =>
  `${counted(missions.length, 'mission')} and ${countedEntries(entries.length)}`;

/** Compares only what the user entered, and not what follows from the clock. */
function compare<Row extends { id: string }>(here: Row[], inBackup: Row[], ...fields: (keyof Row)[]) {
  const saved = new Map(here.length ? inBackup.map((row) => [row.id, row]) : []);
  const lost = here.filter((row) => fields.some((field) => row[field] !== saved.get(row.id)?.[field]));
  const changed = lost.filter(({ id }) => saved.has(id)).length;
  return { missing: lost.length - changed, changed, differs: lost.length > 0 };
}

const amountsOf = ({ presets }: Contents) =>
  [...presets].sort((a, b) => a.sortOrder - b.sortOrder).map(({ amountMinor }) => amountMinor);

/** What a restore would take from this device, in sentences. Empty if the backup holds all of it. */
export function restoreLosses(here: Records, backup: Contents): string[] {
  if (here.missions.length === 0) return [];
  const { missing, changed } = compare(
    here.entries,
    backup.entries,
    'missionId',
    'amountMinor',
    'source',
    'note',
    'occurredAt',
  );
  const custom = here.milestones.filter(({ kind }) => kind === 'custom');
  const { lastNotificationSchedule } = here.settings;
  const others = [
    compare(here.missions, backup.missions, 'name', 'targetMinor', 'currency', 'startAt', 'deadlineAt')
      .differs && 'missions',
    compare(custom, backup.milestones, 'label', 'thresholdMinor').differs && 'milestones',
    !dequal(amountsOf(here), amountsOf(backup)) && 'presets',
    !dequal(here.settings, { ...here.settings, ...backup.settings, lastNotificationSchedule }) && 'settings',
  ].filter(Boolean);

  const entriesHere = (count: number) => `${countedEntries(count)} here ${count === 1 ? 'is' : 'are'}`;
  return [
    missing > 0 && `${entriesHere(missing)} not in it and would be lost.`,
    changed > 0 && `${entriesHere(changed)} different in it and would be overwritten.`,
    others.length > 0 && `It differs from this device in its ${others.join(', ')}.`,
  ].filter((sentence) => sentence !== false);
}
