import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { rowStyles, RowWords } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useFormat, useMoney } from '@/hooks/useLocale';
import { useTrackerState } from '@/hooks/useTracker';
import type { ImportPlan } from '@/lib/domain/files/importPlan';
import { isCurrent, missionOf } from '@/lib/domain/records/records';
import { isolated } from '@/lib/domain/text/text';

const FIRST_ROWS = 5;
const FIRST_LEFT_OUT = 30;

/** The first rows as they were understood, and those left out with their reasons. */
export function ImportRows({ plan: { added, leftOut } }: { plan: ImportPlan }) {
  const missions = useTrackerState((state) => state.missions);
  const format = useFormat();
  const money = useMoney();
  const [shown, setShown] = useState(FIRST_LEFT_OUT);

  function detailsOf(row: (typeof added)[number]) {
    const mission = missionOf(missions, row);
    const place = isCurrent(mission) ? '' : ` · ${isolated(mission.name)}`;
    return `${format.date(row.occurredAt)}, ${format.time(row.occurredAt)} · ${row.source}${place}`;
  }

  return (
    <>
      {added.length > 0 && (
        <Section title="First rows">
          <Card flush>
            {added.slice(0, FIRST_ROWS).map((row, index) => (
              <View key={index} testID="import-row" style={rowStyles.row}>
                <RowWords
                  label={isolated(row.note ?? row.source)}
                  amount={money(row.amountMinor)}
                  hint={detailsOf(row)}
                />
              </View>
            ))}
          </Card>
        </Section>
      )}
      {leftOut.length > 0 && (
        <Section title="Left out">
          {leftOut.slice(0, shown).map(({ line, reason }) => (
            <Text key={line} testID="left-out-row" variant="caption">{`Line ${line}: ${reason}`}</Text>
          ))}
          {leftOut.length > shown && (
            <Button look="secondary" label="Show more" onPress={() => setShown(shown * 4)} />
          )}
        </Section>
      )}
    </>
  );
}
