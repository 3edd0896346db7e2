import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useFocusedInputScroll from '../hooks/useFocusedInputScroll';
import useIsNarrow, { MINIMAL_WIDTH } from '../hooks/useIsNarrow';
import useRefreshControl from '../hooks/useRefreshControl';
import { colors, spacing } from '../styles/theme';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of every signed-in screen: header, safe areas, keyboard avoidance and a pinned `footer`.
 * `onRefresh` returns a promise and enables pull to refresh. `isScrollable` is false while the
 * content scrolls itself, as CardList does; an error state in its place does not.
 */
export default function Screen({
  title,
  headerAction,
  footer,
  onRefresh,
  isScrollable = true,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isTab = useNavigation().getState().type === 'tab';
  const refreshControl = useRefreshControl(onRefresh);
  const scrollProps = useFocusedInputScroll();
  // With very large text, a pinned footer and the keyboard would leave no room for a field.
  const isFooterInline = useIsNarrow(MINIMAL_WIDTH) && isScrollable;

  return (
    // The tab bar covers the bottom inset on a tab.
    <View style={[styles.screen, { paddingBottom: isTab ? 0 : insets.bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={[styles.fill, { paddingTop: insets.top }]}>
        <ScreenHeader title={title} action={headerAction} isTab={isTab} />
        {isScrollable ? (
          <ScrollView
            {...scrollProps}
            refreshControl={refreshControl}
            contentContainerStyle={styles.scrollContent}
          >
            {children}
            {footer && isFooterInline && <View style={styles.inlineFooter}>{footer}</View>}
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content]}>{children}</View>
        )}
        {footer && !isFooterInline && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const content = { gap: spacing.md, paddingHorizontal: spacing.screen };

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  content,
  scrollContent: { ...content, flexGrow: 1, paddingBottom: spacing.screen },
  inlineFooter: { gap: spacing.sm, marginTop: 'auto' },
  footer: { ...content, gap: spacing.sm, paddingVertical: spacing.md },
});
