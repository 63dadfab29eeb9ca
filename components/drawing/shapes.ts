import type { SharedValue } from 'react-native-reanimated';

export interface Shape {
  /** SVG path data. */
  path: string;
  color: string;
  /** Left out, the shape is filled. */
  strokeWidth?: number;
  dashes?: number[];
  /** How much of the path is drawn so far, 0 to 1. */
  drawn?: SharedValue<number>;
}

export interface DrawingProps {
  width: number;
  height: number;
  shapes: Shape[];
}

/** Clockwise from the top. It is drawn in two halves, since one SVG arc cannot close a circle. */
export function arc(center: number, radius: number, fraction: number): string {
  const to = (turn: number) =>
    `A${radius} ${radius} 0 0 1 ${center + radius * Math.sin(turn * 2 * Math.PI)} ${center - radius * Math.cos(turn * 2 * Math.PI)}`;
  return `M${center} ${center - radius} ${to(fraction / 2)} ${to(fraction)}`;
}

export function bar(x: number, y: number, width: number, height: number): string {
  const r = Math.min(6, width / 2, height / 2);
  const turn = (dx: number, dy: number) => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y} h${across} ${turn(r, r)} v${down} ${turn(-r, r)} h${-across} ${turn(-r, -r)} v${-down} ${turn(r, -r)} z`;
}
