import { useEffect } from 'react';
import { LeaveScreen } from '@/components/ui/LeaveScreen';
import { showToast } from '@/components/ui/Toast';
import { useQuery } from '@/hooks/useQuery';
import { useTracker } from '@/hooks/useTracker';
import { explainFailure } from '@/lib/tracker/failures';
import { EntrySheet } from './EntrySheet';
import type { EntryFormProps } from './useEntryForm';

/** Loads an entry, then opens the form to edit or repeat it. */
export function StoredEntrySheet({ id, purpose }: { id: string; purpose: keyof EntryFormProps }) {
  const tracker = useTracker();
  const { answer: entry, error } = useQuery(
    'Opening an entry',
    id,
    async () => (await tracker.findEntry(id)) ?? null,
  );
  useEffect(() => {
    if (error) showToast(explainFailure(error, 'That entry could not be opened. Try again.'), 'failure');
  }, [error]);

  if (entry === null || error) return <LeaveScreen />;
  return entry && <EntrySheet key={entry.id} {...{ [purpose]: entry }} />;
}
