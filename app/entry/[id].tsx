import { useLocalSearchParams } from 'expo-router';
import { StoredEntrySheet } from '@/components/entry/StoredEntrySheet';

export default function EditEntry() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <StoredEntrySheet id={id} purpose="edited" />;
}
