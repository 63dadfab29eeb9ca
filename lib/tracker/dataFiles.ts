import { deleteSetAsideFiles } from '@/lib/device/databaseFiles';
import { clearCachedFiles, saveToFolder, shareFile, withPickedFile } from '@/lib/device/files';
import { clearDeviceMemory } from '@/lib/device/memory';
import type { Backup } from '@/lib/domain/files/backup';
import type { CsvTable } from '@/lib/domain/files/csvTable';
import { MAX_BACKUP_MEGABYTES, MAX_CSV_MEGABYTES } from '@/lib/domain/records/limits';
import type { Instant, Records } from '@/lib/domain/records/records';
import { Refusal } from '@/lib/domain/records/refusal';
import { isoDate } from '@/lib/domain/time/calendar';
import { noteError } from './errorLog';
import { recordsWitness } from './recordsWitness';
import type { Reminders } from './reminders';
import type { Tracker } from './tracker';

export type Destination = 'share' | 'folder';

/** Resolves to false if the user backs out of choosing a folder. */
export async function writeBackupFile(records: Records, now: Instant, destination: Destination, suffix = '') {
  const { writeBackup } = await import('@/lib/domain/files/backup');
  const file = [
    `income-backup-${isoDate(now)}${suffix}.json`,
    'application/json',
    writeBackup(records, now),
  ] as const;
  if (destination === 'folder' && saveToFolder) return saveToFolder(...file);
  await shareFile(...file);
  return true;
}

const pickBytes = (noun: string, megabytes: number) =>
  withPickedFile(async (file) => {
    if (file.size > megabytes * 2 ** 20)
      throw new Refusal(`This file is too large: ${noun} is at most ${megabytes} MB.`);
    return new Uint8Array(await file.arrayBuffer());
  });

/**
 * Moves records in and out of files. Choosing a file gives null if the user backs out.
 * The CSV and backup code loads on first use, to keep start-up short.
 */
export const createDataFiles = (tracker: Tracker, reminders: Reminders) => ({
  async exportCsv(): Promise<void> {
    const { writeCsv } = await import('@/lib/domain/files/csv');
    const { entries, missions, now } = await tracker.allRecords();
    await shareFile(`income-${isoDate(now)}.csv`, 'text/csv', writeCsv(entries, missions));
  },

  async chooseCsv(): Promise<CsvTable | null> {
    const bytes = await pickBytes('a CSV file', MAX_CSV_MEGABYTES);
    return bytes && (await import('@/lib/domain/files/csvTable')).readCsv(bytes);
  },

  async saveBackup(destination: Destination, suffix?: string): Promise<boolean> {
    const { now, ...records } = await tracker.allRecords();
    const saved = await writeBackupFile(records, now, destination, suffix);
    if (saved) await tracker.setToNow('lastBackupAt');
    return saved;
  },

  async chooseBackup(): Promise<Backup | null> {
    const bytes = await pickBytes('a backup', MAX_BACKUP_MEGABYTES);
    return bytes && (await import('@/lib/domain/files/backup')).readBackup(bytes);
  },

  async restore(backup: Backup): Promise<void> {
    // A database that is empty on purpose must not be reported as lost.
    if (backup.missions.length === 0) await recordsWitness.forget();
    await tracker.replaceRecords(backup);
  },

  async deleteAll(): Promise<void> {
    await recordsWitness.forget();
    await tracker.clearRecords();
    const traces = [
      tracker.scrub(),
      clearCachedFiles(),
      deleteSetAsideFiles(),
      reminders.clear().finally(clearDeviceMemory),
    ];
    const failure = (await Promise.allSettled(traces)).find((outcome) => outcome.status === 'rejected');
    if (!failure) return;
    noteError('Deleting all data', failure.reason);
    throw new Refusal(
      'Your records are deleted, but some traces could not be cleared. Uninstall the app to remove them.',
    );
  },
});
