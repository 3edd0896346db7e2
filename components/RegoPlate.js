import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../styles/theme';
import Icon from './Icon';
import Text from './Text';

/** A registration number drawn as a number plate, with an optional `icon` after it. */
export default function RegoPlate({ rego, icon }) {
  return (
    <View style={styles.plate}>
      <Text variant="labelStrong" maxFontSizeMultiplier={1.3} style={styles.rego}>
        {rego}
      </Text>
      {icon && <Icon name={icon} size={14} color="primary" />}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.text,
  },
  rego: { fontSize: 13, letterSpacing: 0.8 },
});
