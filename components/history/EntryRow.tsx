import { StyleSheet, Text as Span, View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { IconWell } from '@/components/ui/Icon';
import { openEntry } from '@/components/ui/navigation';
import { rowStyles } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/colors';
import { corner, space } from '@/constants/layout';
import { useFormat } from '@/hooks/useLocale';
import { excerptOf, type Run, splitByMatches } from '@/lib/domain/entries/highlight';
import type { HistoryRow } from '@/lib/domain/entries/history';
import { matchesAmount, type SearchTerm } from '@/lib/domain/entries/search';
import { isCurrent } from '@/lib/domain/records/records';
import { isolated } from '@/lib/domain/text/text';
import { SOURCE_GLYPHS } from './sourceGlyphs';

const highlighted = (runs: Run[]) =>
  runs.map(({ text, matched }, index) =>
    matched ? (
      <Span key={index} testID="match" style={styles.match}>
        {text}
      </Span>
    ) : (
      text
    ),
  );

export function EntryRow({
  row,
  terms,
}: {
  row: Extract<HistoryRow, { kind: 'entry' }>;
  terms: SearchTerm[];
}) {
  const { entry, mission, upcoming, opensDay, closesDay } = row;
  const format = useFormat();
  const title = splitByMatches(entry.note ?? entry.source, terms);
  const titleMatches = title.some(({ matched }) => matched);

  return (
    <Touchable
      testID="entry-row"
      onPress={() => openEntry(entry.id)}
      style={[rowStyles.row, styles.row, opensDay && styles.first, closesDay && styles.last]}
    >
      <IconWell glyph={SOURCE_GLYPHS[entry.source]} size={40} square />
      <View style={[rowStyles.words, rowStyles.line]}>
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={titleMatches ? undefined : 2} style={styles.title}>
            {highlighted(titleMatches ? excerptOf(title) : title)}
          </Text>
          <Text variant="meta" color="muted">
            {entry.note !== null && [highlighted(splitByMatches(entry.source, terms)), ' · ']}
            {format.time(entry.occurredAt)}
            {upcoming && <Span style={styles.upcoming}> · Upcoming</Span>}
          </Text>
          {!isCurrent(mission) && (
            <Text variant="small" color="muted">{`Earlier mission: ${isolated(mission.name)}`}</Text>
          )}
        </View>
        <Figure
          color="green"
          style={matchesAmount(terms, entry.amountMinor, mission.currency) && styles.match}
        >
          {format.money(entry.amountMinor, mission.currency)}
        </Figure>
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
  title: { fontSize: 15, textAlign: 'left', writingDirection: 'auto' },
  upcoming: { color: colors.amber },
  match: { color: colors.green, backgroundColor: colors.greenTint },
});
