import { useEffect, useRef, useState } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { Problem } from '@/components/ui/Field';
import { SaveButton } from '@/components/ui/SaveButton';
import { Select } from '@/components/ui/Select';
import { RouteSheet, sheetStyles } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useNow } from '@/hooks/useTracker';
import { timingRemark } from '@/lib/domain/entry';
import { pressKey } from '@/lib/domain/keypad';
import { SOURCES } from '@/lib/domain/records';
import { AmountInput } from './AmountInput';
import { EntryActions } from './EntryActions';
import { Keypad } from './Keypad';
import { NoteInput } from './NoteInput';
import { PresetChips } from './PresetChips';
import { type EntryFormProps, useEntryForm } from './useEntryForm';

// A browser spells out the whole date, where a phone says "Today".
const [SOURCE_WIDTH, DATE_WIDTH] = Platform.OS === 'web' ? [128, 200] : [160, 160];
const ROOMY_HEIGHT = 800;
/** Below this the keypad scrolls with the fields, which it would otherwise crowd out. */
const PINNED_KEYPAD_HEIGHT = 560;

export function EntrySheet(props: EntryFormProps) {
  const { edited } = props;
  const { mission, values, problem, setAmountText, setSource, setNote, setOccurredAt, save, remove } =
    useEntryForm(props);
  const { currency } = mission;
  const now = useNow();
  const { height, fontScale } = useWindowDimensions();
  const compact = height / fontScale < ROOMY_HEIGHT;
  const keypadPinned = height / fontScale >= PINNED_KEYPAD_HEIGHT;

  // Not simply the note's focus: bringing the keypad back on blur would move Save from under the finger.
  const [writingNote, setWritingNote] = useState(false);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      setWritingNote(false);
      // Android hides its keyboard without a blur, and the next tap on the note must count as a focus.
      if (Platform.OS === 'android') Keyboard.dismiss();
    });
    return () => subscription.remove();
  }, []);

  const scroller = useRef<ScrollView>(null);
  const keepNoteInView = () => writingNote && scroller.current?.scrollToEnd({ animated: false });

  const when = values.occurredAt ?? edited?.occurredAt ?? now;
  const remark = timingRemark(when, mission, now);
  const keypad = !writingNote && (
    <Keypad
      currency={currency}
      compact={compact}
      onKey={(key) => setAmountText((text) => pressKey(text, key))}
    />
  );

  return (
    <RouteSheet
      title={edited ? 'Edit entry' : 'Log income'}
      actions={edited && <EntryActions entry={edited} currency={currency} onDelete={remove} />}
    >
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        onLayout={keepNoteInView}
        onContentSizeChange={keepNoteInView}
        contentContainerStyle={[sheetStyles.body, styles.body]}
      >
        <AmountInput
          currency={currency}
          compact={compact}
          value={values.amountText}
          onChangeText={setAmountText}
          onFocus={() => setWritingNote(false)}
          onSubmitEditing={save}
        />
        <PresetChips
          currency={currency}
          compact={compact}
          chosenMinor={values.amountMinor}
          onChoose={setAmountText}
        />
        <View style={styles.pair}>
          <View style={{ flexGrow: 1, flexBasis: SOURCE_WIDTH * fontScale }}>
            <Select
              testID="entry-source"
              label="Source"
              options={SOURCES}
              value={values.source}
              onChange={setSource}
            />
          </View>
          <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: DATE_WIDTH * fontScale }}>
            <DateField
              testID="entry-when"
              label="Date and time"
              mode="datetime"
              value={when}
              onChange={setOccurredAt}
            />
          </View>
        </View>
        {remark !== undefined && (
          <Text variant="small" color="amber">
            {remark}
          </Text>
        )}
        <NoteInput
          note={values.note}
          source={values.source}
          writing={writingNote}
          onChange={setNote}
          onFocus={() => setWritingNote(true)}
        />
        {!keypadPinned && keypad}
      </ScrollView>
      <View style={sheetStyles.footer}>
        {keypadPinned && keypad}
        <Problem testID="entry-error" centered>
          {problem}
        </Problem>
        <SaveButton testID="entry-save" amountMinor={values.amountMinor} currency={currency} onPress={save} />
      </View>
    </RouteSheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.sm },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
