import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Card, Section } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Field';
import { ActionRow, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { Toggle } from '@/components/ui/Toggle';
import { reportFailure, useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useLocale';
import { useServices, useTrackerState } from '@/hooks/useTracker';
import { notifications } from '@/lib/device/notifications';
import { atWallTime, dayOf } from '@/lib/domain/calendar';
import { STREAK_WARNING_TIME } from '@/lib/domain/reminderPlan';
import { ReminderRow } from './ReminderRow';
import { BriefingTime, WeeklyTime } from './ReminderTimes';

const UNBLOCK_IN_BROWSER = 'Allow them in your browser’s site settings, beside the address bar.';
const UNBLOCK = notifications.openSettings
  ? 'Allow them there, then turn a reminder on.'
  : UNBLOCK_IN_BROWSER;
const SHOW_AMOUNTS = 'Show amounts in reminders';

const openSettings = () =>
  notifications.openSettings?.() ??
  showToast(`A page cannot open these settings. ${UNBLOCK_IN_BROWSER}`, 'failure');

export function ReminderSettings() {
  const { reminders, tracker } = useServices();
  const blocked = useStore(reminders.store, (status) => status.blocked);
  const failed = useStore(reminders.store, (status) => status.failed);
  const amountsShown = useTrackerState((state) => state.settings.reminderAmountsShown);
  const format = useFormat();
  const warningTime = useTrackerState(({ now }) => format.time(atWallTime(dayOf(now), STREAK_WARNING_TIME)));
  const { run } = useAction();

  const sendTest = () =>
    run(
      async () => (await reminders.sendTest()) && showToast('Test sent.'),
      () => showToast('The test could not be sent.', 'failure'),
    );

  return (
    <Section title="Reminders">
      <Problem>
        {failed
          ? 'Reminders could not be scheduled. The app will try again when you next open it.'
          : undefined}
      </Problem>
      <Card flush>
        {blocked && (
          <ActionRow
            destructive
            testID="open-system-settings"
            glyph={BellOff}
            label="Open system settings"
            hint={`Notifications are blocked. ${UNBLOCK}`}
            onPress={openSettings}
          />
        )}
        <ReminderRow kind="briefing" glyph={Sunrise} label="Daily briefing" hint="What the day requires">
          <BriefingTime />
        </ReminderRow>
        <ReminderRow
          kind="weekly"
          glyph={CalendarDays}
          label="Weekly summary"
          hint="This week against the last"
        >
          <WeeklyTime />
        </ReminderRow>
        <ReminderRow
          kind="streak"
          glyph={Flame}
          label="Streak warning"
          hint={`At ${warningTime} if nothing is logged`}
        />
        <Row glyph={Eye} label={SHOW_AMOUNTS} hint="They appear on the lock screen">
          <Toggle
            testID="amounts-toggle"
            label={SHOW_AMOUNTS}
            on={amountsShown}
            onChange={(reminderAmountsShown) =>
              tracker.changeSettings({ reminderAmountsShown }).catch(reportFailure)
            }
          />
        </Row>
        <ActionRow testID="send-test" glyph={Bell} label="Send a test" onPress={sendTest} />
      </Card>
      {Platform.OS === 'web' && (
        <Text variant="small" color="muted">
          In a browser, reminders arrive only while this page is open.
        </Text>
      )}
    </Section>
  );
}
