import { useRef } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { AmountInputHandle } from '@/components/ui/AmountField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateField } from '@/components/ui/DateField';
import { SaveButton } from '@/components/ui/SaveButton';
import { Select } from '@/components/ui/Select';
import { ScreenSheet, sheetStyles } from '@/components/ui/Sheet';
import { GUTTER, space, TOUCH_TARGET } from '@/constants/layout';
import { useNow } from '@/hooks/useTracker';
import { timingRemark } from '@/lib/domain/entries/entry';
import { NO_AMOUNT } from '@/lib/domain/money/amountEditing';
import { SOURCES } from '@/lib/domain/records/records';
import { dayEarlier, dayOf } from '@/lib/domain/time/calendar';
import { EntryActions } from './EntryActions';
import { EntryMessage } from './EntryMessage';
import { Keypad } from './Keypad';
import { LargeAmount } from './LargeAmount';
import { MissionChoice } from './MissionChoice';
import { NoteInput } from './NoteInput';
import { PresetChips } from './PresetChips';
import { type EntryFormProps, useEntryForm } from './useEntryForm';
import { useKeypadTurn } from './useKeypadTurn';

// A browser spells out the whole date, where a phone says "Today" and pads its picker.
const [SOURCE_WIDTH, DATE_WIDTH] = Platform.OS === 'web' ? [104, 174] : [140, 140];
const ROOMY_HEIGHT = 800;
/** Below this the keypad scrolls with the fields, which it would otherwise crowd out. */
const PINNED_KEYPAD_HEIGHT = 560;

export function EntrySheet(props: EntryFormProps) {
  const { edited } = props;
  const form = useEntryForm(props);
  const { values, amount, when, mission, change } = form;
  const { currency } = mission;
  const now = useNow();
  const { height, fontScale } = useWindowDimensions();
  const compact = height / fontScale < ROOMY_HEIGHT;
  const keypadPinned = height / fontScale >= PINNED_KEYPAD_HEIGHT;
  const offersMissions = form.missionChoices.length > 1;

  const amountInput = useRef<AmountInputHandle>(null);
  const { writingNote, showKeypad, hideKeypad } = useKeypadTurn(amountInput);
  const scroller = useRef<ScrollView>(null);
  const keepNoteInView = () => writingNote && scroller.current?.scrollToEnd({ animated: false });

  function pressKey(key: string) {
    amountInput.current?.press(key);
    showKeypad();
  }

  function attempt(save: () => void) {
    if (amount.unreadable) showKeypad();
    save();
  }

  const isYesterday = dayOf(when) === dayOf(now) - 1;
  const actions = edited ? (
    <EntryActions entry={edited} currency={currency} onDelete={form.remove} />
  ) : (
    <Chip
      testID="entry-yesterday"
      label="Yesterday"
      selected={isYesterday}
      onPress={() => change({ when: isYesterday ? undefined : dayEarlier(now) })}
    />
  );
  const keypad = !writingNote && (
    <Keypad
      currency={currency}
      compact={compact}
      onKey={pressKey}
      onClear={() => change({ amount: NO_AMOUNT })}
    />
  );
  // A key that cannot be used is questioned at once. An amount that is only unfinished is not.
  const slip =
    amount.unreadable && /[^0.,]/.test(values.amount.typed)
      ? `${amount.unreadable} Hold backspace to clear.`
      : undefined;
  // Where the amount may be scrolled out of sight, its message stands by Save instead.
  const fieldsScroll = writingNote || !keypadPinned;
  const message = (
    <EntryMessage
      keepsRoom={!fieldsScroll}
      problem={slip ?? form.problem}
      saved={values.amount.typed ? undefined : form.savedLast}
      remark={timingRemark(when, mission, now)}
    />
  );

  return (
    <ScreenSheet title={edited ? 'Edit entry' : 'Log income'} actions={actions}>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        onLayout={keepNoteInView}
        onContentSizeChange={keepNoteInView}
        contentContainerStyle={[styles.fields, { gap: compact ? space.xs : space.sm }]}
      >
        <LargeAmount
          ref={amountInput}
          currency={currency}
          compact={compact}
          value={values.amount}
          onChange={(text) => change({ amount: text })}
          onFocus={showKeypad}
          onSubmitEditing={form.save}
        />
        {!fieldsScroll && message}
        <PresetChips
          currency={currency}
          compact={compact}
          chosenMinor={amount.minor}
          onChoose={(text) => change({ amount: text })}
        />
        <View style={styles.pair}>
          <View style={{ flexGrow: 1, flexBasis: SOURCE_WIDTH * fontScale }}>
            <Select
              testID="entry-source"
              label="Source"
              options={SOURCES}
              value={values.source}
              onChange={(source) => change({ source })}
            />
          </View>
          <View style={{ flexGrow: 2, flexShrink: 1, flexBasis: DATE_WIDTH * fontScale }}>
            <DateField
              testID="entry-when"
              label="Date and time"
              mode="datetime"
              value={when}
              onChange={(chosen) => change({ when: chosen })}
            />
          </View>
        </View>
        {offersMissions && (
          <MissionChoice
            mission={mission}
            candidates={form.missionChoices}
            onChoose={(missionId) => change({ missionId })}
          />
        )}
        <NoteInput
          note={values.note}
          source={values.source}
          // The mission takes their row until the keypad gives way, so the sheet holds still and fits.
          offersChips={writingNote || !offersMissions}
          onChange={(note) => change({ note })}
          onFocus={hideKeypad}
        />
        {!keypadPinned && keypad}
      </ScrollView>
      <View style={[sheetStyles.footer, compact && styles.compactFooter]}>
        {keypadPinned && keypad}
        {fieldsScroll && message}
        <View style={styles.buttons}>
          {!edited && (
            <Button
              testID="entry-save-more"
              look="secondary"
              label="Save and add another"
              lines={['Save and ', 'add another']}
              onPress={() => attempt(form.saveAndAddAnother)}
              style={styles.another}
            />
          )}
          <SaveButton
            testID="entry-save"
            amountMinor={amount.minor}
            currency={currency}
            onPress={() => attempt(form.save)}
            style={[styles.save, compact && { minHeight: TOUCH_TARGET }]}
          />
        </View>
      </View>
    </ScreenSheet>
  );
}

const styles = StyleSheet.create({
  fields: { paddingHorizontal: GUTTER, paddingBottom: 2 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  compactFooter: { gap: space.xs, paddingTop: 2 },
  buttons: { flexDirection: 'row', gap: space.sm },
  another: { width: '36%', paddingHorizontal: space.sm, paddingVertical: 0 },
  save: { flex: 1 },
});
