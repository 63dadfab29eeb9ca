import { StyleSheet, View } from 'react-native';
import { Announcement, Problem } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';

interface EntryMessageProps {
  problem: string | undefined;
  /** What "Save and add another" has just stored. */
  saved: string | undefined;
  remark: string | undefined;
  /** While it is empty, so that nothing moves when it speaks. */
  keepsRoom: boolean;
}

/** One line under the amount. */
export function EntryMessage({ problem, saved, remark, keepsRoom }: EntryMessageProps) {
  if (!(keepsRoom || problem || saved || remark)) return null;
  return (
    <View style={keepsRoom && styles.room}>
      {problem ? (
        <Problem testID="entry-error" variant="small" centered>
          {problem}
        </Problem>
      ) : saved ? (
        <Announcement testID="toast" variant="control" color="green" centered>
          {saved}
        </Announcement>
      ) : (
        <Text variant="small" color="amber" centered>
          {remark}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ room: { minHeight: 30, justifyContent: 'center' } });
