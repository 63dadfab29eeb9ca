import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Figure } from '@/components/ui/Figure';
import { Icon } from '@/components/ui/Icon';
import { rowStyles } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { space, TOUCH_TARGET } from '@/constants/layout';

interface CardLinkProps extends TouchableProps {
  label: string;
  amount?: string;
}

/** The foot of a card, which opens what it names. */
export function CardLink({ label, amount, ...props }: CardLinkProps) {
  return (
    <Touchable {...props} style={[rowStyles.row, styles.link]}>
      <View style={[rowStyles.words, rowStyles.line]}>
        <Text variant="meta" color="muted">
          {label}
        </Text>
        {amount !== undefined && <Figure variant="smallMoney">{amount}</Figure>}
      </View>
      <Icon glyph={ChevronRight} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: TOUCH_TARGET + 1, gap: space.xs, paddingVertical: space.xs, paddingRight: space.md },
});
