import { type Ref, useEffectEvent, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';
import { useTypingFormat } from '@/hooks/useLocale';
import { amountEditor, type AmountText } from '@/lib/domain/money/amountEditing';
import { Field, type FieldProps, fieldStyles, Input } from './Field';
import { useSelection } from './useSelection';

export interface AmountInputHandle {
  /** A key of the app's own keypad. */
  press(key: string): void;
  focus(): void;
}

export interface AmountInputProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  currency: string;
  value: AmountText;
  onChange: (value: AmountText) => void;
  ref?: Ref<AmountInputHandle>;
}

/** Every money field: a real text input, so paste and hardware keys work, that groups digits as they come. */
export function AmountInput({ currency, value, onChange, ref, ...props }: AmountInputProps) {
  const editor = amountEditor(currency, useTypingFormat());
  const input = useRef<TextInput>(null);
  const selection = useSelection(input);
  const lastKey = useRef('');

  const placeCaret = useEffectEvent(selection.placeCaret);
  useLayoutEffect(() => placeCaret(value.caret), [value]);

  useImperativeHandle(ref, () => ({
    press: (key) => onChange(editor.edit(value, selection.read(), key)),
    focus: () => input.current?.focus(),
  }));

  return (
    <Input
      placeholder="0"
      inputMode="decimal"
      autoCorrect={false}
      {...props}
      ref={input}
      value={value.shown}
      onKeyPress={({ nativeEvent }) => (lastKey.current = nativeEvent.key)}
      onSelectionChange={({ nativeEvent }) => selection.report(nativeEvent.selection)}
      onChangeText={(text) =>
        onChange(editor.retype(value, text, selection.readBeforeChange(), lastKey.current === 'Delete'))
      }
    />
  );
}

export function AmountField({ label, problem, ...input }: Omit<FieldProps, 'hint'> & AmountInputProps) {
  return (
    <Field label={label} problem={problem}>
      <AmountInput
        aria-label={label}
        {...input}
        style={[fieldStyles.box, problem !== undefined && fieldStyles.invalid]}
      />
    </Field>
  );
}
