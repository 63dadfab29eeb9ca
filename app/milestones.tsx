import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { MilestoneRow } from '@/components/milestones/MilestoneRow';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { Page, PageTitle } from '@/components/ui/Page';
import { useMoney } from '@/hooks/useLocale';
import { useProgress, useTrackerState } from '@/hooks/useTracker';

export default function MilestonesScreen() {
  const milestones = useTrackerState((state) => state.milestones);
  const { mission, pace } = useProgress();
  const money = useMoney();

  return (
    <Page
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
      <Section title={mission.name} aside={`${money(pace.earnedMinor)} earned`}>
        <Card style={{ gap: 0 }}>
          {milestones.map((milestone) => (
            <MilestoneRow
              key={milestone.id}
              milestone={milestone}
              earnedMinor={pace.earnedMinor}
              last={milestone === milestones.at(-1)}
            />
          ))}
        </Card>
      </Section>
    </Page>
  );
}
