import { LeaveScreen } from '@/components/ui/LeaveScreen';
import { useQuery } from '@/hooks/useQuery';
import { useTracker } from '@/hooks/useTracker';
import { EntrySheet } from './EntrySheet';
import type { EntryFormProps } from './useEntryForm';

/** Loads an entry, then opens the form to edit or repeat it. */
export function StoredEntrySheet({ id, purpose }: { id: string; purpose: keyof EntryFormProps }) {
  const tracker = useTracker();
  const entry = useQuery(id, async () => (await tracker.findEntry(id)) ?? null);

  if (entry === null) return <LeaveScreen />;
  return entry && <EntrySheet key={entry.id} {...{ [purpose]: entry }} />;
}
