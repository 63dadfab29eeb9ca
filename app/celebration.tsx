import { useEffect, useState } from 'react';
import { Celebration } from '@/components/milestones/Celebration';
import { goBack } from '@/components/ui/navigation';
import { useTracker } from '@/hooks/useTracker';
import { awaitsCelebration } from '@/lib/domain/milestones';

export default function CelebrationScreen() {
  const { store } = useTracker();
  // Read once: showing it marks it celebrated.
  const [milestone] = useState(() => store.getState().milestones.find(awaitsCelebration));

  useEffect(() => {
    if (!milestone) goBack();
  }, [milestone]);

  return milestone && <Celebration milestone={milestone} />;
}
