import { useLocalSearchParams } from 'expo-router';
import { EntrySheet } from '@/components/entry/EntrySheet';
import { StoredEntrySheet } from '@/components/entry/StoredEntrySheet';

export default function LogIncome() {
  const { repeat } = useLocalSearchParams<{ repeat?: string }>();
  return repeat ? <StoredEntrySheet id={repeat} purpose="repeated" /> : <EntrySheet />;
}
