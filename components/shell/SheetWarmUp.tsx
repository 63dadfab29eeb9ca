import { useEffect, useState } from 'react';
import { Glide } from '@/components/ui/motion';
import { preload } from '@/lib/device/preload';

/** Starts the gesture and animation libraries once the figures are up, so that the first sheet does not have to. */
export function SheetWarmUp() {
  const [loaded, setLoaded] = useState(false);
  useEffect(() => {
    const timer = preload(() => import('@/components/ui/DragZone').then(() => setLoaded(true)));
    return () => clearTimeout(timer);
  }, []);

  return loaded && <Glide to={0} />;
}
