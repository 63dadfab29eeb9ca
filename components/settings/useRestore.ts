import dayjs from 'dayjs';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { ask } from '@/components/ui/Dialog';
import { showToast } from '@/components/ui/Toast';
import { failureOf, useSlowAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useTracker';
import { contentsText, restoreLosses } from '@/lib/domain/files/restoreLosses';
import { withDestination } from './useBackup';

export function useRestore() {
  const { tracker, reminders, dataFiles } = useServices();
  const format = useFormat();
  const { busy, run } = useSlowAction();

  async function chooseAndRestore() {
    const backup = await dataFiles.chooseBackup();
    if (!backup) return;

    const replacesData = tracker.store.getState().missions.length > 0;
    const losses = restoreLosses(await tracker.allRecords(), backup);
    const contents = contentsText(backup);
    const sentences = [
      `It was saved on ${format.date(backup.exportedAt)} and holds ${contents}.`,
      replacesData && 'It replaces everything on this device.',
      ...losses,
    ];
    const question = {
      title: 'Restore this backup?',
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: replacesData ? 'Replace and restore' : 'Restore',
      destructive: replacesData,
      glyph: ArchiveRestore,
    };

    let unsaved = losses.length > 0;
    const askToRestore = () =>
      ask({ ...question, alternativeLabel: unsaved ? 'Back up this device first' : undefined });
    let answer = await askToRestore();
    while (answer === 'alternative') {
      // A name of its own, so that it cannot be saved over the file that is being restored.
      const suffix = `-before-restore-${dayjs(tracker.clock()).format('HHmmss')}`;
      unsaved = !(await withDestination((destination) => dataFiles.saveBackup(destination, suffix)));
      answer = await askToRestore();
    }
    if (answer !== 'confirm') return;
    await dataFiles.restore(backup);
    showToast(`Restored ${contents}.`);
    reminders
      .confirmPermission()
      .then(
        (allowed) =>
          allowed ||
          showToast(
            `Restored ${contents}. Reminders are off, since notifications are not allowed.`,
            'failure',
          ),
        failureOf('Asking to send reminders', `Restored ${contents}, but reminders could not be set up.`),
      );
  }

  const restore = () =>
    run(chooseAndRestore, failureOf('Restoring', 'Restore failed. Nothing was changed, so try again.'));
  return { restore, busy };
}
