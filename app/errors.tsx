import { ErrorLog } from '@/components/shell/ErrorLog';
import { Page, PageTitle } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';

export default function ErrorsScreen() {
  return (
    <Page>
      <PageTitle back>Recent errors</PageTitle>
      <Text variant="caption" color="muted">
        This list holds no notes or amounts, and leaves the phone only if you share it.
      </Text>
      <ErrorLog />
    </Page>
  );
}
