import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Eye from 'lucide-react-native/icons/eye';
import Flame from 'lucide-react-native/icons/flame';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Field';
import { ActionRow, Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { Toggle } from '@/components/ui/Toggle';
import { failureOf, useAction } from '@/hooks/useAction';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { useFormat } from '@/hooks/useLocale';
import { useServices, useTrackerState } from '@/hooks/useTracker';
import { notifications } from '@/lib/device/notifications';
import { STREAK_WARNING_TIME } from '@/lib/domain/reminders/reminderPlan';
import { atWallTime, dayOf } from '@/lib/domain/time/calendar';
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
  const { reminders } = useServices();
  const changeSettings = useChangeSettings();
  const blocked = useStore(reminders.blocked);
  const failed = useStore(reminders.store, (status) => status.failed);
  const amountsShown = useTrackerState((state) => state.settings.reminderAmountsShown);
  const format = useFormat();
  const warningTime = useTrackerState(({ now }) => format.time(atWallTime(dayOf(now), STREAK_WARNING_TIME)));
  const run = useAction();

  const sendTest = () =>
    run(
      async () => {
        if (await reminders.sendTest()) showToast('Test sent.');
        else showToast('Nothing was sent: notifications are blocked for this app.', 'failure');
      },
      failureOf('Sending a test reminder', 'The test could not be sent.'),
    );

  return (
    <>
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
        <ReminderRow
          kind="briefing"
          glyph={Sunrise}
          label="Daily briefing"
          hint="What is left of today’s goal"
        >
          <BriefingTime />
        </ReminderRow>
        <ReminderRow
          kind="weekly"
          glyph={CalendarDays}
          label="Weekly summary"
          hint="The last 7 days against the 7 before"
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
            onChange={(reminderAmountsShown) => changeSettings({ reminderAmountsShown })}
          />
        </Row>
        <ActionRow testID="send-test" glyph={Bell} label="Send a test" onPress={sendTest} />
      </Card>
      {Platform.OS === 'web' && (
        <Text variant="small" color="muted">
          In a browser, reminders arrive only while this page is open.
        </Text>
      )}
    </>
  );
}
