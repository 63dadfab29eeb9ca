import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/Field';
import { goBack } from '@/components/ui/navigation';
import { ScreenSheet, sheetStyles } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useSlowAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useTracker';

const WORD = 'DELETE';

export function DeleteAllSheet() {
  const { dataFiles } = useServices();
  const { busy, run } = useSlowAction();
  const [typed, setTyped] = useState('');

  return (
    <ScreenSheet title="Delete all data">
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={sheetStyles.body}>
        <Text variant="caption">
          Every mission, entry, note and reminder on this device will be erased. This cannot be undone, so
          save a backup first if you may want them again.
        </Text>
        <TextField
          autoFocus
          testID="delete-all-word"
          label={`Type ${WORD} to confirm`}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
        />
      </ScrollView>
      <View style={sheetStyles.footer}>
        <Button
          testID="confirm"
          look="destructive"
          label="Delete everything"
          disabled={typed.trim() !== WORD}
          busy={busy}
          onPress={() => run(dataFiles.deleteAll)}
        />
        <Button testID="cancel" look="secondary" label="Cancel" onPress={goBack} />
      </View>
    </ScreenSheet>
  );
}
