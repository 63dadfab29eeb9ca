import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Bug from 'lucide-react-native/icons/bug';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Trash from 'lucide-react-native/icons/trash';
import { useCsvChoice } from '@/components/import/useCsvChoice';
import { Card, Section } from '@/components/ui/Card';
import { ActionRow } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useLocale';
import { useNow, useTrackerState } from '@/hooks/useTracker';
import { useBackup } from './useBackup';
import { useRestore } from './useRestore';

export function DataSettings() {
  const lastBackupAt = useTrackerState((state) => state.settings.lastBackupAt);
  const format = useFormat();
  const now = useNow();
  const [backup, restoring, importing] = [useBackup(), useRestore(), useCsvChoice()];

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
          busy={backup.busy}
          onPress={backup.saveBackup}
        />
        <ActionRow
          testID="restore-backup"
          glyph={ArchiveRestore}
          label="Restore a backup"
          hint="Replaces everything on this device"
          busy={restoring.busy}
          onPress={restoring.restore}
        />
        <ActionRow
          testID="import-csv"
          glyph={FileSpreadsheet}
          label="Import CSV"
          hint="Adds income from a spreadsheet"
          busy={importing.busy}
          onPress={importing.choose}
        />
        <ActionRow
          testID="error-log"
          glyph={Bug}
          label="Recent errors"
          onPress={() => router.navigate('/errors')}
        />
        <ActionRow
          destructive
          testID="delete-all"
          glyph={Trash}
          label="Delete all data"
          onPress={() => router.navigate('/delete-all')}
        />
      </Card>
      <Text variant="small" color="muted">
        Your data lives only on this phone, outside its cloud backups too. If the phone is lost, only a backup
        file brings it back.
      </Text>
    </Section>
  );
}
