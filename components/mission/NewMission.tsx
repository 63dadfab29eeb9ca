import { goToTab } from '@/components/ui/navigation';
import { PageTitle } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { useTracker } from '@/hooks/useTracker';
import { MissionForm } from './MissionForm';
import type { MissionFormOptions } from './useMissionForm';

export function NewMission({
  prefilled,
  repeats,
}: Pick<MissionFormOptions, 'prefilled'> & { repeats?: boolean }) {
  const tracker = useTracker();
  const heading = (
    <>
      <PageTitle back>{repeats ? 'Repeat mission' : 'New mission'}</PageTitle>
      <Text variant="caption" color="muted">
        Starting it ends your current mission, whose entries stay in History.
      </Text>
    </>
  );
  return (
    <MissionForm
      heading={heading}
      prefilled={prefilled}
      command={(draft) => tracker.startMission({ ...draft, repeats })}
      onSaved={() => goToTab('/')}
    />
  );
}
