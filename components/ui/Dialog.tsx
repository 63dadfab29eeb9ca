import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { colors } from '@/constants/colors';
import { corner, GUTTER, space } from '@/constants/layout';
import { Button } from './Button';
import { type Glyph, IconWell } from './Icon';
import { Layer } from './Layer';
import { Text } from './Text';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** A third choice. */
  alternativeLabel?: string;
  destructive?: boolean;
  glyph?: Glyph;
}

type Answer = 'confirm' | 'alternative' | 'cancel';

export const useDialog = create<{ open: (Question & { resolve: (answer: Answer) => void }) | null }>(() => ({
  open: null,
}));

function answer(chosen: Answer): void {
  useDialog.getState().open?.resolve(chosen);
  useDialog.setState({ open: null });
}

export function ask(question: Question): Promise<Answer> {
  answer('cancel');
  Keyboard.dismiss();
  return new Promise((resolve) => useDialog.setState({ open: { ...question, resolve } }));
}

export const confirm = async (question: Question) => (await ask(question)) === 'confirm';

export function DialogOutlet() {
  const { open } = useDialog();
  if (!open) return null;
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    alternativeLabel,
    destructive,
    glyph = CircleAlert,
  } = open;

  return (
    <Layer label={title} onDismiss={() => answer('cancel')}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.stage}>
        <View style={styles.dialog}>
          <IconWell
            glyph={glyph}
            size={48}
            color={destructive ? 'red' : 'green'}
            fill={destructive ? 'redTint' : 'greenTint'}
          />
          <Text role="heading" variant="section" centered>
            {title}
          </Text>
          <Text variant="caption" color="muted" centered>
            {message}
          </Text>
          <View style={styles.buttons}>
            <Button testID="cancel" look="secondary" label={cancelLabel} onPress={() => answer('cancel')} />
            <Button
              testID="confirm"
              look={destructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              onPress={() => answer('confirm')}
            />
            {alternativeLabel !== undefined && (
              <Button testID="alternative" label={alternativeLabel} onPress={() => answer('alternative')} />
            )}
          </View>
        </View>
      </ScrollView>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  stage: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: GUTTER,
    paddingVertical: 2 * space.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 340,
    alignItems: 'center',
    gap: space.md,
    padding: space.xl,
    borderRadius: corner.dialog,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  // Reversed, so that keyboard focus starts on the harmless choice while it sits last.
  buttons: { alignSelf: 'stretch', flexDirection: 'column-reverse', gap: space.sm, marginTop: space.sm },
});
