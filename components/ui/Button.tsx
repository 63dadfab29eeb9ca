import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { corner, LARGE_BUTTON_HEIGHT, space, TOUCH_TARGET } from '@/constants/layout';
import { Figure } from './Figure';
import { type Glyph, Icon, IconWell } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { fill: 'green', ink: 'onGreen' },
  secondary: { fill: 'raised', ink: 'text' },
  quiet: { fill: 'clear', ink: 'muted' },
  destructive: { fill: 'redTint', ink: 'red' },
} as const;

export interface ButtonProps extends TouchableProps {
  label: string;
  look?: keyof typeof LOOKS;
  glyph?: Glyph;
  large?: boolean;
  /** The label as lines that shrink instead of wrapping. A large button has one, since it may hold an amount. */
  lines?: string[];
  busy?: boolean;
}

export function Button({
  label,
  look = 'primary',
  glyph,
  large,
  lines = large ? [label] : undefined,
  busy,
  style,
  ...props
}: ButtonProps) {
  const { fill, ink } = LOOKS[look];
  return (
    <Touchable
      {...props}
      aria-busy={busy}
      style={[styles.button, large && styles.large, { backgroundColor: colors[fill] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-label="Working" color={colors[ink]} />
      ) : (
        glyph && <Icon glyph={glyph} color={ink} bold />
      )}
      {lines ? (
        <View style={styles.lines}>
          {lines.map((line) => (
            <Figure key={line} variant={large ? 'strong' : 'control'} color={ink} centered>
              {line}
            </Figure>
          ))}
        </View>
      ) : (
        <Text variant="control" color={ink} centered>
          {label}
        </Text>
      )}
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
    <Touchable {...props} aria-label={label} style={styles.iconButton}>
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
  lines: { flexShrink: 1 },
  large: { minHeight: LARGE_BUTTON_HEIGHT },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
  },
});
