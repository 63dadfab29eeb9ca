import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

export interface LayerProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Covers its parent, and takes over screen-reader focus and Android's back button. */
export function Layer({ onDismiss, children }: LayerProps) {
  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View
      accessibilityViewIsModal
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
