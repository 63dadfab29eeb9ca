import { type ComponentType, useEffect } from 'react';
import { create } from 'zustand';
import { preload } from '@/lib/device/preload';
import type { DrawingProps } from './shapes';

/** Shows the same shapes until Skia's 8 MB have loaded, and for good where it cannot run. */
function SvgDrawing({ width, height, shapes }: DrawingProps) {
  return (
    <svg aria-hidden width={width} height={height}>
      {shapes.map(({ path, color, strokeWidth, dashes }, index) => (
        <path
          key={index}
          d={path}
          fill={strokeWidth ? 'none' : color}
          stroke={color}
          strokeWidth={strokeWidth ?? 0}
          strokeLinecap="round"
          strokeDasharray={dashes?.join(' ')}
        />
      ))}
    </svg>
  );
}

const useRenderer = create<{ Renderer: ComponentType<DrawingProps> }>(() => ({ Renderer: SvgDrawing }));

async function switchToSkia(): Promise<void> {
  // Skia throws without WebGL.
  if (!document.createElement('canvas').getContext('webgl2')) return;
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  useRenderer.setState({ Renderer: (await import('./SkiaDrawing')).SkiaDrawing });
}

let loading: ReturnType<typeof preload> | undefined;

function loadSkiaOnce(): void {
  loading ??= preload(switchToSkia);
}

export function Drawing(props: DrawingProps) {
  const { Renderer } = useRenderer();
  useEffect(() => loadSkiaOnce(), []);
  return <Renderer {...props} />;
}
