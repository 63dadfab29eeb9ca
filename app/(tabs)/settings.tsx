import { DataSettings } from '@/components/settings/DataSettings';
import { MissionSettings } from '@/components/settings/MissionSettings';
import { ReminderSettings } from '@/components/settings/ReminderSettings';
import { PageTitle, TabPage } from '@/components/ui/Page';

export default function SettingsScreen() {
  return (
    <TabPage>
      <PageTitle>Settings</PageTitle>
      <MissionSettings />
      <ReminderSettings />
      <DataSettings />
    </TabPage>
  );
}
