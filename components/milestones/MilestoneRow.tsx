import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { confirm } from '@/components/ui/Dialog';
import { Figure } from '@/components/ui/Figure';
import { IconWell } from '@/components/ui/Icon';
import { rowStyles } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { reportFailure } from '@/hooks/useAction';
import { useFormat, useMoney } from '@/hooks/useLocale';
import { useProgress, useTracker } from '@/hooks/useTracker';
import { instantOfTotal } from '@/lib/domain/entries/ledger';
import { amountToGo } from '@/lib/domain/missions/milestones';
import type { Milestone } from '@/lib/domain/records/records';
import { isolated, quoted } from '@/lib/domain/text/text';

export function MilestoneRow({ milestone, last }: { milestone: Milestone; last: boolean }) {
  const { ledger, pace } = useProgress();
  const { id, label, kind, thresholdMinor, reachedAt } = milestone;
  const tracker = useTracker();
  const format = useFormat();
  const money = useMoney();
  const reached = reachedAt !== null;

  async function askToDelete() {
    const sure = await confirm({
      title: 'Delete this milestone?',
      message: `${quoted(label)} will be removed. Your entries stay as they are.`,
      confirmLabel: 'Delete milestone',
      destructive: true,
      glyph: Trash,
    });
    if (sure) tracker.deleteMilestone(id).catch(reportFailure);
  }

  return (
    <View testID="milestone-row" style={styles.row}>
      <View style={styles.rail}>
        <IconWell
          glyph={reached ? Check : Flag}
          size={32}
          bold
          fill={reached ? 'green' : 'raised'}
          color={reached ? 'onGreen' : 'muted'}
        />
        {!last && <View style={[styles.line, reached && styles.lineReached]} />}
      </View>
      <View style={[rowStyles.words, !last && styles.spaced]}>
        <View style={rowStyles.line}>
          <Text variant="strong">{isolated(label)}</Text>
          <Figure>{money(thresholdMinor)}</Figure>
        </View>
        <View style={rowStyles.line}>
          <Text variant="meta" color={reached ? 'green' : 'muted'}>
            {reached
              ? `Reached ${format.date(instantOfTotal(ledger, thresholdMinor))}`
              : `${money(amountToGo(milestone, pace.earnedMinor))} to go`}
          </Text>
          {kind === 'custom' && (
            <View style={styles.delete}>
              <IconButton look="bare" label={`Delete ${label}`} glyph={Trash} onPress={askToDelete} />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.track },
  lineReached: { backgroundColor: colors.greenGlow },
  delete: { marginVertical: -10, marginRight: -space.md },
  spaced: { paddingBottom: space.xl },
});
