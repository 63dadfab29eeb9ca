import { type RefObject, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { TextRange } from '@/lib/domain/money/amountEditing';

const elementOf = (input: RefObject<TextInput | null>) => input.current as unknown as HTMLInputElement;
const rangeOf = ({ selectionStart, selectionEnd }: HTMLInputElement) => ({
  start: selectionStart!,
  end: selectionEnd!,
});

/** A browser's selection events come late, so the input itself is asked. */
export function useSelection(input: RefObject<TextInput | null>) {
  const beforeChange = useRef<TextRange>({ start: 0, end: 0 });
  useEffect(() => {
    const element = elementOf(input);
    const remember = () => (beforeChange.current = rangeOf(element));
    element.addEventListener('beforeinput', remember);
    return () => element.removeEventListener('beforeinput', remember);
  }, [input]);

  return {
    read: () => rangeOf(elementOf(input)),
    readBeforeChange: () => beforeChange.current,
    report() {},
    placeCaret: (at: number) => elementOf(input).setSelectionRange(at, at),
  };
}
