import { Switch, View } from 'react-native';
import { colors } from '@/constants/colors';

/** The platform's own switch. Presses go to the Toggle around it, which guards against a double tap. */
export const SwitchFace = ({ on }: { on: boolean }) => (
  <View aria-hidden style={{ pointerEvents: 'none' }}>
    <Switch value={on} thumbColor={colors.text} trackColor={{ false: colors.track, true: colors.green }} />
  </View>
);
