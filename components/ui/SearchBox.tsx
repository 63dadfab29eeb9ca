import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, space, TOUCH_TARGET } from '@/constants/layout';
import { MAX_NOTE_LENGTH } from '@/lib/domain/records/limits';
import { IconButton } from './Button';
import { fieldStyles, Input } from './Field';
import { Icon } from './Icon';

interface SearchBoxProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  testID: string;
  children?: ReactNode;
}

export function SearchBox({ label, value, onChange, testID, children }: SearchBoxProps) {
  return (
    <View style={[fieldStyles.box, styles.box]}>
      <Icon glyph={Search} />
      <Input
        testID={testID}
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        // Room for the longest note, were it all emoji.
        maxLength={2 * MAX_NOTE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && <IconButton look="bare" label="Clear search" glyph={X} onPress={() => onChange('')} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 0,
    borderRadius: corner.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
