import Download from 'lucide-react-native/icons/download';
import { ask } from '@/components/ui/Dialog';
import { failureOf, useSlowAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useTracker';
import { saveToFolder } from '@/lib/device/files';
import type { Destination } from '@/lib/tracker/dataFiles';

export const backupFailure = failureOf('Saving a backup', 'Backup failed, try again');

/** Asks where a backup should go, on a phone that has a choice. Resolves to whether it was saved. */
export async function withDestination(
  save: (destination: Destination) => Promise<boolean>,
): Promise<boolean> {
  if (!saveToFolder) return save('share');
  const answer = await ask({
    title: 'Where should the backup go?',
    message: 'A copy that is kept off this phone is safe even if the phone is lost.',
    alternativeLabel: 'Share',
    confirmLabel: 'Save to a folder',
    glyph: Download,
  });
  return answer !== 'cancel' && save(answer === 'confirm' ? 'folder' : 'share');
}

export function useBackup() {
  const { dataFiles } = useServices();
  const { busy, run } = useSlowAction();
  return { busy, saveBackup: () => run(() => withDestination(dataFiles.saveBackup), backupFailure) };
}
