import { StyleSheet, View, type ViewProps } from 'react-native';
import { rowStyles } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { space } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { useTrackerState } from '@/hooks/useTracker';
import type { Day } from '@/lib/domain/calendar';
import type { CurrencyTotal } from '@/lib/domain/history';

interface TotalsLineProps extends ViewProps {
  label: string;
  totals: CurrencyTotal[];
  color: ColorName;
}

export function TotalsLine({ label, totals, color, style, ...props }: TotalsLineProps) {
  const format = useFormat();
  return (
    <View {...props} style={[rowStyles.line, style]}>
      <Text variant="label" color={color}>
        {label}
      </Text>
      <Text variant="smallMoney" color={color}>
        {totals.map(({ amountMinor, currency }) => format.money(amountMinor, currency)).join(' + ')}
      </Text>
    </View>
  );
}

export function DayHeading({ day, totals }: { day: Day; totals: CurrencyTotal[] }) {
  const format = useFormat();
  const label = useTrackerState((state) => format.day(day, state.now));
  return (
    <TotalsLine
      accessible
      role="heading"
      testID="day-heading"
      label={label}
      totals={totals}
      color="muted"
      style={styles.day}
    />
  );
}

const styles = StyleSheet.create({ day: { paddingTop: space.lg, paddingBottom: space.sm } });
