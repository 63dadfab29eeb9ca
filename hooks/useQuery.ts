import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { noteError } from '@/lib/tracker/errorLog';

/**
 * Reads whenever `key` changes, keeping the last outcome until the next arrives. A null key pauses it.
 * A failure is logged under `activity` and returned, so that only the part which asked goes without.
 */
export function useQuery<Answer>(activity: string, key: string | null, read: () => Promise<Answer>) {
  const [outcome, setOutcome] = useState<{ answer?: Answer; error?: unknown }>({});
  const readLatest = useEffectEvent(read);
  const previous = useRef(Promise.resolve());

  useEffect(() => {
    if (key === null) return;
    let wanted = true;
    // Waiting for the read before lets fast typing skip the keys in between.
    previous.current = previous.current
      .then(async () => {
        if (!wanted) return;
        const answer = await readLatest();
        if (wanted) setOutcome({ answer });
      })
      .catch((error: unknown) => {
        noteError(activity, error);
        if (wanted) setOutcome({ error });
      });
    return () => {
      wanted = false;
    };
  }, [activity, key]);

  return outcome;
}
