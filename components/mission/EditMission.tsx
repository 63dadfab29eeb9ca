import { useState } from 'react';
import { ask, confirm } from '@/components/ui/Dialog';
import { goBack } from '@/components/ui/navigation';
import { PageTitle } from '@/components/ui/Page';
import { useTypingFormat } from '@/hooks/useLocale';
import { useProgress, useTracker } from '@/hooks/useTracker';
import { deadlineInDays, type MissionDraft, missionProblems } from '@/lib/domain/missions/mission';
import { atFaceValue } from '@/lib/domain/money/currencies';
import { firstProblem, Refusal } from '@/lib/domain/records/refusal';
import { MissionForm } from './MissionForm';
import { NewMission } from './NewMission';
import type { MissionValues } from './useMissionForm';

const EXTENSION_DAYS = 7;
const START_AFRESH = 'Start new mission';

/** `extending` starts with a deadline a week away, in place of the one that has passed. */
export function EditMission({ extending }: { extending: boolean }) {
  const tracker = useTracker();
  const { mission, pace, now } = useProgress();
  const format = useTypingFormat();
  const [handedOver, handOver] = useState<MissionValues>();

  async function changeCurrency(draft: MissionDraft, values: MissionValues) {
    const { currency, targetMinor } = draft;
    const earned = format.money(atFaceValue(pace.earnedMinor, mission.currency, currency), currency);
    const answer = await ask({
      title: `Change currency to ${currency}?`,
      message: `No exchange rate is applied: entries keep their face value. The target will be ${format.money(targetMinor, currency)}, with ${earned} earned. A new mission leaves them in ${mission.currency} instead.`,
      confirmLabel: 'Change currency',
      alternativeLabel: START_AFRESH,
      destructive: true,
    });
    if (answer === 'alternative') handOver(values);
    if (answer !== 'confirm') return;

    return tracker.editMission(draft).catch(async (error): Promise<undefined> => {
      if (!(error instanceof Refusal && error.problems.currency)) throw error;
      const message = `${error.message} You can start a new mission in ${currency} instead, and keep these entries in History.`;
      if (await confirm({ title: 'Nothing was changed', message, confirmLabel: START_AFRESH }))
        handOver(values);
    });
  }

  function save(draft: MissionDraft, values: MissionValues) {
    const asksFirst =
      draft.currency !== mission.currency && !firstProblem(missionProblems(draft, now, mission));
    return asksFirst ? changeCurrency(draft, values) : tracker.editMission(draft);
  }

  if (handedOver) return <NewMission prefilled={handedOver} />;
  return (
    <MissionForm
      heading={<PageTitle back>{extending ? 'Extend deadline' : 'Edit mission'}</PageTitle>}
      edited={mission}
      prefilled={extending ? { deadline: deadlineInDays(EXTENSION_DAYS, now) } : undefined}
      command={save}
      onSaved={goBack}
    />
  );
}
