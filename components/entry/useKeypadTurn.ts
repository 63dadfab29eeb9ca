import { type RefObject, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { AmountInputHandle } from '@/components/ui/AmountField';

/** The keypad and the system keyboard take turns: the first for the amount, the second for the note. */
export function useKeypadTurn(amountInput: RefObject<AmountInputHandle | null>) {
  // Not simply the note's focus: bringing the keypad back on blur would move Save from under the finger.
  const [writingNote, setWritingNote] = useState(false);

  function showKeypad() {
    setWritingNote(false);
    // Android leaves its keyboard up when focus moves to a field that asks for none.
    if (writingNote && Platform.OS === 'android') Keyboard.dismiss();
    amountInput.current?.focus();
  }

  const onKeyboardHidden = useEffectEvent(showKeypad);
  useEffect(() => {
    if (!writingNote) return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => onKeyboardHidden());
    return () => subscription.remove();
  }, [writingNote]);

  return { writingNote, showKeypad, hideKeypad: () => setWritingNote(true) };
}
