import { Canvas, DashPathEffect, LinearGradient, Path } from '@shopify/react-native-skia';
import type { SharedValue } from 'react-native-reanimated';
import { useEased } from '@/components/ui/easing';
import { durations } from '@/constants/motion';
import type { DrawingProps, Shape } from './shapes';

interface ShapeProps extends Shape {
  height: number;
  end?: SharedValue<number>;
}

function StillShape({ path, color, shadesTo, strokeWidth, dashes, height, end }: ShapeProps) {
  return (
    <Path
      path={path}
      color={color}
      style={strokeWidth ? 'stroke' : 'fill'}
      strokeWidth={strokeWidth}
      strokeCap="round"
      end={end ?? 1}
    >
      {dashes && <DashPathEffect intervals={dashes} />}
      {shadesTo !== undefined && (
        <LinearGradient start={{ x: 0, y: 0 }} end={{ x: 0, y: height }} colors={[color, shadesTo]} />
      )}
    </Path>
  );
}

const AnimatedShape = (shape: ShapeProps) => (
  <StillShape {...shape} end={useEased(1, durations.celebration, 0)} />
);

export function SkiaDrawing({ width, height, shapes }: DrawingProps) {
  return (
    <Canvas style={{ width, height }}>
      {shapes.map((shape, index) => {
        const Drawn = shape.animated ? AnimatedShape : StillShape;
        return <Drawn key={index} {...shape} height={height} />;
      })}
    </Canvas>
  );
}
