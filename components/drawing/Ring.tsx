import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { Drawing } from './Drawing';
import { arc, type Shape } from './shapes';

interface RingProps extends Pick<Shape, 'drawn'> {
  size: number;
  percent: number;
  children: ReactNode;
}

export function Ring({ size, percent, drawn, children }: RingProps) {
  const strokeWidth = size / 11;
  const around = (fraction: number) => arc(size / 2, (size - strokeWidth) / 2, fraction);
  const track = { path: around(1), color: colors.raised, strokeWidth };
  const progress = { path: around(Math.min(1, percent / 100)), color: colors.green, strokeWidth, drawn };

  return (
    <View testID="ring" style={{ width: size, height: size }}>
      <Drawing width={size} height={size} shapes={percent > 0 ? [track, progress] : [track]} />
      <View style={[StyleSheet.absoluteFill, styles.center, { padding: strokeWidth * 1.4 }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
