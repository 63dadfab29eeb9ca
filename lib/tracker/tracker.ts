import { dataCommands } from './dataCommands';
import { startEngine, type Surroundings } from './engine';
import { entryCommands } from './entryCommands';
import { missionCommands } from './missionCommands';
import { preferenceCommands } from './preferenceCommands';
import { queries } from './queries';

export type Tracker = Awaited<ReturnType<typeof openTracker>>;

export async function openTracker(surroundings: Surroundings) {
  const engine = await startEngine(surroundings);
  return {
    store: engine.store,
    tick: engine.tick,
    clock: surroundings.clock,
    newId: surroundings.newId,
    ...missionCommands(engine),
    ...entryCommands(engine),
    ...preferenceCommands(engine),
    ...dataCommands(engine),
    ...queries(engine),
  };
}
