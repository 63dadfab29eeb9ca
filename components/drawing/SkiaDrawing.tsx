import { Canvas, DashPathEffect, Path } from '@shopify/react-native-skia';
import type { DrawingProps } from './shapes';

export function SkiaDrawing({ width, height, shapes }: DrawingProps) {
  return (
    <Canvas style={{ width, height }}>
      {shapes.map(({ path, color, strokeWidth, dashes, drawn }, index) => (
        <Path
          key={index}
          path={path}
          color={color}
          style={strokeWidth ? 'stroke' : 'fill'}
          strokeWidth={strokeWidth}
          strokeCap="round"
          end={drawn ?? 1}
        >
          {dashes && <DashPathEffect intervals={dashes} />}
        </Path>
      ))}
    </Canvas>
  );
}
