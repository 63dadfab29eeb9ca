import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';

/** A figure that opens its working when it is tapped. */
export const Explained = (props: Omit<TouchableProps, 'onPress'>) => (
  <Touchable
    {...props}
    accessibilityHint="Shows how it is worked out"
    onPress={() => router.navigate('/workings')}
  />
);

export const ExplainedLabel = ({ children }: { children: string }) => (
  <View style={styles.label}>
    <Text variant="label" color="muted">
      {children}
    </Text>
    <Icon glyph={Info} size={14} />
  </View>
);

const styles = StyleSheet.create({ label: { flexDirection: 'row', alignItems: 'center', gap: 6 } });
