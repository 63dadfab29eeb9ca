import Share from 'lucide-react-native/icons/share';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { failureOf, useAction } from '@/hooks/useAction';
import { useLocale } from '@/hooks/useLocale';
import { useQuery } from '@/hooks/useQuery';
import { shareFile } from '@/lib/device/files';
import { recentErrors } from '@/lib/tracker/errorLog';

export function ErrorLog() {
  const { answer: errors } = useQuery('Reading the error log', '', recentErrors);
  const { format } = useLocale();
  const run = useAction();
  if (!errors) return null;
  if (errors.length === 0) return <Text color="muted">Nothing has gone wrong.</Text>;

  const lines = errors.map(
    ({ at, activity, message }) => `${format.date(at)}, ${format.time(at)} · ${activity}\n${message}`,
  );
  const share = () => shareFile('income-errors.txt', 'text/plain', lines.join('\n\n'));

  return (
    <>
      <Button
        testID="share-errors"
        look="secondary"
        label="Share this list"
        glyph={Share}
        onPress={() => run(share, failureOf('Sharing the error log', 'The list could not be shared.'))}
      />
      {lines.map((line) => (
        <Text key={line} selectable testID="logged-error" variant="meta">
          {line}
        </Text>
      ))}
    </>
  );
}
