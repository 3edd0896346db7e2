import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useFocusedInputScroll from '../hooks/useFocusedInputScroll';
import useRefreshControl from '../hooks/useRefreshControl';
import { colors, spacing } from '../styles/theme';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of every signed-in screen: header, safe areas, keyboard avoidance and a pinned `footer`.
 * `onRefresh` returns a promise and enables pull to refresh. Pass `isScrollable={false}` when the
 * content scrolls itself, as CardList does.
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
          </ScrollView>
        ) : (
          <View style={[styles.fill, styles.content]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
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
  footer: { ...content, gap: spacing.sm, paddingVertical: spacing.md },
});
