import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { corner, TOUCH_TARGET } from '@/constants/layout';
import { feelTap } from '@/lib/device/haptics';
import { Glide } from './motion';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  testID: string;
}

export function Toggle({ label, on, onChange, testID }: ToggleProps) {
  function flip() {
    feelTap();
    onChange(!on);
  }

  return (
    <Touchable
      testID={testID}
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={flip}
      style={styles.target}
    >
      <View style={[styles.track, on && styles.trackOn]}>
        <Glide to={on ? 20 : 0} style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  track: { width: 50, padding: 3, borderRadius: corner.pill, backgroundColor: colors.track },
  trackOn: { backgroundColor: colors.greenGlow },
  thumb: { width: 24, height: 24, borderRadius: corner.pill, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.green },
});
