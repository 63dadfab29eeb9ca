import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { typeScale } from '@/constants/type';
import { fieldStyles, PickerButton } from './Field';
import { WheelSheet } from './WheelSheet';

interface SelectProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
  testID: string;
}

export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  testID,
}: SelectProps<Value>) {
  const [open, setOpen] = useState(false);
  const picker = (
    <Picker
      testID={testID}
      accessibilityLabel={label}
      mode="dropdown"
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
      dropdownIconColor={colors.muted}
      itemStyle={styles.wheelItem}
      style={[fieldStyles.text, Platform.OS === 'web' && [fieldStyles.box, styles.browser]]}
    >
      {options.map((option) => (
        <Picker.Item key={option} label={option} value={option} />
      ))}
    </Picker>
  );

  if (Platform.OS === 'web') return picker;
  if (Platform.OS === 'android') return <View style={[fieldStyles.box, styles.frame]}>{picker}</View>;
  // On iOS the picker is a tall wheel, so it gets a sheet of its own.
  return (
    <>
      <PickerButton label={label} value={value} onPress={() => setOpen(true)} />
      {open && (
        <WheelSheet title={label} onClose={() => setOpen(false)}>
          {picker}
        </WheelSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 0, justifyContent: 'center' },
  browser: { ...typeScale.caption, paddingHorizontal: space.xs },
  wheelItem: { color: colors.text },
});
