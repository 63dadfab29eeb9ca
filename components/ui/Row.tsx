import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { Figure } from './Figure';
import { type Glyph, Icon, IconWell } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  glyph: Glyph;
  label: string;
  hint?: string;
  amount?: string;
  destructive?: boolean;
}

export function RowWords({ label, hint, amount, destructive }: Omit<RowProps, 'glyph'>) {
  return (
    <View style={rowStyles.words}>
      <Text variant="strong" color={destructive ? 'red' : 'text'}>
        {label}
      </Text>
      {amount !== undefined && <Figure variant="smallMoney">{amount}</Figure>}
      {hint !== undefined && (
        <Text variant="meta" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

function RowContent({ glyph, destructive, ...words }: RowProps) {
  return (
    <>
      <IconWell
        glyph={glyph}
        color={destructive ? 'red' : 'muted'}
        fill={destructive ? 'redTint' : 'raised'}
      />
      <RowWords {...words} destructive={destructive} />
    </>
  );
}

/** A row of a flush card, with a control at its end. */
export function Row({ children, ...content }: RowProps & { children: ReactNode }) {
  return (
    <View style={rowStyles.row}>
      <RowContent {...content} />
      {children}
    </View>
  );
}

/** More of the row above. */
export const RowDetail = ({ children }: { children: ReactNode }) => (
  <View style={styles.detail}>{children}</View>
);

interface ActionRowProps extends RowProps {
  onPress: () => void;
  busy?: boolean;
  testID?: string;
}

export function ActionRow({ onPress, busy, testID, ...content }: ActionRowProps) {
  return (
    <Touchable testID={testID} onPress={onPress} aria-busy={busy} style={rowStyles.row}>
      <RowContent {...content} />
      {busy ? <ActivityIndicator aria-label="Working" color={colors.green} /> : <Icon glyph={ChevronRight} />}
    </Touchable>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    outlineOffset: -3,
  },
  words: { flex: 1, gap: 2 },
  /** Two things at either end, the second dropping beneath when there is no room. */
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});

const styles = StyleSheet.create({
  detail: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
