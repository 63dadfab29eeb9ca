import { router } from 'expo-router';
import Repeat from 'lucide-react-native/icons/repeat';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/layout';
import { useMission } from '@/hooks/useTracker';

export function EndedActions() {
  const { status } = useMission();
  if (status === 'active') return null;
  return (
    <View style={styles.actions}>
      <Button
        testID="repeat-mission"
        look="secondary"
        label="Repeat"
        glyph={Repeat}
        style={styles.action}
        onPress={() => router.navigate('/mission/new?repeat=1')}
      />
      {status === 'missed' && (
        <Button
          look="secondary"
          label="Extend deadline"
          style={styles.action}
          onPress={() => router.navigate('/mission/edit?extend=1')}
        />
      )}
      <Button
        look="secondary"
        label="Start new mission"
        style={styles.action}
        onPress={() => router.navigate('/mission/new')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});
