import { useLocalSearchParams } from 'expo-router';
import { EditMission } from '@/components/mission/EditMission';

export default function EditMissionScreen() {
  return <EditMission extending={useLocalSearchParams<{ extend?: string }>().extend !== undefined} />;
}
