import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { EndedActions } from '@/components/home/EndedActions';
import { MissionHeader } from '@/components/home/MissionHeader';
import { Outlook } from '@/components/home/Outlook';
import { ProgressCard } from '@/components/home/ProgressCard';
import { RequiredDaily } from '@/components/home/RequiredDaily';
import { Button } from '@/components/ui/Button';
import { TabPage } from '@/components/ui/Page';

export default function CommandCenter() {
  return (
    <TabPage
      footer={
        <Button
          large
          testID="log-income"
          label="Log income"
          glyph={Plus}
          onPress={() => router.navigate('/log')}
        />
      }
    >
      <MissionHeader />
      <RequiredDaily />
      <EndedActions />
      <ProgressCard />
      <Outlook />
    </TabPage>
  );
}
