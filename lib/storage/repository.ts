import type { Milestone, Mission, Preset, Records } from '@/lib/domain/records/records';
import { defaultSettings, type Settings } from '@/lib/domain/records/settings';
import { entryRepository } from './entries';
import { type Sql, table } from './sql';

export type Repository = ReturnType<typeof createRepository>;

const kindOf = (value: unknown) =>
  typeof value === 'boolean' ? 'flag' : Array.isArray(value) ? 'list' : 'plain';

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
    { celebrated: 'flag' },
  );
  const presets = table<Preset>(sql, 'presets', ['id', 'amountMinor', 'sortOrder']);
  const initial = Object.entries(defaultSettings(0)) as [keyof Settings, unknown][];
  const settings = table<Settings>(
    sql,
    'settings',
    initial.map(([name]) => name),
    Object.fromEntries(initial.map(([name, value]) => [name, kindOf(value)])),
  );

  return {
    entries,
    missions: {
      list: () => missions.select('ORDER BY rowid'),
      save: missions.save,
    },
    milestones: {
      list: () => milestones.select('ORDER BY rowid'),
      ofMission: (missionId: string) => milestones.select('WHERE missionId = ? ORDER BY rowid', [missionId]),
      ofCurrentMission: () =>
        milestones.select(
          "WHERE missionId = (SELECT id FROM missions WHERE status <> 'archived') ORDER BY rowid",
        ),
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
      read: async () => (await settings.select(''))[0],
      write: (values: Settings) => settings.save([values]),
    },
    async replace(records: Records | null) {
      for (const rows of [entries, milestones, missions, presets, settings]) await rows.clear();
      if (!records) return;
      await missions.save(records.missions);
      await entries.save(records.entries);
      await milestones.save(records.milestones);
      await presets.save(records.presets);
      await settings.save([records.settings]);
    },
  };
}
