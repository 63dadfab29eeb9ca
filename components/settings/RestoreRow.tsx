import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { ActionRow } from '@/components/ui/Row';
import { useRestore } from './useRestore';

export function RestoreRow({ hint }: { hint: string }) {
  const { restore, busy, problem } = useRestore();
  return (
    <ActionRow
      testID="restore-backup"
      glyph={ArchiveRestore}
      label="Restore a backup"
      hint={hint}
      busy={busy}
      problem={problem}
      onPress={restore}
    />
  );
}
