import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { AutomaticNavigation } from '@/components/shell/AutomaticNavigation';
import { Launch } from '@/components/shell/Launch';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { colors } from '@/constants/colors';
import { COLUMN_WIDTH } from '@/constants/layout';
import { durations } from '@/constants/motion';
import { useTrackerState } from '@/hooks/useTracker';
import { currentMission } from '@/lib/domain/missions/books';

export { FailureScreen as ErrorBoundary } from '@/components/shell/FailureScreen';

// A screen opened by a link or a reload gets the tabs beneath it.
export const unstable_settings = { anchor: '(tabs)' };

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.canvas } };
const SHEET = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: durations.tab,
  contentStyle: { backgroundColor: colors.clear },
} as const;

function Routes() {
  const hasMission = useTrackerState((state) => currentMission(state) !== undefined);
  return (
    <OverlayHost root>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasMission}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="milestones" />
          <Stack.Screen name="mission/edit" />
          <Stack.Screen name="mission/new" />
          <Stack.Screen name="past-missions" />
          <Stack.Screen name="import" />
          <Stack.Screen name="errors" />
          <Stack.Screen name="presets" />
          <Stack.Screen name="reminders" />
          <Stack.Screen name="celebration" options={{ animation: 'fade' }} />
          <Stack.Screen name="log" options={SHEET} />
          <Stack.Screen name="entry/[id]" options={SHEET} />
          <Stack.Screen name="workings" options={SHEET} />
          <Stack.Screen name="add-milestone" options={SHEET} />
          <Stack.Screen name="delete-all" options={SHEET} />
        </Stack.Protected>
        <Stack.Protected guard={!hasMission}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      {hasMission && <AutomaticNavigation />}
    </OverlayHost>
  );
}

export default function RootLayout() {
  return (
    <ThemeProvider value={THEME}>
      <StatusBar style="light" />
      <View style={styles.column}>
        <Launch>
          <Routes />
        </Launch>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    backgroundColor: colors.canvas,
  },
});
