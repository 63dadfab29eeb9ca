import { useLayoutEffect, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text, type TextProps } from './Text';

// Generous widths of Inter ExtraBold's glyphs, in ems.
export const widthInEms = (text: string) =>
  [...text].reduce(
    (width, glyph) => width + (/[\s.,'’]/.test(glyph) ? 0.3 : /[\da-ln-z]/.test(glyph) ? 0.68 : 0.9),
    0,
  );

/** The font size, up to `size`, at which a figure fits on one line. */
export const sizeToFit = (text: string, size: number, room: number) =>
  Math.min(size, Math.floor(room / widthInEms(text)));

const SMALLEST_SIZE = 11;

interface FigureProps extends TextProps {
  children: string;
  size: number;
}

/** A large number that shrinks to the width it is given, then wraps. It is never cut off. */
export function Figure({ size, centered, ...props }: FigureProps) {
  const { fontScale } = useWindowDimensions();
  const [room, setRoom] = useState(Infinity);
  // Measuring before the first paint keeps a long figure from flashing at full size.
  const box = useRef<View>(null);
  useLayoutEffect(() => setRoom(box.current?.offsetWidth || Infinity), []);
  const fontSize = Math.max(SMALLEST_SIZE / fontScale, sizeToFit(props.children, size, room / fontScale));

  return (
    // A hidden tab measures zero, which says nothing about the room that it will have.
    <View
      ref={box}
      style={{ alignSelf: 'stretch' }}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout.width)}
    >
      <Text
        {...props}
        variant="money"
        style={{ fontSize, letterSpacing: fontSize / -50, textAlign: centered ? 'center' : 'left' }}
      />
    </View>
  );
}
