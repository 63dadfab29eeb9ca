import type { Backup } from '@/lib/domain/files/backup';
import { withAutomaticMilestones } from '@/lib/domain/missions/milestones';
import { groupedBy } from '@/lib/domain/records/groupedBy';
import { DAY, dayOf, endOfDay } from '@/lib/domain/time/calendar';
import type { Engine } from './engine';

const DAYS_WORTH_A_BACKUP = 14;
const BACKUP_OFFER_PAUSE = 30 * DAY;

export const dataCommands = ({ replace, query, database, newId }: Engine) => ({
  allRecords: () =>
    query(async (repository, { now, settings }) => ({
      now,
      missions: await repository.missions.list(),
      entries: await repository.entries.list(),
      milestones: await repository.milestones.list(),
      presets: await repository.presets.list(),
      settings,
    })),

  backupIsDue: () =>
    query(async ({ entries }, { settings, now }) => {
      if (now < (settings.backupOfferDismissedAt ?? -Infinity) + BACKUP_OFFER_PAUSE) return false;
      let after = Number.MIN_SAFE_INTEGER;
      for (let days = 0; days < DAYS_WORTH_A_BACKUP; days++) {
        const entry = await entries.firstChangedSince(
          settings.lastBackupAt ?? Number.MIN_SAFE_INTEGER,
          after,
        );
        if (!entry) return false;
        after = endOfDay(dayOf(entry.occurredAt));
      }
      return true;
    }),

  replaceRecords: (backup: Backup) =>
    replace(({ settings, now }) => {
      const milestones = groupedBy(backup.milestones, ({ missionId }) => missionId);
      return {
        ...backup,
        milestones: backup.missions.flatMap((mission) =>
          withAutomaticMilestones(milestones.get(mission.id) ?? [], mission, newId),
        ),
        settings: {
          ...settings,
          ...backup.settings,
          lastBackupAt: Math.max(Math.min(backup.exportedAt, now), settings.lastBackupAt ?? 0),
        },
      };
    }),

  clearRecords: () => replace(() => null),

  scrub: () => database(({ scrub }) => scrub()),
});
