import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { MilestoneRow } from '@/components/milestones/MilestoneRow';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { ListPage, PageTitle } from '@/components/ui/Page';
import { useMoney } from '@/hooks/useLocale';
import { useProgress, useTrackerState } from '@/hooks/useTracker';
import { isolated } from '@/lib/domain/text/text';

export default function MilestonesScreen() {
  const milestones = useTrackerState((state) => state.milestones);
  const { mission, pace } = useProgress();
  const money = useMoney();

  return (
    <ListPage
      items={milestones}
      renderItem={(milestone) => (
        <MilestoneRow milestone={milestone} last={milestone === milestones.at(-1)} />
      )}
      footer={
        <Button
          large
          testID="add-milestone"
          label="Add milestone"
          glyph={Plus}
          onPress={() => router.navigate('/add-milestone')}
        />
      }
    >
      <PageTitle back>Milestones</PageTitle>
      <Section title={isolated(mission.name)} aside={`${money(pace.earnedMinor)} earned`} />
    </ListPage>
  );
}
