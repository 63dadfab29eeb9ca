import { Platform, StyleSheet, type TextStyle, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { ChipStrip } from '@/components/ui/ChipStrip';
import { fieldStyles, Input } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useQuery } from '@/hooks/useQuery';
import { useTracker } from '@/hooks/useTracker';
import { noteLength } from '@/lib/domain/entries/entry';
import { chipLabels, suggestNotes } from '@/lib/domain/entries/noteSuggestions';
import { MAX_NOTE_LENGTH } from '@/lib/domain/records/limits';
import type { Source } from '@/lib/domain/records/records';
import { isolated } from '@/lib/domain/text/text';

const COUNTER_FROM = 150;
/** About four lines, which is what fits above a keyboard. The field scrolls within them. */
const TALLEST = 108;

interface NoteInputProps {
  note: string;
  source: Source;
  offersChips: boolean;
  onChange: (note: string) => void;
  onFocus: () => void;
}

export function NoteInput({ note, source, offersChips, onChange, onFocus }: NoteInputProps) {
  const tracker = useTracker();
  const { answer: recent = [] } = useQuery('Reading recent notes', '', tracker.recentNotes);
  const suggestions = suggestNotes(recent, source, note);
  const length = noteLength(note);
  const tooLong = length > MAX_NOTE_LENGTH;

  return (
    <>
      <View>
        <Input
          testID="entry-note"
          aria-label="Note"
          placeholder="Add a note"
          multiline
          value={note}
          onChangeText={onChange}
          onFocus={onFocus}
          style={[fieldStyles.box, styles.input, tooLong && fieldStyles.invalid]}
        />
        {length >= COUNTER_FROM && (
          <Text
            testID="note-counter"
            variant="small"
            color={tooLong ? 'red' : 'muted'}
            style={styles.counter}
          >
            {`${length}/${MAX_NOTE_LENGTH}`}
          </Text>
        )}
      </View>
      {/* The strip keeps its room when nothing matches, so that the note holds still. */}
      {offersChips && recent.length > 0 && (
        <ChipStrip>
          {chipLabels(suggestions).map((label, index) => (
            <Chip
              key={suggestions[index]}
              testID="note-chip"
              aria-label={`Use note: ${suggestions[index]}`}
              label={isolated(label)}
              numberOfLines={1}
              onPress={() => onChange(suggestions[index]!)}
              style={styles.chip}
            />
          ))}
        </ChipStrip>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    maxHeight: TALLEST,
    paddingTop: 10,
    paddingBottom: 10,
    textAlignVertical: 'top',
    ...Platform.select({ web: { fieldSizing: 'content' } as TextStyle }),
  },
  counter: { textAlign: 'right' },
  chip: { maxWidth: 220 },
});
