import { type ComponentType, useEffect, useId } from 'react';
import { create } from 'zustand';
import { noteError } from '@/lib/tracker/errorLog';
import type { DrawingProps } from './shapes';

/** Shows the same shapes until Skia's 8 MB have loaded, and for good where it cannot run. */
function SvgDrawing({ width, height, shapes }: DrawingProps) {
  const id = useId();
  return (
    <svg aria-hidden width={width} height={height}>
      {shapes.map(({ path, color, shadesTo, strokeWidth, dashes }, index) => (
        <g key={index}>
          {shadesTo && (
            <linearGradient id={id + index} gradientUnits="userSpaceOnUse" x2={0} y2={height}>
              <stop stopColor={color} />
              <stop stopColor={shadesTo} offset={1} />
            </linearGradient>
          )}
          <path
            d={path}
            fill={strokeWidth ? 'none' : color}
            stroke={shadesTo ? `url(#${id + index})` : color}
            strokeWidth={strokeWidth ?? 0}
            strokeLinecap="round"
            strokeDasharray={dashes?.join(' ')}
          />
        </g>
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

/** Long enough for the first figures to be drawn. */
const AFTER_LAUNCH = 200;

let loading: ReturnType<typeof setTimeout> | undefined;

function loadSkiaOnce(): void {
  loading ??= setTimeout(
    () => switchToSkia().catch((error) => noteError('Loading the charts', error)),
    AFTER_LAUNCH,
  );
}

export function Drawing(props: DrawingProps) {
  const { Renderer } = useRenderer();
  useEffect(() => loadSkiaOnce(), []);
  return <Renderer {...props} />;
}
