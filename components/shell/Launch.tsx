import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { useQuery } from '@/hooks/useQuery';
import { ServicesContext } from '@/hooks/useTracker';
import { launchServices } from '@/lib/tracker/launch';

SplashScreen.preventAutoHideAsync();

// Without its fonts the app is still readable in the system's.
const fontsLoaded = loadAsync({
  Inter_800ExtraBold,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
}).catch(() => {});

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
