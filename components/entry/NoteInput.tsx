import { StyleSheet, useWindowDimensions } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { fieldStyles, Input } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useQuery } from '@/hooks/useQuery';
import { useTracker } from '@/hooks/useTracker';
import { noteLength, suggestNotes } from '@/lib/domain/entry';
import { MAX_NOTE_LENGTH } from '@/lib/domain/limits';
import type { Source } from '@/lib/domain/records';
import { ChipStrip } from './ChipStrip';

const COUNTER_FROM = 150;
const CHARACTERS_PER_LINE = 30;
const LINE_HEIGHT = 21;

/** Enough lines to show the note whole. A browser's field does not grow by itself. */
const linesFor = (note: string) =>
  note
    .split('\n')
    .reduce((lines, line) => lines + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)), 0);

interface NoteInputProps {
  note: string;
  source: Source;
  writing: boolean;
  onChange: (note: string) => void;
  onFocus: () => void;
}

export function NoteInput({ note, source, writing, onChange, onFocus }: NoteInputProps) {
  const tracker = useTracker();
  const { fontScale } = useWindowDimensions();
  const recent = useQuery('recent notes', tracker.recentNotes);
  const suggestions = suggestNotes(recent ?? [], source, note);
  const length = noteLength(note);
  const tooLong = length > MAX_NOTE_LENGTH;
  // Above a keyboard there is room for only a few lines, and the field scrolls within them.
  const lines = Math.min(writing ? 4 : 10, linesFor(note));

  return (
    <>
      <Input
        testID="entry-note"
        aria-label="Note"
        placeholder="Add a note"
        multiline
        value={note}
        onChangeText={onChange}
        onFocus={onFocus}
        style={[
          fieldStyles.box,
          styles.input,
          { height: lines * LINE_HEIGHT * fontScale + 2 * space.md + 3 },
          tooLong && fieldStyles.invalid,
        ]}
      />
      {length >= COUNTER_FROM && (
        <Text testID="note-counter" variant="small" color={tooLong ? 'red' : 'muted'} style={styles.counter}>
          {`${length}/${MAX_NOTE_LENGTH}`}
        </Text>
      )}
      {suggestions.length > 0 && (
        <ChipStrip>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              testID="note-chip"
              aria-label={`Use note: ${suggestion}`}
              label={suggestion.replace(/\s+/g, ' ')}
              numberOfLines={1}
              onPress={() => onChange(suggestion)}
              style={styles.chip}
            />
          ))}
        </ChipStrip>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: { paddingTop: space.md, paddingBottom: space.md, textAlignVertical: 'top' },
  counter: { textAlign: 'right' },
  chip: { maxWidth: 200 },
});
