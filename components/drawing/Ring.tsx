import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { Drawing } from './Drawing';
import { arc, type Shape, spoke } from './shapes';

interface RingProps extends Pick<Shape, 'animated'> {
  size: number;
  percent: number;
  /** The percents at which milestones lie. */
  ticks?: number[];
  /** The percent that an even pace would have reached. */
  evenPace?: number;
  children: ReactNode;
}

/** How far the pace mark stands out on each side of the ring. */
const OVERHANG = 3;

export function Ring({ size, percent, ticks = [], evenPace, animated, children }: RingProps) {
  const [center, strokeWidth] = [size / 2, size / 12];
  const radius = center - strokeWidth / 2 - OVERHANG;
  const across = (at: number, reach: number) => spoke(center, radius - reach, radius + reach, at / 100);

  const shapes: Shape[] = [{ path: arc(center, radius, 1), color: colors.ringTrack, strokeWidth }];
  if (percent > 0) {
    const path = arc(center, radius, Math.min(1, percent / 100));
    shapes.push({ path, color: colors.green, shadesTo: colors.deepGreen, strokeWidth, animated });
  }
  if (ticks.length > 0) {
    shapes.push({
      path: ticks.map((at) => across(at, strokeWidth / 2)).join(' '),
      color: colors.card,
      strokeWidth: 2,
    });
  }
  if (evenPace !== undefined) {
    shapes.push({
      path: across(evenPace, (strokeWidth + OVERHANG) / 2),
      color: colors.text,
      strokeWidth: OVERHANG,
    });
  }

  return (
    <View testID="ring" style={{ width: size, height: size }}>
      <Drawing width={size} height={size} shapes={shapes} />
      <View style={[StyleSheet.absoluteFill, styles.center, { padding: strokeWidth * 2 }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ center: { alignItems: 'center', justifyContent: 'center' } });
