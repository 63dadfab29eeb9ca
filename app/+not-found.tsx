import { Redirect } from 'expo-router';
import { useTrackerState } from '@/hooks/useTracker';
import { currentMission } from '@/lib/domain/books';

export default function NotFound() {
  return <Redirect href={useTrackerState(currentMission) ? '/' : '/onboarding'} />;
}
