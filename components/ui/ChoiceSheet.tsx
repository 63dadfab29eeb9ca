import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { corner, space } from '@/constants/layout';
import { CURRENCY_CODES } from '@/lib/domain/money/currencies';
import { Icon } from './Icon';
import { RowWords } from './Row';
import { PickerSheet, ScreenSheet, sheetStyles } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceSheetProps<Value> {
  title: string;
  choices: readonly { value: Value; label: string; hint?: string; testID?: string }[];
  chosen: Value;
  onChoose: (value: Value) => void;
  onClose: () => void;
  search?: ReactNode;
}

export function ChoiceSheet<Value>({
  title,
  choices,
  chosen,
  onChoose,
  onClose,
  search,
}: ChoiceSheetProps<Value>) {
  function choose(value: Value) {
    onClose();
    onChoose(value);
  }

  const Container = search ? ScreenSheet : PickerSheet;
  return (
    <Container title={title} onClose={onClose} tall={search !== undefined}>
      <View style={sheetStyles.body}>{search}</View>
      <FlatList
        data={choices}
        // Every currency, so that a keyboard can reach each at once.
        initialNumToRender={CURRENCY_CODES.length}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[sheetStyles.body, styles.list]}
        ListEmptyComponent={<Text color="muted">Nothing matches. Try another word.</Text>}
        renderItem={({ item: { value, label, hint, testID } }) => (
          <Touchable
            testID={testID}
            role="radio"
            aria-checked={value === chosen}
            onPress={() => choose(value)}
            style={[styles.choice, value === chosen && styles.chosen]}
          >
            <RowWords label={label} hint={hint} />
            {value === chosen && <Icon glyph={Check} color="green" bold />}
          </Touchable>
        )}
      />
    </Container>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  choice: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corner.key,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  chosen: { borderColor: colors.green },
});
