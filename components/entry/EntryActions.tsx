import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { IconButton } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { confirm } from '@/components/ui/Dialog';
import { useFormat } from '@/hooks/useLocale';
import type { Entry } from '@/lib/domain/records/records';

export function EntryActions({
  entry,
  currency,
  onDelete,
}: {
  entry: Entry;
  currency: string;
  onDelete: () => void;
}) {
  const format = useFormat();

  async function askToDelete() {
    const sure = await confirm({
      title: 'Delete this entry?',
      message: `${format.money(entry.amountMinor, currency)} on ${format.date(entry.occurredAt)} will be removed. This cannot be undone.`,
      confirmLabel: 'Delete entry',
      destructive: true,
      glyph: Trash,
    });
    if (sure) onDelete();
  }

  return (
    <>
      <Chip
        label="Log again"
        onPress={() => router.replace({ pathname: '/log', params: { repeat: entry.id } })}
      />
      <IconButton
        testID="entry-delete"
        look="destructive"
        label="Delete"
        glyph={Trash}
        onPress={askToDelete}
      />
    </>
  );
}
