import { LeaveScreen } from '@/components/ui/LeaveScreen';
import { useTrackerState } from '@/hooks/useTracker';
import { currentMission } from '@/lib/domain/missions/books';

export default function NotFound() {
  return <LeaveScreen to={useTrackerState(currentMission) ? '/' : '/onboarding'} />;
}
