import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { getAdapters } from '../adapters/registry';
import { colors, spacing } from '../styles/theme';
import Card from './Card';
import Icon from './Icon';
import Text from './Text';

// Clears the tab bar, and the pinned button of a stack screen.
const BOTTOM_OFFSET = 84;

function ToastCard({ icon, color, message }) {
  return (
    <Card style={styles.toast}>
      <Icon name={icon} size={22} color={color} />
      <Text variant="bodyStrong" style={styles.message}>
        {message}
      </Text>
    </Card>
  );
}

const TOAST_CONFIG = {
  success: ({ text1 }) => <ToastCard icon="checkmark-circle" color="success" message={text1} />,
  error: ({ text1 }) => <ToastCard icon="alert-circle" color="error" message={text1} />,
};

function showToast(type, message) {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Confirms an action with a toast and a haptic. */
export function showSuccessToast(message) {
  getAdapters().haptics.notifySuccess();
  showToast('success', message);
}

export function showErrorToast(message) {
  showToast('error', message);
}

/** Draws the toasts. Rendered once, above the navigator. */
export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + BOTTOM_OFFSET} />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderColor: colors.borderStrong,
    backgroundColor: colors.border,
  },
  message: { flexShrink: 1 },
});
