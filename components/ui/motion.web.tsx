import { StyleSheet, View, type ViewProps } from 'react-native';
import { durations, PAGE_RISE } from '@/constants/motion';
import { gliding, risingFrom } from './cssMotion';

export const Glide = ({ to, style }: { to: number } & Pick<ViewProps, 'style'>) => (
  <View style={[style, styles.glide, { transform: [{ translateX: to }] }]} />
);

export const Rise = ({ style, ...props }: ViewProps) => <View {...props} style={[style, styles.rise]} />;

const styles = StyleSheet.create({
  glide: gliding(durations.tab),
  rise: risingFrom(`${PAGE_RISE}px`, durations.page),
});
