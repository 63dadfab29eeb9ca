import { useEffect, useEffectEvent, useRef, useState } from 'react';

/**
 * Reads from the database whenever `key` changes, keeping the last answer until the next arrives.
 * A null key pauses it. A failed read goes to the error boundary, which offers Retry.
 */
export function useQuery<Answer>(key: string | null, read: () => Promise<Answer>): Answer | undefined {
  const [result, setResult] = useState<{ answer?: Answer; error?: unknown }>({});
  const readLatest = useEffectEvent(read);
  const previous = useRef(Promise.resolve());

  useEffect(() => {
    if (key === null) return;
    let wanted = true;
    // Waiting for the read before lets fast typing skip the keys in between.
    previous.current = previous.current.then(async () => {
      if (!wanted) return;
      const outcome = await readLatest().then(
        (answer) => ({ answer }),
        (error: unknown) => ({ error }),
      );
      if (wanted) setResult(outcome);
    });
    return () => {
      wanted = false;
    };
  }, [key]);

  if (result.error) throw result.error;
  return result.answer;
}
