import type { SettingChanges } from '@/lib/tracker/preferenceCommands';
import { reportFailure } from './useAction';
import { useTracker } from './useTracker';

/** For a control that stores a setting as soon as it is touched. */
export function useChangeSettings() {
  const tracker = useTracker();
  return (changes: SettingChanges) => void tracker.changeSettings(changes).catch(reportFailure);
}
