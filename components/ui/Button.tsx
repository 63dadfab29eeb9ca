import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { corner, space, TOUCH_TARGET } from '@/constants/layout';
import { type Glyph, Icon, IconWell } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { fill: 'green', ink: 'onGreen' },
  secondary: { fill: 'raised', ink: 'text' },
  destructive: { fill: 'redTint', ink: 'red' },
} as const;

interface ButtonProps extends TouchableProps {
  label: string;
  look?: keyof typeof LOOKS;
  glyph?: Glyph;
  large?: boolean;
  busy?: boolean;
}

export function Button({ label, look = 'primary', glyph, large, busy, style, ...props }: ButtonProps) {
  const { fill, ink } = LOOKS[look];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      style={[
        styles.button,
        large && styles.large,
        { backgroundColor: colors[fill] },
        props.disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-label="Working" color={colors[ink]} />
      ) : (
        glyph && <Icon glyph={glyph} color={ink} bold />
      )}
      <Text variant={large ? 'strong' : 'control'} color={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends TouchableProps {
  label: string;
  glyph: Glyph;
  look?: keyof typeof LOOKS | 'bare';
}

export function IconButton({ label, glyph, look = 'secondary', ...props }: IconButtonProps) {
  return (
    <Touchable {...props} aria-label={label} style={[styles.iconButton, props.disabled && styles.disabled]}>
      {look === 'bare' ? (
        <Icon glyph={glyph} />
      ) : (
        <IconWell glyph={glyph} size={36} fill={LOOKS[look].fill} color={LOOKS[look].ink} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.sheet,
  },
  large: { minHeight: 54 },
  disabled: { opacity: 0.4 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
