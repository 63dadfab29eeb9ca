import { StyleSheet, View, type ViewProps } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { rowStyles } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { useTrackerState } from '@/hooks/useTracker';
import type { Totals } from '@/lib/domain/entries/history';
import type { Day } from '@/lib/domain/time/calendar';

interface TotalsLineProps extends ViewProps {
  label: string;
  totals: Totals | undefined;
}

export function TotalsLine({ label, totals, style, ...props }: TotalsLineProps) {
  const format = useFormat();
  const [due, upcoming] = [totals?.due, totals?.upcoming].map((part) =>
    part?.map(({ amountMinor, currency }) => format.money(amountMinor, currency)).join(' + '),
  );
  return (
    <View {...props} style={[rowStyles.line, styles.line, style]}>
      <Text variant="label" color="muted" style={styles.label}>
        {label}
      </Text>
      {Boolean(due) && <Figure variant="smallMoney">{due}</Figure>}
      {Boolean(upcoming) && <Figure variant="meta" color="amber">{`${upcoming} upcoming`}</Figure>}
    </View>
  );
}

export function DayHeading({ day, totals }: { day: Day; totals: Totals }) {
  const format = useFormat();
  const label = useTrackerState((state) => format.day(day, state.now));
  return (
    <TotalsLine
      accessible
      role="heading"
      testID="day-heading"
      label={label}
      totals={totals}
      style={styles.day}
    />
  );
}

const styles = StyleSheet.create({
  line: { minHeight: 18 },
  label: { flexGrow: 1 },
  day: { paddingTop: space.lg, paddingBottom: space.sm },
});
