import { StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { corner, space, TOUCH_TARGET } from '@/constants/layout';
import { feelTap } from '@/lib/device/haptics';
import { Text, type TextProps } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps, Pick<TextProps, 'variant' | 'numberOfLines'> {
  label: string;
  selected?: boolean;
}

export function Chip({
  label,
  selected,
  variant = 'meta',
  numberOfLines,
  onPress,
  style,
  ...props
}: ChipProps) {
  function press() {
    feelTap();
    onPress();
  }
  return (
    <Touchable
      {...props}
      onPress={press}
      accessibilityState={{ selected }}
      style={[styles.chip, selected && styles.selected, style]}
    >
      <Text variant={variant} color={selected ? 'green' : 'text'} numberOfLines={numberOfLines}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  selected: { borderColor: colors.green, backgroundColor: colors.greenTint },
});
