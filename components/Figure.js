import { StyleSheet, View } from 'react-native';

import Text from './Text';

/** A caption above a value, with an optional note below. A screen reader reads them together. */
export default function Figure({ label, value, note, variant = 'figure', color, align, style }) {
  return (
    <View accessible style={[styles.figure, style]}>
      <Text variant="caption" color="textSecondary" align={align}>
        {label}
      </Text>
      <Text variant={variant} color={color} align={align}>
        {value}
      </Text>
      {Boolean(note) && (
        <Text variant="caption" color="textSecondary" align={align}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
});
