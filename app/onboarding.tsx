import { View } from 'react-native';
import { MissionForm } from '@/components/mission/MissionForm';
import { RestoreRow } from '@/components/settings/RestoreRow';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';

export default function Onboarding() {
  const heading = (
    <View style={{ gap: space.sm, paddingTop: space.sm }}>
      <Text role="heading" variant="headline" maxFontSizeMultiplier={1.4}>
        {'Set a target.\n'}
        <Text variant="headline" color="green">
          Know your pace.
        </Text>
      </Text>
      <Text variant="caption" color="muted">
        No account, no cloud. Your data lives only on this phone.
      </Text>
    </View>
  );

  return (
    <MissionForm glow heading={heading}>
      <Card flush>
        <RestoreRow hint="Bring your records from another phone" />
      </Card>
    </MissionForm>
  );
}
