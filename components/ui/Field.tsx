import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, type Ref, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { colors } from '@/constants/colors';
import { corner, space, TOUCH_TARGET } from '@/constants/layout';
import { typeScale } from '@/constants/type';
import { Icon } from './Icon';
import { Text, type TextProps } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    borderRadius: corner.field,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.input,
  },
  text: { ...typeScale.body, color: colors.text },
  invalid: { borderColor: colors.red },
});

type AnnouncementProps = TextProps & { children: string | undefined };

/** Words that a screen reader speaks as they appear. Browsers go by the role; phones need telling. */
export function Announcement({ children, ...props }: AnnouncementProps) {
  useEffect(() => {
    if (children) AccessibilityInfo.announceForAccessibility(children);
  }, [children]);

  if (!children) return null;
  return (
    <Text role="alert" {...props}>
      {children}
    </Text>
  );
}

export const Problem = (props: AnnouncementProps) => <Announcement variant="meta" color="red" {...props} />;

export interface FieldProps {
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
      // Android paints this over selected text just as it is given, where iOS thins it.
      selectionColor={Platform.OS === 'android' ? colors.greenGlow : colors.green}
      cursorColor={colors.green}
      selectionHandleColor={colors.green}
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
      <Text variant="caption">{value}</Text>
      <Icon glyph={ChevronDown} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  picker: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
});
