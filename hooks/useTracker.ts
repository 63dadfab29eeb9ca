import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Services } from '@/lib/tracker/services';
import { progressOf, requireMission, type TrackerState } from '@/lib/tracker/state';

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
