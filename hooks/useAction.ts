import { useRef, useState } from 'react';
import { showToast } from '@/components/ui/Toast';
import { noteError } from '@/lib/tracker/errorLog';
import { explainFailure } from '@/lib/tracker/failures';

/** Logs a failure under `activity`, and tells the user its cause, or else `fallback`. */
export const failureOf = (activity: string, fallback: string) => (error: unknown) => {
  noteError(activity, error);
  showToast(explainFailure(error, fallback), 'failure');
};

export const reportFailure = failureOf('Saving', 'Could not save. Nothing was changed, so try again.');

type Run = (work: () => Promise<unknown>, onFailure?: (error: unknown) => void) => Promise<void>;

/** Runs a command for a control: one run at a time, and a failure is always shown. */
export function useAction(): Run {
  const running = useRef(false);
  return async (work, onFailure = reportFailure) => {
    if (running.current) return;
    running.current = true;
    await work().catch(onFailure);
    running.current = false;
  };
}

/** For a command that may take long enough for its control to show it. */
export function useSlowAction() {
  const runAction = useAction();
  const [busy, setBusy] = useState(false);
  const run: Run = (work, onFailure) =>
    runAction(() => {
      setBusy(true);
      return work().finally(() => setBusy(false));
    }, onFailure);
  return { busy, run };
}
