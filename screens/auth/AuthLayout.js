import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BrandMark from '../../components/BrandMark';
import IconButton from '../../components/IconButton';
import Text from '../../components/Text';
import useFocusedInputScroll from '../../hooks/useFocusedInputScroll';
import useIsKeyboardVisible from '../../hooks/useIsKeyboardVisible';
import { colors, radii, spacing } from '../../styles/theme';

const SHORT_WINDOW_HEIGHT = 700;

/**
 * A navy banner over a rounded black sheet, which sits within reach of the thumb. The banner shrinks
 * on a short phone and while the keyboard is open, which keeps a field and its button in view.
 */
export default function AuthLayout({ title, message, onBack, children }) {
  const insets = useSafeAreaInsets();
  const scrollProps = useFocusedInputScroll();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const isCompact = useIsKeyboardVisible() || isShortWindow;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView bounces={false} {...scrollProps} contentContainerStyle={styles.scrollContent}>
        <View style={[styles.banner, isCompact && styles.compactBanner]}>
          <BrandMark size={isCompact ? 36 : 72} />
          <Text variant={isCompact ? 'figure' : 'title'}>Novalane</Text>
          {!isCompact && (
            <Text color="textSecondary" align="center">
              Your novated lease, at a glance
            </Text>
          )}
          {onBack && (
            <IconButton icon="chevron-back" label="Back" onPress={onBack} style={styles.back} />
          )}
        </View>
        <View
          style={[
            styles.sheet,
            isCompact && styles.expandedSheet,
            { paddingBottom: insets.bottom + spacing.screen },
          ]}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          {children}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBackground: { backgroundColor: colors.surfaceAccent },
  scrollContent: { flexGrow: 1, backgroundColor: colors.surfaceAccent },
  banner: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: 44,
  },
  compactBanner: { flexGrow: 0, flexDirection: 'row', paddingVertical: spacing.md },
  back: { position: 'absolute', top: spacing.sm, left: spacing.sm },
  expandedSheet: { flexGrow: 1 },
  sheet: {
    gap: spacing.md,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
