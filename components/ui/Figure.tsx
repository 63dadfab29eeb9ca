import { FittedLine } from './FittedLine';
import type { TextProps } from './Text';

interface FigureProps extends TextProps {
  size?: number;
}

/** A line that holds an amount. It shrinks to the width that it is given, and is never broken or cut off. */
export function Figure({ size, variant = 'money', style, ...props }: FigureProps) {
  return (
    <FittedLine
      {...props}
      variant={variant}
      style={[size !== undefined && { fontSize: size, letterSpacing: size / -50 }, style]}
    />
  );
}
