import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { NewMission } from '@/components/mission/NewMission';
import { useLocale } from '@/hooks/useLocale';
import { useMission, useNow } from '@/hooks/useTracker';
import { repeatDates } from '@/lib/domain/missions/repeat';
import { amountEditor } from '@/lib/domain/money/amountEditing';

export default function NewMissionScreen() {
  const repeats = useLocalSearchParams<{ repeat?: string }>().repeat !== undefined;
  const { format, firstWeekday } = useLocale();
  const now = useNow();
  // Read once: saving makes another mission the current one.
  const [old] = useState(useMission());
  if (!repeats) return <NewMission />;

  const { startOn, deadlineAt } = repeatDates(old, now, firstWeekday);
  const target = amountEditor(old.currency, format).of(old.targetMinor);
  return <NewMission repeats prefilled={{ name: old.name, target, start: startOn, deadline: deadlineAt }} />;
}
