import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useQuery } from '@/hooks/useQuery';
import { ServicesContext } from '@/hooks/useTracker';
import { launchServices } from '@/lib/tracker/launch';
import { fontsLoaded } from './fonts';

SplashScreen.preventAutoHideAsync();

/** Holds the splash screen until the data and fonts are ready. */
export function Launch({ children }: { children: ReactNode }) {
  const { answer: services, error } = useQuery(
    'Starting',
    '',
    async () => (await Promise.all([launchServices(), fontsLoaded]))[0],
  );
  const [damage, setDamage] = useState<unknown>();

  useEffect(() => {
    if (!services) return;
    SplashScreen.hide();
    return services.keepCurrent(setDamage);
  }, [services]);

  if (error ?? damage) throw error ?? damage;
  return services && <ServicesContext value={services}>{children}</ServicesContext>;
}
