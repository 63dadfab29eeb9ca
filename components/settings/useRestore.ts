import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useState } from 'react';
import { ask } from '@/components/ui/Dialog';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useLocale';
import { useServices } from '@/hooks/useTracker';
import { counted, countedEntries } from '@/lib/domain/text';
import { explainFailure } from '@/lib/tracker/failures';

export function useRestore() {
  const { tracker, dataFiles } = useServices();
  const format = useFormat();
  const { busy, run } = useAction();
  const [problem, setProblem] = useState<string>();

  async function chooseAndRestore() {
    setProblem(undefined);
    const backup = await dataFiles.chooseBackup();
    if (!backup) return;

    const replacesData = tracker.store.getState().missions.length > 0;
    const missing = await tracker.countEntriesMissingFrom(backup);
    const contents = `${counted(backup.missions.length, 'mission')} and ${countedEntries(backup.entries.length)}`;
    const sentences = [
      `It was saved on ${format.date(backup.exportedAt)} and holds ${contents}.`,
      replacesData && 'It replaces everything on this device.',
      missing > 0 &&
        `${countedEntries(missing)} here ${missing === 1 ? 'is' : 'are'} not in it and would be lost.`,
    ];
    const question = {
      title: 'Restore this backup?',
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: replacesData ? 'Replace and restore' : 'Restore',
      destructive: replacesData,
      glyph: ArchiveRestore,
    };

    let answer = await ask({
      ...question,
      alternativeLabel: missing > 0 ? 'Back up this device first' : undefined,
    });
    if (answer === 'alternative') {
      await dataFiles.saveBackup();
      answer = await ask(question);
    }
    if (answer !== 'confirm') return;
    await dataFiles.restore(backup);
    showToast(`Restored ${contents}.`);
  }

  const restore = () =>
    run(chooseAndRestore, (error) =>
      setProblem(explainFailure(error, 'Restore failed. Nothing was changed, so try again.')),
    );
  return { restore, busy, problem };
}
