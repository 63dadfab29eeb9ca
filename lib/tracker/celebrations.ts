import { deviceMemory } from '@/lib/device/memory';
import { asCelebrated, awaitsCelebration } from '@/lib/domain/missions/milestones';
import type { Engine } from './engine';
import { noteError } from './errorLog';

/** A database that is full cannot record that a milestone was celebrated, and its id may still fit here. */
const unstored = deviceMemory<string | null>('unstoredCelebration', null);

export async function celebrationCommands({ store, keepBooks }: Engine) {
  async function markCelebrated(id: string): Promise<void> {
    const isStored = await keepBooks((state) => ({
      ...state,
      milestones: state.milestones.map((milestone) =>
        milestone.id === id ? asCelebrated(milestone) : milestone,
      ),
    }));
    await (isStored ? unstored.forget() : unstored.write(id)).catch((error) =>
      noteError('Noting a celebration', error),
    );
  }

  const waiting = store.getState().milestones.find(awaitsCelebration);
  if (waiting && waiting.id === (await unstored.read())) await markCelebrated(waiting.id);
  return { markCelebrated };
}
