import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { confirm } from '@/components/ui/Dialog';
import type { Glyph } from '@/components/ui/Icon';
import { Row, RowDetail } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { colors } from '@/constants/colors';
import { corner, space } from '@/constants/layout';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useLocale';
import { useServices, useTrackerState } from '@/hooks/useTracker';
import { deviceMemory } from '@/lib/device/memory';
import { REMINDER_SWITCHES, type ReminderKind } from '@/lib/domain/reminders/reminderPlan';
import { whyNoneIsDue, writeReminders } from '@/lib/domain/reminders/reminderText';
import type { Tracker } from '@/lib/tracker/tracker';

const amountsQuestion = deviceMemory('amountsQuestionAnswered', false);

async function askAboutAmountsOnce(tracker: Tracker): Promise<void> {
  if (tracker.store.getState().settings.reminderAmountsShown || (await amountsQuestion.read())) return;
  const shown = await confirm({
    title: 'Show amounts in reminders?',
    message:
      'Anyone who sees your lock screen could read them. Without amounts, reminders give percentages, your status and the days left.',
    confirmLabel: 'Show amounts',
    cancelLabel: 'Keep them hidden',
    glyph: Eye,
  });
  if (shown) await tracker.changeSettings({ reminderAmountsShown: true });
  await amountsQuestion.write(true);
}

function Upcoming({ kind }: { kind: ReminderKind }) {
  const { reminders } = useServices();
  const { plan, revision, failed } = useStore(reminders.store);
  const state = useTrackerState((whole) => whole);
  const { now } = state;
  const format = useFormat();
  const scheduled = plan.find((reminder) => reminder.kind === kind && reminder.at > now);
  if (failed || (!scheduled && state.revision !== revision)) return null;
  // The scheduled text may hold amounts, so while those are hidden it is written again without them.
  const next = state.settings.amountsHidden
    ? writeReminders(state, now, format).find(({ id }) => id === scheduled?.id)
    : scheduled;

  return (
    <View testID={`upcoming-${kind}`} style={styles.upcoming}>
      <Text variant="small" color="muted">
        {next ? `Next: ${format.moment(next.at, now)}` : whyNoneIsDue(kind, state, now)}
      </Text>
      {next && <Text variant="control">{next.title}</Text>}
      {next && <Text variant="meta">{next.body}</Text>}
    </View>
  );
}

interface ReminderRowProps {
  kind: ReminderKind;
  glyph: Glyph;
  label: string;
  hint: string;
  /** The fields that say when, shown while the reminder is on. */
  children?: ReactNode;
}

export function ReminderRow({ kind, children, ...row }: ReminderRowProps) {
  const { reminders, tracker } = useServices();
  const on = useTrackerState((state) => state.settings[REMINDER_SWITCHES[kind]]);
  const run = useAction();

  const turn = (wanted: boolean) =>
    run(async () => {
      if (await reminders.turn(kind, wanted)) await askAboutAmountsOnce(tracker);
    });

  return (
    <>
      <Row {...row}>
        <Toggle testID={`${kind}-toggle`} label={row.label} on={on} onChange={turn} />
      </Row>
      {on && (
        <RowDetail>
          {children}
          <Upcoming kind={kind} />
        </RowDetail>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  upcoming: { gap: space.xs, padding: space.md, borderRadius: corner.field, backgroundColor: colors.raised },
});
