import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Trash from 'lucide-react-native/icons/trash';
import { Card, Section } from '@/components/ui/Card';
import { ActionRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useLocale';
import { useNow, useServices, useTrackerState } from '@/hooks/useTracker';
import { explainFailure } from '@/lib/tracker/failures';
import { RestoreRow } from './RestoreRow';

export function DataSettings() {
  const { dataFiles } = useServices();
  const lastBackupAt = useTrackerState((state) => state.settings.lastBackupAt);
  const format = useFormat();
  const now = useNow();
  const { busy, run } = useAction();

  return (
    <Section title="Your data">
      <Card flush>
        <ActionRow
          testID="save-backup"
          glyph={Download}
          label="Save a backup"
          hint={
            lastBackupAt === null ? 'No backup made yet' : `Last backup: ${format.moment(lastBackupAt, now)}`
          }
          busy={busy}
          onPress={() =>
            run(dataFiles.saveBackup, (error) =>
              showToast(explainFailure(error, 'Backup failed, try again'), 'failure'),
            )
          }
        />
        <RestoreRow hint="Replaces everything on this device" />
        <ActionRow
          destructive
          testID="delete-all"
          glyph={Trash}
          label="Delete all data"
          onPress={() => router.navigate('/delete-all')}
        />
      </Card>
      <Text variant="small" color="muted">
        Your data lives only on this phone, outside its cloud backups too. A backup file is the way to a new
        one.
      </Text>
    </Section>
  );
}
