import { ScrollView, View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { rowStyles } from '@/components/ui/Row';
import { ScreenSheet, sheetStyles } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useMoney } from '@/hooks/useLocale';
import { useProgress } from '@/hooks/useTracker';
import { workingsOf } from '@/lib/domain/pace/workings';

export default function WorkingsSheet() {
  const workings = workingsOf(useProgress(), useMoney());
  return (
    <ScreenSheet title="How it is worked out">
      <ScrollView
        testID="workings"
        tabIndex={0}
        contentContainerStyle={[sheetStyles.body, { gap: space.lg }]}
      >
        {workings.map(({ title, result, sum, meaning }) => (
          <View key={title} style={{ gap: space.xs }}>
            <View style={rowStyles.line}>
              <Text role="heading" variant="strong">
                {title}
              </Text>
              <Figure>{result}</Figure>
            </View>
            <Text variant="caption">{sum}</Text>
            <Text variant="meta" color="muted">
              {meaning}
            </Text>
          </View>
        ))}
      </ScrollView>
    </ScreenSheet>
  );
}
