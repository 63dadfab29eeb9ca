import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { Page, PageTitle } from '@/components/ui/Page';

/** Where Command Center's offer leads, so that the switches need no looking for. */
export default function RemindersScreen() {
  return (
    <Page>
      <PageTitle back>Reminders</PageTitle>
      <ReminderSettings />
    </Page>
  );
}
