import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { PickerSheet, sheetStyles } from './Sheet';

/** Holds one of iOS's picker wheels, which change their value as they turn. */
export function WheelSheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose: () => void;
  children: ReactNode;
}) {
  return (
    <PickerSheet title={title} onClose={onClose}>
      {children}
      <View style={sheetStyles.footer}>
        <Button large label="Done" onPress={onClose} />
      </View>
    </PickerSheet>
  );
}
