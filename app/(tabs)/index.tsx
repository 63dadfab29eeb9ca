import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { EndedActions } from '@/components/home/EndedActions';
import { Headline } from '@/components/home/Headline';
import { MissionHeader } from '@/components/home/MissionHeader';
import { Offer } from '@/components/home/Offer';
import { ProgressCard } from '@/components/home/ProgressCard';
import { TodayCard } from '@/components/home/TodayCard';
import { Button } from '@/components/ui/Button';
import { TabPage } from '@/components/ui/Page';
import { useProgress } from '@/hooks/useTracker';

export default function CommandCenter() {
  const { today } = useProgress();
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
      <Headline />
      {today && <TodayCard today={today} />}
      <EndedActions />
      <ProgressCard />
      <Offer />
    </TabPage>
  );
}
