import { useState } from 'react';
import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { PickerButton } from '@/components/ui/Field';
import { useFormat } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useTracker';
import { missionDates } from '@/lib/domain/missions/mission';
import { isCurrent, type Mission } from '@/lib/domain/records/records';
import { isolated } from '@/lib/domain/text/text';

interface MissionChoiceProps {
  mission: Mission;
  candidates: Mission[];
  onChoose: (missionId: string) => void;
}

/** Names the mission that an entry counts toward, and offers the others in its currency. */
export function MissionChoice({ mission, candidates, onChoose }: MissionChoiceProps) {
  const format = useFormat();
  const now = useNow();
  const [choosing, setChoosing] = useState(false);

  return (
    <>
      <PickerButton
        testID="entry-mission"
        label="Mission"
        value={`Counts toward ${isolated(mission.name)}, ${missionDates(mission, format, now)}`}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <ChoiceSheet
          title="Counts toward"
          choices={candidates.map((candidate) => ({
            value: candidate.id,
            label: isolated(candidate.name),
            hint: `${missionDates(candidate, format, now)}${isCurrent(candidate) ? ' · Current' : ''}`,
          }))}
          chosen={mission.id}
          onChoose={onChoose}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
