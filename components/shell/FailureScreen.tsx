import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { COLUMN_WIDTH, GUTTER, space } from '@/constants/layout';
import { explainFailure } from '@/lib/tracker/failures';

const UNEXPLAINED = 'Your records have not been changed. Try again.';

export function FailureScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => SplashScreen.hide(), []);
  const explanation = explainFailure(error, UNEXPLAINED);

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <View role="alert">
        <EmptyState glyph={CircleAlert} title="The app cannot continue" hint={explanation} />
      </View>
      {/* A browser's SQLite worker cannot recover from a failed start without a new page. */}
      <Button
        large
        testID="retry"
        label="Retry"
        onPress={Platform.OS === 'web' ? () => location.reload() : retry}
      />
      {explanation === UNEXPLAINED && (
        <Text selectable variant="small" color="muted" centered>
          {error.message}
        </Text>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.canvas },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    gap: space.lg,
    padding: GUTTER,
  },
});
