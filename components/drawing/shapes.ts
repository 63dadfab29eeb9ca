export interface Shape {
  /** SVG path data. */
  path: string;
  color: string;
  /** Left out, the shape is filled. */
  strokeWidth?: number;
  dashes?: number[];
  /** The colour at the drawing's foot, to which `color` shades from its top. */
  shadesTo?: string;
  /** Draws itself from end to end as it appears. */
  animated?: boolean;
}

export interface DrawingProps {
  width: number;
  height: number;
  shapes: Shape[];
}

/** A turn of 0 is at the top, and 0.25 on the right. */
const onCircle = (center: number, radius: number, turn: number) =>
  `${center + radius * Math.sin(turn * 2 * Math.PI)} ${center - radius * Math.cos(turn * 2 * Math.PI)}`;

/** It is drawn in two halves, since one SVG arc cannot close a circle. */
export function arc(center: number, radius: number, fraction: number): string {
  const to = (turn: number) => `A${radius} ${radius} 0 0 1 ${onCircle(center, radius, turn)}`;
  return `M${onCircle(center, radius, 0)} ${to(fraction / 2)} ${to(fraction)}`;
}

export const spoke = (center: number, inner: number, outer: number, turn: number) =>
  `M${onCircle(center, inner, turn)} L${onCircle(center, outer, turn)}`;

export function bar(x: number, y: number, width: number, height: number): string {
  const r = Math.min(6, width / 2, height / 2);
  const turn = (dx: number, dy: number) => `a${r} ${r} 0 0 1 ${dx} ${dy}`;
  const [across, down] = [width - 2 * r, height - 2 * r];
  return `M${x + r} ${y} h${across} ${turn(r, r)} v${down} ${turn(-r, r)} h${-across} ${turn(-r, -r)} v${-down} ${turn(r, -r)} z`;
}
