import { router, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { goToTab } from '@/components/ui/navigation';
import { useTracker, useTrackerState } from '@/hooks/useTracker';
import { notifications } from '@/lib/device/notifications';
import type { TapDestination } from '@/lib/device/notifier';
import { awaitsCelebration } from '@/lib/domain/missions/milestones';
import type { Milestone } from '@/lib/domain/records/records';
import { middleOfSummary } from '@/lib/domain/reminders/reminderPlan';

/** Opens the screens that no button leads to: a celebration, and wherever a tapped reminder points. */
export function AutomaticNavigation() {
  const [section] = useSegments();
  const { store } = useTracker();

  const open = useEffectEvent((destination: TapDestination) => {
    if (destination === 'home') goToTab('/');
    else if (destination !== 'log')
      goToTab(`/intel?day=${middleOfSummary(destination.summaryDay, store.getState().settings)}`);
    else if (section !== 'log') router.navigate('/log');
  });
  useEffect(() => notifications.onTap((destination) => open(destination)), []);

  const waiting = useTrackerState((state) => state.milestones.find(awaitsCelebration));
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
