import { dequal } from 'dequal/lite';
import { currentMission, ledgerOf } from '@/lib/domain/missions/books';
import { type Instant, isCurrent } from '@/lib/domain/records/records';
import { defaultSettings } from '@/lib/domain/records/settings';
import type { Repository } from '@/lib/storage/repository';
import { settleArchived } from './settle';
import type { TrackerState } from './state';

export async function loadState(
  repository: Repository,
  now: Instant,
  firstWeekday: number,
): Promise<TrackerState> {
  const [missions, ledgers, milestones, presets, settings, lastEntry] = await Promise.all([
    repository.missions.list(),
    repository.entries.ledgers(),
    repository.milestones.ofCurrentMission(),
    repository.presets.list(),
    repository.settings.read(),
    repository.entries.last(),
  ]);
  return {
    missions,
    ledgers,
    milestones,
    presets,
    settings: settings ?? defaultSettings(firstWeekday),
    lastEntry,
    now,
    revision: 0,
  };
}

function newOrChanged<Row extends { id: string }>(before: readonly Row[], after: readonly Row[]): Row[] {
  if (dequal(before, after)) return [];
  const stored = new Map(before.map((row) => [row.id, row]));
  return after.filter((row) => !dequal(row, stored.get(row.id)));
}

async function storeMilestones({ milestones }: Repository, before: TrackerState, after: TrackerState) {
  await milestones.save(newOrChanged(before.milestones, after.milestones));

  const kept = new Set(after.milestones.map(({ id }) => id));
  for (const { id, missionId } of before.milestones) {
    if (!kept.has(id) && missionId === currentMission(after)?.id) await milestones.remove(id);
  }

  // Those of archived missions are not in the state.
  for (const mission of after.missions) {
    if (isCurrent(mission) || ledgerOf(before, mission.id) === ledgerOf(after, mission.id)) continue;
    await milestones.save(settleArchived(after, mission.id, await milestones.ofMission(mission.id)));
  }
}

/** Writes whatever differs in value from `before`, which must be what the database holds. */
export async function storeChanges(repository: Repository, before: TrackerState, after: TrackerState) {
  await repository.missions.save(newOrChanged(before.missions, after.missions));
  await storeMilestones(repository, before, after);
  if (!dequal(before.presets, after.presets)) await repository.presets.replace(after.presets);
  if (!dequal(before.settings, after.settings)) await repository.settings.write(after.settings);
}
