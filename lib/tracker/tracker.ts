import { celebrationCommands } from './celebrations';
import { dataCommands } from './dataCommands';
import { startEngine, type TrackerDependencies } from './engine';
import { entryCommands } from './entryCommands';
import { importCommands } from './importCommands';
import { milestoneCommands } from './milestoneCommands';
import { missionCommands } from './missionCommands';
import { preferenceCommands } from './preferenceCommands';
import { queries } from './queries';

export type Tracker = Awaited<ReturnType<typeof openTracker>>;

export async function openTracker(dependencies: TrackerDependencies) {
  const engine = await startEngine(dependencies);
  return {
    store: engine.store,
    /** Catches up with the clock. */
    tick: () => engine.keepBooks((state) => state),
    clock: dependencies.clock,
    newId: dependencies.newId,
    ...missionCommands(engine),
    ...milestoneCommands(engine),
    ...(await celebrationCommands(engine)),
    ...entryCommands(engine),
    ...preferenceCommands(engine),
    ...dataCommands(engine),
    ...importCommands(engine),
    ...queries(engine),
  };
}
