import { LinearGradient } from 'expo-linear-gradient';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { GUTTER, space, TAB_BAR_HEIGHT } from '@/constants/layout';
import { IconButton } from './Button';
import { FittedLine } from './FittedLine';
import { Rise } from './motion';
import { goBack } from './navigation';

const TALL_SCREEN = 820;

/** The room that the status bar and the floating tab bar take from a tab. */
export function useTabInsets() {
  const { top, bottom } = useSafeAreaInsets();
  const belowBar = Math.max(bottom, space.md);
  const isTall = useWindowDimensions().height - top - bottom >= TALL_SCREEN;
  return { top, isTall, belowBar, aboveBar: belowBar + TAB_BAR_HEIGHT + space.md };
}

export function PageTitle({ children, back }: { children: string; back?: boolean }) {
  return (
    <View style={styles.titleRow}>
      {back && <IconButton testID="back" label="Back" glyph={ChevronLeft} onPress={goBack} />}
      <FittedLine role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {children}
      </FittedLine>
    </View>
  );
}

interface PageProps {
  children: ReactNode;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
}

export function TabPage({ children, footer }: PageProps) {
  const { top, aboveBar, isTall } = useTabInsets();
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <ScrollView
        contentContainerStyle={[
          styles.content,
          !isTall && styles.dense,
          !footer && { paddingBottom: aboveBar + space.md },
        ]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, { paddingBottom: aboveBar }]}>{footer}</View>}
    </View>
  );
}

function PageFrame({ children, footer, glow }: PageProps & { glow?: boolean }) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.page}>
      {glow && <LinearGradient colors={[colors.greenTint, colors.greenClear]} style={styles.glow} />}
      <Rise style={[styles.page, { paddingTop: top, paddingBottom: bottom + space.md }]}>
        {children}
        <View style={styles.footer}>{footer}</View>
      </Rise>
    </KeyboardAvoidingView>
  );
}

/** A full screen outside the tabs. */
export function Page({
  children,
  scrollRef,
  ...frame
}: PageProps & { glow?: boolean; scrollRef?: Ref<ScrollView> }) {
  return (
    <PageFrame {...frame}>
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
    </PageFrame>
  );
}

interface ListPageProps<Item> extends PageProps {
  items: readonly Item[];
  renderItem: (item: Item) => ReactElement;
}

/** A page whose children head a list, of which only the rows in view are drawn. */
export function ListPage<Item extends { id: string }>({
  items,
  renderItem,
  children,
  footer,
}: ListPageProps<Item>) {
  return (
    <PageFrame footer={footer}>
      <FlatList
        data={items}
        renderItem={({ item }) => renderItem(item)}
        windowSize={5}
        ListHeaderComponent={<View style={styles.listHeader}>{children}</View>}
        contentContainerStyle={styles.list}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: GUTTER, paddingBottom: space.sm },
  list: { padding: GUTTER },
  listHeader: { gap: space.lg, paddingBottom: space.lg },
  dense: { gap: space.md },
  footer: { gap: space.sm, paddingHorizontal: GUTTER, paddingTop: space.sm },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 360 },
});
