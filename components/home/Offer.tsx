import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useBackup } from '@/components/settings/useBackup';
import { IconButton } from '@/components/ui/Button';
import { type Glyph, Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { corner, space, TOUCH_TARGET } from '@/constants/layout';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useQuery } from '@/hooks/useQuery';
import { useTracker, useTrackerState } from '@/hooks/useTracker';
import { requireMission } from '@/lib/domain/missions/books';
import { anyReminderOn } from '@/lib/domain/reminders/reminderPlan';
import { dayOf } from '@/lib/domain/time/calendar';

interface OfferLineProps {
  testID: string;
  glyph: Glyph;
  label: string;
  onAccept: () => void;
  onDismiss: () => void;
}

function OfferLine({ testID, glyph, label, onAccept, onDismiss }: OfferLineProps) {
  return (
    <View style={styles.line}>
      <Touchable testID={testID} onPress={onAccept} style={styles.accept}>
        <Icon glyph={glyph} color="green" />
        <Text variant="control" color="green">
          {label}
        </Text>
      </Touchable>
      <IconButton testID="dismiss-offer" look="bare" label="Dismiss" glyph={X} onPress={onDismiss} />
    </View>
  );
}

/** At most one line that suggests something: a backup before all else, then the reminders. */
export function Offer() {
  const tracker = useTracker();
  const changeSettings = useChangeSettings();
  const { saveBackup } = useBackup();
  // The answer can change only with the day, a backup, or an entry on another date.
  const occasion = useTrackerState(({ now, settings, lastEntry }) =>
    lastEntry
      ? `${dayOf(now)} ${dayOf(lastEntry.occurredAt)} ${settings.lastBackupAt} ${settings.backupOfferDismissedAt}`
      : null,
  );
  const { answer: backupIsDue } = useQuery('Checking the last backup', occasion, tracker.backupIsDue);
  const offersReminders = useTrackerState(
    (state) =>
      !state.settings.reminderOfferDismissed &&
      !anyReminderOn(state.settings) &&
      requireMission(state).status === 'active',
  );
  const endReminderOffer = () => changeSettings({ reminderOfferDismissed: true });

  function openReminders() {
    router.navigate('/reminders');
    endReminderOffer();
  }

  if (occasion === null || backupIsDue === undefined) return null;
  if (backupIsDue) {
    return (
      <OfferLine
        testID="backup-offer"
        glyph={Download}
        label="Back up, in case this phone is lost"
        onAccept={saveBackup}
        onDismiss={() => tracker.setToNow('backupOfferDismissedAt')}
      />
    );
  }
  return (
    offersReminders && (
      <OfferLine
        testID="reminder-offer"
        glyph={Bell}
        label="Get today’s goal each morning"
        onAccept={openReminders}
        onDismiss={endReminderOffer}
      />
    )
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.card,
    backgroundColor: colors.greenTint,
  },
  accept: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.lg,
  },
});
