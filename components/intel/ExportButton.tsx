import Share from 'lucide-react-native/icons/share';
import { Button } from '@/components/ui/Button';
import { showToast } from '@/components/ui/Toast';
import { useSlowAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useTracker';
import { noteError } from '@/lib/tracker/errorLog';

export function ExportButton() {
  const { dataFiles } = useServices();
  const { busy, run } = useSlowAction();
  const exportCsv = () =>
    run(dataFiles.exportCsv, (error) => {
      noteError('Exporting', error);
      showToast('Export failed, try again', 'failure');
    });

  return (
    <Button
      large
      testID="export-csv"
      look="secondary"
      label="Export CSV"
      glyph={Share}
      busy={busy}
      onPress={exportCsv}
    />
  );
}
