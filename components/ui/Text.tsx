import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorName, colors } from '@/constants/colors';
import { typeScale } from '@/constants/type';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  centered?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, style, ...props }: TextProps) {
  return (
    <NativeText {...props} style={[variants[variant], tones[color], centered && styles.centered, style]} />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
const variants = StyleSheet.create(typeScale);
// Shrinking lets a long word or figure wrap inside a row instead of leaving it. The app's sentences are
// English, so they run left to right even when they begin with an amount in another script.
const tones = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [
      name,
      { color, flexShrink: 1, minWidth: 0, maxWidth: '100%', writingDirection: 'ltr' } as const,
    ]),
  ),
);
