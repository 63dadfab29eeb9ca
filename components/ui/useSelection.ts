import { type RefObject, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { TextRange } from '@/lib/domain/money/amountEditing';

/** A text input's selection, which phones report by event. */
export function useSelection(input: RefObject<TextInput | null>) {
  const range = useRef<TextRange>({ start: 0, end: 0 });
  return {
    read: () => range.current,
    /** As it was when the change that is being reported began. */
    readBeforeChange: () => range.current,
    report: (reported: TextRange) => void (range.current = reported),
    placeCaret(at: number) {
      range.current = { start: at, end: at };
      input.current?.setSelection(at, at);
    },
  };
}
