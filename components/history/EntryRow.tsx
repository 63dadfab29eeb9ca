import { router } from 'expo-router';
import { Text as Span, StyleSheet, View } from 'react-native';
import { IconWell } from '@/components/ui/Icon';
import { rowStyles } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { corner, space } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { useTrackerState } from '@/hooks/useTracker';
import type { HistoryRow } from '@/lib/domain/history';
import { isCurrent } from '@/lib/domain/records';
import { matchesAmount, type SearchTerm, splitByMatches } from '@/lib/domain/search';
import { SOURCE_GLYPHS } from './sourceGlyphs';

function highlighted(text: string, terms: SearchTerm[]) {
  if (terms.length === 0) return text;
  return splitByMatches(text, terms).map((run, index) =>
    run.matched ? (
      <Span key={index} testID="match" style={styles.match}>
        {run.text}
      </Span>
    ) : (
      run.text
    ),
  );
}

export function EntryRow({
  row,
  terms,
}: {
  row: Extract<HistoryRow, { kind: 'entry' }>;
  terms: SearchTerm[];
}) {
  const { entry, mission, opensDay, closesDay } = row;
  const format = useFormat();
  const upcoming = useTrackerState((state) => entry.occurredAt > state.now);

  return (
    <Touchable
      testID="entry-row"
      onPress={() => router.navigate({ pathname: '/entry/[id]', params: { id: entry.id } })}
      style={[rowStyles.row, styles.row, opensDay && styles.first, closesDay && styles.last]}
    >
      <IconWell glyph={SOURCE_GLYPHS[entry.source]} size={40} square />
      <View style={[rowStyles.words, rowStyles.line]}>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2} style={styles.title}>
            {highlighted(entry.note ?? entry.source, terms)}
          </Text>
          <Text variant="meta" color="muted">
            {highlighted(entry.source, terms)}
            {` · ${format.time(entry.occurredAt)}`}
            {upcoming && <Span style={styles.upcoming}> · Upcoming</Span>}
          </Text>
          {!isCurrent(mission) && (
            <Text variant="small" color="muted">{`Earlier mission: ${mission.name}`}</Text>
          )}
        </View>
        <Text
          variant="money"
          color="green"
          style={matchesAmount(terms, entry.amountMinor, mission.currency) && styles.match}
        >
          {format.money(entry.amountMinor, mission.currency)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    paddingHorizontal: space.md,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    backgroundColor: colors.card,
  },
  first: { borderTopLeftRadius: corner.card, borderTopRightRadius: corner.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: corner.card, borderBottomRightRadius: corner.card },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110, gap: 2 },
  title: { fontSize: 15, textAlign: 'left' },
  upcoming: { color: colors.amber },
  match: { color: colors.green, backgroundColor: colors.greenTint },
});
