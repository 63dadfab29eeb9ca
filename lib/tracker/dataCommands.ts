import { asCelebrated, withAutomaticMilestones } from '@/lib/domain/milestones';
import type { Records } from '@/lib/domain/records';
import type { Engine } from './engine';
import { loadState, settle } from './state';

export const dataCommands = ({ commit, query, database, newId }: Engine) => ({
  allRecords: () =>
    query(async (repository, { now }) => ({
      now,
      missions: await repository.missions.list(),
      entries: await repository.entries.list(),
      milestones: await repository.milestones.list(),
      presets: await repository.presets.list(),
      settings: await repository.settings.read(),
    })),

  countEntriesMissingFrom: ({ entries }: Records) =>
    query(async (repository) => {
      const kept = new Set(entries.map(({ id }) => id));
      return (await repository.entries.ids()).filter((id) => !kept.has(id)).length;
    }),

  replaceRecords: ({ missions, entries, milestones, presets, settings }: Records) =>
    commit(async ({ now }, repository) => {
      await repository.clear();
      await repository.missions.save(missions);
      await repository.entries.save(entries);
      await repository.milestones.save(
        missions.flatMap((mission) =>
          withAutomaticMilestones(
            milestones.filter(({ missionId }) => missionId === mission.id),
            mission,
            newId,
          ),
        ),
      );
      const restored = settle(await loadState(repository, now));
      return { ...restored, milestones: restored.milestones.map(asCelebrated), presets, settings };
    }),

  clearRecords: () =>
    commit(async ({ now }, repository) => {
      await repository.clear();
      return loadState(repository, now);
    }),

  scrub: () => database(({ scrub }) => scrub()),
});
