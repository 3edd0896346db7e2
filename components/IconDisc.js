import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../styles/theme';
import Icon from './Icon';

/** An icon on a tinted circle. `tone` is a key of `tones`. */
export default function IconDisc({ icon, tone = 'primary', size = 40, hasOutline = false }) {
  const { color, background } = tones[tone];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: background },
        hasOutline && { borderWidth: 1, borderColor: color },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
