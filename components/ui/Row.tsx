import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { Problem } from './Field';
import { type Glyph, Icon, IconWell } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  glyph: Glyph;
  label: string;
  hint?: string;
  destructive?: boolean;
}

export function RowWords({ label, hint, destructive }: Omit<RowProps, 'glyph'>) {
  return (
    <View style={rowStyles.words}>
      <Text variant="strong" color={destructive ? 'red' : 'text'}>
        {label}
      </Text>
      {hint !== undefined && (
        <Text variant="meta" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

function RowContent({ glyph, label, hint, destructive }: RowProps) {
  return (
    <>
      <IconWell
        glyph={glyph}
        color={destructive ? 'red' : 'muted'}
        fill={destructive ? 'redTint' : 'raised'}
      />
      <RowWords label={label} hint={hint} destructive={destructive} />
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
  problem?: string;
  testID?: string;
}

export function ActionRow({ onPress, busy, problem, testID, ...content }: ActionRowProps) {
  return (
    <>
      <Touchable testID={testID} onPress={onPress} aria-busy={busy} style={rowStyles.row}>
        <RowContent {...content} />
        {busy ? (
          <ActivityIndicator aria-label="Working" color={colors.green} />
        ) : (
          <Icon glyph={ChevronRight} />
        )}
      </Touchable>
      {problem !== undefined && (
        <RowDetail>
          <Problem>{problem}</Problem>
        </RowDetail>
      )}
    </>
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
