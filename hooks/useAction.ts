import { useRef, useState } from 'react';
import { showToast } from '@/components/ui/Toast';
import { explainFailure } from '@/lib/tracker/failures';

export const reportFailure = (error: unknown) =>
  showToast(explainFailure(error, 'Could not save. Nothing was changed, so try again.'), 'failure');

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
