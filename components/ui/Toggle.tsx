import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/constants/layout';
import { feelTap } from '@/lib/device/haptics';
import { SwitchFace } from './SwitchFace';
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
      <SwitchFace on={on} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
