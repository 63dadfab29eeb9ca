import { createStore } from 'zustand/vanilla';
import type { Instant } from '@/lib/domain/records';
import type { Database } from '@/lib/storage/database';
import type { Repository } from '@/lib/storage/repository';
import { loadState, settle, storeChanges, type TrackerState } from './state';

export interface Surroundings {
  database: Database;
  clock: () => Instant;
  newId: () => string;
}

/** Writes entries and deletions itself, and returns the new state, whose other changes are stored for it. */
type Change = (state: TrackerState, repository: Repository) => TrackerState | Promise<TrackerState>;

export type Engine = Awaited<ReturnType<typeof startEngine>>;

export async function startEngine({ database, clock, newId }: Surroundings) {
  // What the database holds. The published state runs ahead of it only by what the clock alone has changed.
  let stored = await database(({ repository }) => loadState(repository, clock()));
  const store = createStore(() => settle(stored));

  const apply = (change: Change, revisions: number) =>
    database(async ({ repository, transaction }) => {
      stored = await transaction(async () => {
        const changed = await change({ ...store.getState(), now: clock() }, repository);
        const next = settle({ ...changed, revision: stored.revision + revisions });
        await storeChanges(repository, stored, next);
        return next;
      });
      store.setState(stored);
      return stored;
    });

  return {
    store,
    database,
    newId,

    /** One transaction, then one new state. If anything fails, neither changes. */
    commit: (change: Change) => apply(change, 1),

    /** A commit that lists, reminders and the widget need not hear of. */
    commitQuietly: (change: Change) => apply(change, 0),

    query: <Result>(read: (repository: Repository, state: TrackerState) => Promise<Result>) =>
      database(({ repository }) => read(repository, { ...store.getState(), now: clock() })),

    /** Catches up with the clock. The figures move on even when the disk refuses the write. */
    async tick(): Promise<void> {
      await apply((state) => state, 0).catch(() =>
        store.setState((state) => settle({ ...state, now: clock() })),
      );
    },
  };
}
