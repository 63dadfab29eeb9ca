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

/** Runs a command for a control: one run at a time, and a failure is always shown. */
export function useAction() {
  const [busy, setBusy] = useState(false);
  // A second tap can land before `busy` has rendered.
  const running = useRef(false);

  async function run(work: () => Promise<unknown>, onFailure: (error: unknown) => void = reportFailure) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await work().catch(onFailure);
    running.current = false;
    setBusy(false);
  }

  return { busy, run };
}
