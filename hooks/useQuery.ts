import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Reads from the database whenever `key` changes, keeping the last answer until the next arrives.
 * A null key pauses it. A failed read goes to the error boundary, which offers Retry.
 */
export function useQuery<Answer>(key: string | null, read: () => Promise<Answer>): Answer | undefined {
  const [result, setResult] = useState<{ answer?: Answer; error?: unknown }>({});
  const readLatest = useEffectEvent(read);

  useEffect(() => {
    if (key === null) return;
    let wanted = true;
    readLatest().then(
      (answer) => wanted && setResult({ answer }),
      (error: unknown) => wanted && setResult({ error }),
    );
    return () => {
      wanted = false;
    };
  }, [key]);

  if (result.error) throw result.error;
  return result.answer;
}
