import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, type Ref, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors } from '@/constants/colors';
import { corner, space } from '@/constants/layout';
import { typeScale } from '@/constants/type';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  text: { ...typeScale.body, color: colors.text },
  invalid: { borderColor: colors.red },
});

/** An error in words. Browsers announce it by its role; phones need telling. */
export function Problem({ children, ...props }: TextProps & { children: string | undefined }) {
  useEffect(() => {
    if (children) AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  if (!children) return null;
  return (
    <Text role="alert" variant="meta" color="red" {...props}>
      {children}
    </Text>
  );
}

interface FieldProps {
  label: string;
  hint?: string;
  problem?: string;
}

export function Field({ label, hint, problem, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text variant="meta" color="muted">
        {label}
      </Text>
      {children}
      {hint !== undefined && (
        <Text variant="small" color="muted">
          {hint}
        </Text>
      )}
      <Problem>{problem}</Problem>
    </View>
  );
}

export function Input({ style, ...props }: TextInputProps & { ref?: Ref<TextInput> }) {
  return (
    <TextInput
      autoComplete="off"
      keyboardAppearance="dark"
      placeholderTextColor={colors.muted}
      selectionColor={colors.green}
      {...props}
      style={[fieldStyles.text, style]}
    />
  );
}

export function TextField({ label, problem, ...input }: Omit<FieldProps, 'hint'> & TextInputProps) {
  return (
    <Field label={label} problem={problem}>
      <Input
        aria-label={label}
        {...input}
        style={[fieldStyles.box, problem !== undefined && fieldStyles.invalid]}
      />
    </Field>
  );
}

/** Looks like a field, and opens a picker. */
export function PickerButton({ label, value, ...props }: TouchableProps & { label: string; value: string }) {
  return (
    <Touchable {...props} aria-label={`${label}: ${value}`} style={[fieldStyles.box, styles.picker]}>
      <Text>{value}</Text>
      <Icon glyph={ChevronDown} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
});
