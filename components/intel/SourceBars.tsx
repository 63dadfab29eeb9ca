import { useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';
import { Drawing } from '@/components/drawing/Drawing';
import { bar } from '@/components/drawing/shapes';
import { Figure } from '@/components/ui/Figure';
import { rowStyles } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { useMoney } from '@/hooks/useLocale';
import { sum } from '@/lib/domain/money/arithmetic';
import type { SourceShare } from '@/lib/domain/pace/statistics';

const THICKNESS = 8;

/** One canvas lies behind all the rows, and draws a bar along the foot of each. */
export function SourceBars({ shares }: { shares: SourceShare[] }) {
  const money = useMoney();
  const [rows, setRows] = useState<Record<number, LayoutRectangle>>({});
  const width = rows[0]?.width ?? 0;
  const heights = shares.map((_, index) => rows[index]?.height ?? 0);

  const shapes = shares.flatMap(({ percent }, index) => {
    const top = sum(heights.slice(0, index + 1)) - THICKNESS;
    return [
      { path: bar(0, top, width, THICKNESS), color: colors.raised },
      { path: bar(0, top, Math.max(2, (width * percent) / 100), THICKNESS), color: colors.green },
    ];
  });

  return (
    <View style={styles.bars}>
      <View style={StyleSheet.absoluteFill}>
        {width > 0 && <Drawing width={width} height={sum(heights)} shapes={shapes} />}
      </View>
      {shares.map(({ source, amountMinor, percent }, index) => (
        <View
          key={index}
          accessible
          testID="source-row"
          style={[rowStyles.line, styles.row]}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 && setRows((known) => ({ ...known, [index]: layout }))
          }
        >
          <Text variant="control">
            {source} <Text variant="caption" color="muted">{`${percent}%`}</Text>
          </Text>
          <Figure variant="smallMoney">{money(amountMinor)}</Figure>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { marginTop: -space.lg },
  row: { paddingTop: space.lg, paddingBottom: THICKNESS + space.sm },
});
