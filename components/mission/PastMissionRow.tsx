import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { rowStyles } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { useNow, useTrackerState } from '@/hooks/useTracker';
import { totalUpTo } from '@/lib/domain/entries/ledger';
import { ledgerOf } from '@/lib/domain/missions/books';
import { missionDates, resultOf } from '@/lib/domain/missions/mission';
import type { Mission } from '@/lib/domain/records/records';
import type { Money } from '@/lib/domain/text/format';
import { isolated } from '@/lib/domain/text/text';

const INKS = { Completed: 'green', Missed: 'red', 'Ended early': 'muted' } as const;

export function PastMissionRow({ mission }: { mission: Mission }) {
  const ledger = useTrackerState((state) => ledgerOf(state, mission.id));
  const format = useFormat();
  const now = useNow();
  const money: Money = (minor) => format.money(minor, mission.currency);
  const result = resultOf(mission, ledger, now);

  return (
    <Card accessible testID="past-mission-row" style={styles.card}>
      <Text variant="strong">{isolated(mission.name)}</Text>
      <View style={rowStyles.line}>
        <Text variant="meta" color="muted">
          {missionDates(mission, format, now)}
        </Text>
        <Text variant="control" color={INKS[result]}>
          {result}
        </Text>
      </View>
      <Figure variant="smallMoney">{`${money(totalUpTo(ledger, now))} of ${money(mission.targetMinor)}`}</Figure>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, padding: space.lg, marginBottom: space.sm } });
