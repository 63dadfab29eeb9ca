import { createStore } from 'zustand/vanilla';
import type { Instant, Records } from '@/lib/domain/records/records';
import type { Database } from '@/lib/storage/database';
import type { EntryRepository } from '@/lib/storage/entries';
import type { Repository } from '@/lib/storage/repository';
import { noteError } from './errorLog';
import { loadState, storeChanges } from './persistence';
import { settle, settleUncelebrated } from './settle';
import type { TrackerState } from './state';

export interface TrackerDependencies {
  database: Database;
  clock: () => Instant;
  newId: () => string;
  firstWeekday: () => number;
}

/**
 * Writes entries itself and returns the new state. It can reach no other table, so what the engine
 * believes to be stored there is always true.
 */
type Change = (state: TrackerState, entries: EntryRepository) => TrackerState | Promise<TrackerState>;

type Step = (
  state: TrackerState,
  repository: Repository,
) => Promise<{ onDisk: TrackerState; next: TrackerState }>;

export type Engine = Awaited<ReturnType<typeof startEngine>>;

const revised = (state: TrackerState, { revision }: TrackerState) => ({ ...state, revision: revision + 1 });

export async function startEngine({ database, clock, newId, firstWeekday }: TrackerDependencies) {
  // What the database holds. The published state runs ahead of it only by what a full disk refused.
  let stored = await database(({ repository }) => loadState(repository, clock(), firstWeekday()));
  const store = createStore(() => settle(stored, 'clock'));
  const present = () => settle({ ...store.getState(), now: clock() }, 'clock');

  /** One transaction, then one new state. If anything fails, neither changes. */
  const publish = (step: Step) =>
    database(async ({ repository, transaction }) => {
      stored = await transaction(async () => {
        const { onDisk, next } = await step(present(), repository);
        await storeChanges(repository, onDisk, next);
        return next;
      });
      store.setState(stored, true);
      return stored;
    });

  return {
    store,
    database,
    newId,

    /** A change that the user made, which lists, reminders and the widget then follow. */
    commit: (change: Change) =>
      publish(async (state, { entries }) => ({
        onDisk: stored,
        next: revised(settle(await change(state, entries)), state),
      })),

    /** Replaces every record, or with null erases them. The new state is read back from what was written. */
    replace: (recordsFor: (state: TrackerState) => Records | null) =>
      publish(async (state, repository) => {
        await repository.replace(recordsFor(state));
        const onDisk = await loadState(repository, state.now, firstWeekday());
        return { onDisk, next: revised(settleUncelebrated(onDisk), state) };
      }),

    /**
     * The app's own bookkeeping, which nothing follows. If the disk refuses it, this resolves to false:
     * the change holds on screen all the same, and is stored with the next write that succeeds.
     */
    async keepBooks(change: (state: TrackerState) => TrackerState): Promise<boolean> {
      try {
        await publish(async (state) => ({ onDisk: stored, next: settle(change(state)) }));
        return true;
      } catch (error) {
        noteError('Keeping the records up to date', error);
        store.setState(settle(change(present())), true);
        return false;
      }
    },

    query: <Result>(read: (repository: Repository, state: TrackerState) => Promise<Result>) =>
      database(({ repository }) => read(repository, present())),
  };
}
