import { clearCachedFiles, pickFile, shareFile } from '@/lib/device/files';
import { clearDeviceMemory } from '@/lib/device/memory';
import type { Backup } from '@/lib/domain/backup';
import { isoDate } from '@/lib/domain/calendar';
import { MAX_BACKUP_MEGABYTES } from '@/lib/domain/limits';
import { Refusal } from '@/lib/domain/refusal';
import type { Reminders } from './reminders';
import type { Tracker } from './tracker';

/** Moves all records in and out of files. The CSV and backup code loads on first use, to keep start-up short. */
export const createDataFiles = (tracker: Tracker, reminders: Reminders) => ({
  async exportCsv(): Promise<void> {
    const { writeCsv } = await import('@/lib/domain/csv');
    const { entries, missions, now } = await tracker.allRecords();
    await shareFile(`income-${isoDate(now)}.csv`, 'text/csv', writeCsv(entries, missions));
  },

  async saveBackup(): Promise<void> {
    const { writeBackup } = await import('@/lib/domain/backup');
    const { now, ...records } = await tracker.allRecords();
    await shareFile(`income-backup-${isoDate(now)}.json`, 'application/json', writeBackup(records, now));
    // The backup exists whether or not a full disk lets its date be noted.
    await tracker.stamp('lastBackupAt').catch(() => {});
  },

  /** Null if the user backs out of the picker. */
  async chooseBackup(): Promise<Backup | null> {
    const file = await pickFile();
    if (!file) return null;
    if (file.size > MAX_BACKUP_MEGABYTES * 2 ** 20) {
      throw new Refusal(`This file is too large: a backup is at most ${MAX_BACKUP_MEGABYTES} MB.`);
    }
    const { readBackup } = await import('@/lib/domain/backup');
    return readBackup(new Uint8Array(await file.arrayBuffer()));
  },

  async restore(backup: Backup): Promise<void> {
    await tracker.replaceRecords(backup);
    // The restore stands without it; this only empties the write-ahead log, which each launch would reread.
    await tracker.scrub().catch(() => {});
  },

  async deleteAll(): Promise<void> {
    await tracker.clearRecords();
    const traces = [tracker.scrub(), clearCachedFiles(), reminders.clear().finally(clearDeviceMemory)];
    if ((await Promise.allSettled(traces)).some(({ status }) => status === 'rejected')) {
      throw new Refusal(
        'Your records are deleted, but some traces could not be cleared. Uninstall the app to remove them.',
      );
    }
  },
});
