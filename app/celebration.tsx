import { useState } from 'react';
import { Celebration } from '@/components/milestones/Celebration';
import { LeaveScreen } from '@/components/ui/LeaveScreen';
import { useTracker } from '@/hooks/useTracker';
import { awaitsCelebration } from '@/lib/domain/missions/milestones';

export default function CelebrationScreen() {
  const { store } = useTracker();
  // Read once: showing it marks it celebrated.
  const [milestone] = useState(() => store.getState().milestones.find(awaitsCelebration));

  return milestone ? <Celebration milestone={milestone} /> : <LeaveScreen />;
}
