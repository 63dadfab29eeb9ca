import { StyleSheet } from 'react-native';
import { Text, type TextProps } from './Text';

// Browsers have no text that shrinks itself. An observer is told of sizes after layout and before the paint.
const observer = new ResizeObserver((changes) => {
  const lines = changes.map(({ target }) => target.closest('[data-fitted]') as HTMLElement);
  const scales = lines.map((line) => line.clientWidth / (line.firstChild as HTMLElement).offsetWidth);
  lines.forEach((line, index) => {
    (line.firstChild as HTMLElement).style.scale = scales[index]! < 1 ? String(scales[index]) : '';
  });
});

function keepFitted(line: HTMLDivElement) {
  const parts = [line, line.firstElementChild!];
  parts.forEach((part) => observer.observe(part));
  return () => parts.forEach((part) => observer.unobserve(part));
}

export function FittedLine({ centered, style, ...props }: TextProps) {
  return (
    <div data-fitted ref={keepFitted} style={LINE}>
      <Text {...props} style={[styles.text, centered && styles.centered, style]} />
    </div>
  );
}

const LINE = { display: 'flex', minWidth: 0, maxWidth: '100%' };
const styles = StyleSheet.create({
  text: { flexShrink: 0, maxWidth: 'none' as 'auto', transformOrigin: 'left' },
  centered: { marginHorizontal: 'auto' },
});
