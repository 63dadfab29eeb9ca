import { useLocalSearchParams } from 'expo-router';
import { MissionForm } from '@/components/mission/MissionForm';
import { goToTab } from '@/components/ui/navigation';
import { PageTitle } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { CURRENCY_CODES } from '@/lib/domain/currencies';

export default function NewMission() {
  const { currency } = useLocalSearchParams<{ currency?: string }>();
  const heading = (
    <>
      <PageTitle back>New mission</PageTitle>
      <Text variant="caption" color="muted">
        Starting it ends your current mission, whose entries stay in History.
      </Text>
    </>
  );
  return (
    <MissionForm
      heading={heading}
      currency={CURRENCY_CODES.find((code) => code === currency)}
      onSaved={() => goToTab('/')}
    />
  );
}
