import { useIsFocused } from 'expo-router';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { entryCount, requireMission } from '@/lib/domain/missions/books';
import type { Services } from '@/lib/tracker/services';
import { progressOf, type TrackerState } from '@/lib/tracker/state';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('Screens must render inside ServicesContext');
  return services;
}

export const useTracker = () => useServices().tracker;

export const useTrackerState = <Part>(select: (state: TrackerState) => Part) =>
  useStore(useTracker().store, select);

/** Moves on the minute, on foreground and with each command. */
export const useNow = () => useTrackerState((state) => state.now);

export const useMission = () => useTrackerState(requireMission);

/** Follows the whole state, since a change of zone moves local days while the data and the clock stand still. */
export const useProgress = () => progressOf(useTrackerState((state) => state));

/**
 * A key for a screen's queries. It changes with the records and as upcoming entries come due,
 * and is null while the screen is out of sight.
 */
export function useRecordsVersion(): string | null {
  const focused = useIsFocused();
  return useTrackerState((state) => (focused ? `${state.revision} ${entryCount(state, state.now)}` : null));
}
