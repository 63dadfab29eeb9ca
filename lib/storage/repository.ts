import {
  DEFAULT_SETTINGS,
  type Milestone,
  type Mission,
  type Preset,
  type Settings,
} from '@/lib/domain/records';
import { entryRepository } from './entries';
import { type Sql, table } from './sql';

export type Repository = ReturnType<typeof createRepository>;

export function createRepository(sql: Sql) {
  const entries = entryRepository(sql);
  const missions = table<Mission>(sql, 'missions', [
    'id',
    'name',
    'targetMinor',
    'currency',
    'startAt',
    'deadlineAt',
    'status',
    'createdAt',
    'updatedAt',
  ]);
  const milestones = table<Milestone>(
    sql,
    'milestones',
    ['id', 'missionId', 'label', 'kind', 'thresholdMinor', 'reachedAt', 'celebrated'],
    ['celebrated'],
  );
  const presets = table<Preset>(sql, 'presets', ['id', 'amountMinor', 'sortOrder']);
  const settingNames = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];
  const switches = settingNames.filter((name) => typeof DEFAULT_SETTINGS[name] === 'boolean');
  const settings = table<Settings>(sql, 'settings', settingNames, switches);

  return {
    entries,
    missions: {
      list: () => missions.select('ORDER BY rowid'),
      save: missions.save,
    },
    milestones: {
      list: () => milestones.select('ORDER BY rowid'),
      ofMission: (missionId: string) => milestones.select('WHERE missionId = ? ORDER BY rowid', [missionId]),
      save: milestones.save,
      remove: milestones.remove,
    },
    presets: {
      list: () => presets.select('ORDER BY sortOrder'),
      async replace(all: readonly Preset[]) {
        await presets.clear();
        await presets.save(all);
      },
    },
    settings: {
      read: async () => (await settings.select(''))[0] ?? DEFAULT_SETTINGS,
      // The defaults need no row, so a cleared database stays empty.
      write: (values: Settings) => (values === DEFAULT_SETTINGS ? settings.clear() : settings.save([values])),
    },
    async clear() {
      for (const records of [entries, milestones, missions, presets, settings]) await records.clear();
    },
  };
}
