import { BlurView } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import Target from 'lucide-react-native/icons/target';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { useTabInsets } from '@/components/ui/Page';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { corner, GUTTER, space, TAB_BAR_HEIGHT } from '@/constants/layout';
import { fonts } from '@/constants/type';

const TABS = [
  { route: 'index', label: 'Home', glyph: Target, testID: 'tab-home' },
  { route: 'history', label: 'History', glyph: ReceiptText, testID: 'tab-history' },
  { route: 'intel', label: 'Intel', glyph: ChartColumn, testID: 'tab-intel' },
  { route: 'settings', label: 'Settings', glyph: Settings, testID: 'tab-settings' },
];

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { belowBar } = useTabInsets();

  function open(route: string) {
    // A list that is already showing hears this, and returns to its top.
    navigation.emit({
      type: 'tabPress',
      target: state.routes.find(({ name }) => name === route)?.key,
      canPreventDefault: true,
    });
    navigation.navigate(route);
  }

  return (
    <View style={[styles.pill, { bottom: belowBar }]}>
      <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, label, glyph, testID }) => {
          const selected = state.routes[state.index]?.name === route;
          const color = selected ? 'text' : 'muted';
          return (
            <Touchable
              key={route}
              testID={testID}
              role="tab"
              aria-selected={selected}
              steady
              onPress={() => open(route)}
              style={styles.tab}
            >
              <Icon glyph={glyph} size={22} color={color} bold={selected} />
              <Text color={color} maxFontSizeMultiplier={1.3} style={styles.label}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    height: TAB_BAR_HEIGHT,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colors.outline,
    overflow: 'hidden',
  },
  tabs: { flex: 1, flexDirection: 'row', paddingHorizontal: space.xs, backgroundColor: colors.glass },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: corner.pill,
    outlineOffset: -3,
  },
  label: { fontFamily: fonts.bold, fontSize: 11 },
});
