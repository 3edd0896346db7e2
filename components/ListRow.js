import { StyleSheet, View } from 'react-native';

import useIsNarrow, { MINIMAL_WIDTH } from '../hooks/useIsNarrow';
import { spacing } from '../styles/theme';
import Icon from './Icon';
import IconDisc from './IconDisc';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row for RowGroup or CardList. `value` is text at the right edge, with `trailing` beneath it.
 * A pressable row with neither shows a chevron.
 */
export default function ListRow({
  icon,
  tone,
  title,
  titleColor,
  subtitle,
  value,
  trailing,
  onPress,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  // With large text, an icon or a value would leave the labels too little room to keep words whole.
  const isMinimal = useIsNarrow(MINIMAL_WIDTH);
  const isStacked = isMinimal && Boolean(value);
  const trailingContent = Boolean(value || trailing) && (
    <View style={isStacked ? styles.stackedTrailing : styles.trailing}>
      {Boolean(value) && <Text variant="bodyStrong">{value}</Text>}
      {trailing}
    </View>
  );
  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
      {icon && !isMinimal && <IconDisc icon={icon} tone={tone} />}
      <View style={styles.labels}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {isStacked && trailingContent}
      </View>
      {!isStacked && trailingContent}
      {onPress && !trailingContent && (
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
  stackedTrailing: { alignItems: 'flex-start', gap: spacing.xs, marginTop: spacing.xs },
  trailing: { maxWidth: '55%', alignItems: 'flex-end', gap: spacing.xs },
});
