import { router, useSegments } from 'expo-router';
import { useEffect, useRef } from 'react';
import { goToTab } from '@/components/ui/navigation';
import { useTrackerState } from '@/hooks/useTracker';
import { notifications } from '@/lib/device/notifications';
import type { TapDestination } from '@/lib/device/notifier';
import { awaitsCelebration } from '@/lib/domain/milestones';
import type { Milestone } from '@/lib/domain/records';

function open(destination: TapDestination): void {
  if (destination === 'log') router.navigate('/log');
  else goToTab(destination === 'intel' ? '/intel' : '/');
}

/** Opens the screens that no button leads to: a celebration, and wherever a tapped reminder points. */
export function AutomaticNavigation() {
  useEffect(() => notifications.onTap(open), []);

  const waiting = useTrackerState((state) => state.milestones.find(awaitsCelebration));
  const [section] = useSegments();
  // A celebration waits for an open form to close.
  const free = section === '(tabs)' || section === 'milestones';
  const shown = useRef<Milestone>(undefined);

  useEffect(() => {
    if (!waiting || !free || shown.current === waiting) return;
    shown.current = waiting;
    router.push('/celebration');
  }, [waiting, free]);

  return null;
}
