/**
 * Wraps follow-up work so that it starts after the current screen update, and one run at a time.
 * Requests made while a run is waiting share that run, which then sees the newest data.
 */
export function latestOnly(work: () => void | Promise<void>): () => Promise<void> {
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<void> | null = null;
  return () => {
    if (waiting) return waiting;
    waiting = running
      .then(() => new Promise((resolve) => setTimeout(resolve, 0)))
      .then(() => {
        waiting = null;
        return work();
      });
    running = waiting.catch(() => {});
    return waiting;
  };
}
