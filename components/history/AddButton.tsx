import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { IconWell } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { corner, GUTTER } from '@/constants/layout';

export const ADD_BUTTON_SIZE = 54;

export function AddButton({ bottom }: { bottom: number }) {
  return (
    <Touchable
      aria-label="Log income"
      onPress={() => router.navigate('/log')}
      style={[styles.button, { bottom }]}
    >
      <IconWell glyph={Plus} size={ADD_BUTTON_SIZE} fill="green" color="onGreen" bold />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    borderRadius: corner.pill,
    boxShadow: `0 4px 20px ${colors.greenGlow}`,
  },
});
