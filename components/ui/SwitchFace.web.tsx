import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { corner } from '@/constants/layout';
import { Glide } from './motion';

/** A browser has no switch of its own, and react-native-web's would put a second control inside the Toggle. */
export const SwitchFace = ({ on }: { on: boolean }) => (
  <View style={[styles.track, on && styles.trackOn]}>
    <Glide to={on ? 20 : 0} style={[styles.thumb, on && styles.thumbOn]} />
  </View>
);

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: corner.pill, backgroundColor: colors.track },
  trackOn: { backgroundColor: colors.greenGlow },
  thumb: { width: 24, height: 24, borderRadius: corner.pill, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.green },
});
