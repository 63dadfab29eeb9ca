import { useLocalSearchParams } from 'expo-router';
import { MissionForm } from '@/components/mission/MissionForm';
import { goBack } from '@/components/ui/navigation';
import { PageTitle } from '@/components/ui/Page';
import { useMission } from '@/hooks/useTracker';

export default function EditMission() {
  const extending = useLocalSearchParams<{ extend?: string }>().extend !== undefined;
  const heading = <PageTitle back>{extending ? 'Extend deadline' : 'Edit mission'}</PageTitle>;
  return <MissionForm heading={heading} edited={useMission()} extending={extending} onSaved={goBack} />;
}
