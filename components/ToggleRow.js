import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../styles/theme';
import ListRow from './ListRow';

/** A ListRow that is one switch, so the whole row is its touch target. */
export default function ToggleRow({ title, isOn, onChange, ...rowProps }) {
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={rowProps.subtitle}
      title={title}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radii.full, backgroundColor: colors.track },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.full, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onPrimary },
});
