import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { pressedLook } from '@/constants/motion';

export interface TouchableProps extends PressableProps {
  onPress: () => void;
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

export function Touchable({ role = 'button', style, ...props }: TouchableProps) {
  const keys = Platform.OS === 'web' && role !== 'button' && pressedBySpace(props.onPress);
  return (
    <Pressable {...props} {...keys} role={role} style={({ pressed }) => [style, pressed && pressedLook]} />
  );
}
