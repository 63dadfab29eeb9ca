import { AppState } from 'react-native';
import { MINUTE } from '@/lib/domain/time/calendar';

export function onAppState(wanted: 'active' | 'background', listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

/** Each wait is measured afresh, so ticks stay on the minute after a pause or a clock change. */
export function onEachMinute(listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function wait() {
    timer = setTimeout(
      () => {
        wait();
        listener();
      },
      MINUTE - (Date.now() % MINUTE),
    );
  }
  wait();
  return () => clearTimeout(timer);
}
