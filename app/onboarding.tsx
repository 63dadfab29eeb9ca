import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { View } from 'react-native';
import { MissionForm } from '@/components/mission/MissionForm';
import { useRestore } from '@/components/settings/useRestore';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useTracker } from '@/hooks/useTracker';

export default function Onboarding() {
  const tracker = useTracker();
  const { restore, busy } = useRestore();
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
    <MissionForm glow heading={heading} command={tracker.startMission}>
      <Button
        testID="restore-backup"
        look="quiet"
        label="Restore a backup"
        glyph={ArchiveRestore}
        busy={busy}
        onPress={restore}
      />
    </MissionForm>
  );
}
