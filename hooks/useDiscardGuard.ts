import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { confirm } from '@/components/ui/Dialog';

/** Asks before a form with unsaved typing closes, by any route. Call the result once the form is saved. */
export function useDiscardGuard(hasUnsavedTyping: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(hasUnsavedTyping, async ({ data }) => {
    const mayLeave =
      released.current ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you entered has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    released.current = true;
  };
}
