import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OverlayHost } from '@/components/ui/OverlayHost';
import { colors } from '@/constants/colors';
import { COLUMN_WIDTH, GUTTER, space } from '@/constants/layout';
import { isDamage, RecordsLost } from '@/lib/domain/records/damage';
import { noteError } from '@/lib/tracker/errorLog';
import { explainFailure } from '@/lib/tracker/failures';
import { closeServices } from '@/lib/tracker/launch';
import { ErrorLog } from './ErrorLog';
import { Recovery } from './Recovery';

const UNEXPLAINED = 'Your records have not been changed. Try again.';

export function FailureScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => {
    SplashScreen.hide();
    noteError('Showing the app', error);
  }, [error]);
  const [showsLog, setShowsLog] = useState(false);
  const { top, bottom } = useSafeAreaInsets();
  // A browser's SQLite worker cannot start again without a new page.
  const relaunch = () => (Platform.OS === 'web' ? location.reload() : void closeServices().then(retry));

  return (
    <OverlayHost root>
      <ScrollView
        style={styles.screen}
        contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom + GUTTER }]}
      >
        {isDamage(error) ? (
          <Recovery recordsLost={error instanceof RecordsLost} relaunch={relaunch} />
        ) : (
          <View role="alert">
            <EmptyState
              glyph={CircleAlert}
              title="The app cannot continue"
              hint={explainFailure(error, UNEXPLAINED)}
            />
          </View>
        )}
        <Button
          testID="retry"
          look={isDamage(error) ? 'secondary' : 'primary'}
          label="Retry"
          onPress={relaunch}
        />
        {showsLog ? (
          <ErrorLog />
        ) : (
          <Button testID="error-log" look="quiet" label="Recent errors" onPress={() => setShowsLog(true)} />
        )}
      </ScrollView>
    </OverlayHost>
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
