import { PastMissionRow } from '@/components/mission/PastMissionRow';
import { ListPage, PageTitle } from '@/components/ui/Page';
import { useTrackerState } from '@/hooks/useTracker';
import { isCurrent } from '@/lib/domain/records/records';

export default function PastMissionsScreen() {
  const missions = useTrackerState((state) => state.missions);
  return (
    <ListPage
      items={missions.filter((mission) => !isCurrent(mission)).reverse()}
      renderItem={(mission) => <PastMissionRow mission={mission} />}
    >
      <PageTitle back>Past missions</PageTitle>
    </ListPage>
  );
}
