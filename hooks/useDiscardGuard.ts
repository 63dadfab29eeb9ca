import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { confirm } from '@/components/ui/Dialog';
import { onBrowserBack } from '@/lib/device/browserBack';

const QUESTION = {
  title: 'Discard changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/** Asks before a form with unsaved typing closes, by any route. Call the result once the form is saved. */
export function useDiscardGuard(hasUnsavedTyping: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  function release() {
    released.current = true;
  }

  usePreventRemove(hasUnsavedTyping, async ({ data }) => {
    if (!released.current && !(await confirm(QUESTION))) return;
    release();
    navigation.dispatch(data.action);
  });

  useEffect(
    () =>
      onBrowserBack((event) => {
        if (!hasUnsavedTyping || released.current || !navigation.isFocused()) return;
        event.preventDefault();
        navigation.goBack();
      }),
    [hasUnsavedTyping, navigation],
  );

  return release;
}
