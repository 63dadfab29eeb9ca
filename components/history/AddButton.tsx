import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { IconWell } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { corner, space } from '@/constants/layout';

const SIZE = 54;

/** It stands beside the title, where it can cover no amount. */
export function AddButton() {
  return (
    <Touchable aria-label="Log income" onPress={() => router.navigate('/log')} style={styles.button}>
      <IconWell glyph={Plus} size={SIZE} fill="green" color="onGreen" bold />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    marginVertical: -space.xs,
    borderRadius: corner.pill,
    boxShadow: `0 4px 20px ${colors.greenGlow}`,
  },
});
