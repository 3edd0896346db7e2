import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../styles/theme';
import Button from './Button';
import IconDisc from './IconDisc';
import Overlay from './Overlay';
import Text from './Text';

/** A centred dialog. `children` go between the message and the buttons. */
export default function Dialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  onConfirm,
  dismissLabel = 'Cancel',
  onDismiss,
  isDestructive = false,
  isLoading = false,
  children,
}) {
  const insets = useSafeAreaInsets();

  // A keyboard that stayed open would cover the buttons.
  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  return (
    <Overlay isVisible={isVisible} onDismiss={onDismiss}>
      <View style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.centre}>
          <View accessibilityViewIsModal onAccessibilityEscape={onDismiss} style={styles.dialog}>
            <View style={styles.summary}>
              {icon && (
                <IconDisc icon={icon} tone={isDestructive ? 'error' : 'primary'} size={64} />
              )}
              <Text role="heading" variant="figure" align="center">
                {title}
              </Text>
              {Boolean(message) && (
                <Text color="textSecondary" align="center">
                  {message}
                </Text>
              )}
            </View>
            {children}
            {confirmLabel && (
              <Button
                label={confirmLabel}
                variant={isDestructive ? 'destructive' : 'primary'}
                isLoading={isLoading}
                onPress={onConfirm}
              />
            )}
            <Button label={dismissLabel} variant="secondary" onPress={onDismiss} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.screen },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.screen,
    borderRadius: radii.accentCard,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  summary: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.md },
});
