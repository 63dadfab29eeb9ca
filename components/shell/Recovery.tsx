import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { backupFailure, withDestination } from '@/components/settings/useBackup';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Dialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { failureOf, useSlowAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { contentsText } from '@/lib/domain/files/restoreLosses';
import { counted } from '@/lib/domain/text/text';
import { writeBackupFile } from '@/lib/tracker/dataFiles';
import { readDamagedDatabase, startOver } from '@/lib/tracker/recovery';

function readableText({ records, standIns }: Awaited<ReturnType<typeof readDamagedDatabase>>): string {
  if (records.missions.length === 0) return 'No records can be read from it.';
  const [standIn] = standIns;
  const lost = standIn
    ? ` The details of ${counted(standIns.length, 'mission')} are lost: look for “${standIn.name}”, taken to be in ${standIn.currency}.`
    : '';
  return `${contentsText(records)} can still be read.${lost}`;
}

export function Recovery({ recordsLost, relaunch }: { recordsLost: boolean; relaunch: () => void }) {
  const { answer: readable, error } = useQuery('Reading a damaged database', '', readDamagedDatabase);
  const { busy, run } = useSlowAction();
  const finding = readable
    ? readableText(readable)
    : error
      ? 'It could not be searched for records.'
      : 'Looking for records in it…';

  async function askToStartOver() {
    const sure = await confirm({
      title: 'Set this file aside?',
      message:
        'The app will open with no records, ready to restore a backup or start a mission. The file stays on this device until you delete all data, but the app will not read it again.',
      confirmLabel: 'Set aside',
      destructive: true,
    });
    if (!sure) return;
    await startOver();
    relaunch();
  }

  return (
    <>
      <View role="alert">
        <EmptyState
          glyph={CircleAlert}
          title={recordsLost ? 'Your records are missing' : 'The data file is damaged'}
          hint={
            recordsLost
              ? 'This device had records, but its data file is now empty or gone.'
              : `It has been left as it is. ${finding}`
          }
        />
      </View>
      {readable && readable.records.missions.length > 0 && (
        <Button
          testID="save-readable"
          label="Save a backup of what is readable"
          busy={busy}
          onPress={() =>
            run(
              () => withDestination((to) => writeBackupFile(readable.records, Date.now(), to, '-recovered')),
              backupFailure,
            )
          }
        />
      )}
      <Button
        testID="start-over"
        look="secondary"
        label="Restore a backup or start over"
        onPress={() =>
          run(askToStartOver, failureOf('Setting the database aside', 'The file could not be set aside.'))
        }
      />
    </>
  );
}
