import { DataSettings } from '@/components/settings/DataSettings';
import { MissionSettings } from '@/components/settings/MissionSettings';
import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { RestDays } from '@/components/settings/RestDays';
import { Section } from '@/components/ui/Card';
import { PageTitle, TabPage } from '@/components/ui/Page';

export default function SettingsScreen() {
  return (
    <TabPage>
      <PageTitle>Settings</PageTitle>
      <MissionSettings />
      <RestDays />
      <Section title="Reminders">
        <ReminderSettings />
      </Section>
      <DataSettings />
    </TabPage>
  );
}
