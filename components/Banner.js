import { StyleSheet, View } from 'react-native';

import { spacing, tones } from '../styles/theme';
import Button from './Button';
import Card from './Card';
import Icon from './Icon';
import LiveRegion from './LiveRegion';
import Text from './Text';

/**
 * An inline notice. `tone` is a key of `tones`. `onPress` makes the whole banner a button;
 * `actionLabel` with `onAction` adds a link beneath the text instead. With `isAnnounced`, a screen
 * reader speaks the text when it appears.
 */
export default function Banner({
  icon,
  title,
  message,
  tone = 'neutral',
  onPress,
  actionLabel,
  onAction,
  isAnnounced = false,
}) {
  const { color, faintBackground, border } = tones[tone];
  const toneStyle = tone !== 'neutral' && { backgroundColor: faintBackground, borderColor: border };
  const text = (
    <>
      {Boolean(title) && <Text variant="bodyStrong">{title}</Text>}
      {Boolean(message) && (
        <Text variant="label" color={title || tone === 'neutral' ? 'textSecondary' : 'text'}>
          {message}
        </Text>
      )}
    </>
  );
  return (
    <Card onPress={onPress} style={[styles.banner, toneStyle, actionLabel && styles.withAction]}>
      <Icon name={icon} size={22} color={color} />
      <View style={styles.content}>
        {isAnnounced ? (
          <LiveRegion announcement={[title, message].filter(Boolean).join('. ')}>{text}</LiveRegion>
        ) : (
          text
        )}
        {actionLabel && (
          <Button
            isCompact
            variant="link"
            label={actionLabel}
            onPress={onAction}
            style={styles.action}
          />
        )}
      </View>
      {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  withAction: { alignItems: 'flex-start', paddingTop: 14, paddingBottom: 2 },
  content: { flex: 1 },
  action: { alignSelf: 'flex-start', paddingHorizontal: 0, borderWidth: 0 },
});
