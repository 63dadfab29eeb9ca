import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressedLook } from '@/constants/motion';
import { pressOnce } from './doubleTap';

export interface TouchableProps extends PressableProps {
  onPress: () => void;
  /** A press changes nothing under the finger, so a quick second press counts too. */
  steady?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** In a browser Pressable answers Space only for buttons, and switches, radios and tabs need it too. */
const pressedBySpace = (onPress: () => void) => ({
  onKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});

export function Touchable({ role = 'button', steady, onPress, style, ...props }: TouchableProps) {
  const keys = Platform.OS === 'web' && role !== 'button' && pressedBySpace(onPress);
  return (
    <Pressable
      {...props}
      {...keys}
      role={role}
      onPress={(event) => pressOnce(event, onPress, steady)}
      style={({ pressed }) => [style, pressed && pressedLook, props.disabled && { opacity: 0.4 }]}
    />
  );
}
