import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../styles/theme';
import Card from './Card';
import RowGroup from './RowGroup';

const MIN_HEIGHT_WITH_BODY = 170;

/** A grey block in place of a line of text or a picture. */
export function SkeletonBlock({ width = '100%', height = 14, radius = 6 }) {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** A card of the given `height` with the outline of a caption, a figure and, if tall, a body. */
export function SkeletonCard({ height = 120, isAccent = false }) {
  return (
    <Card isAccent={isAccent} style={[styles.lines, { height }]}>
      <SkeletonBlock width="35%" height={12} />
      <SkeletonBlock width="60%" height={28} />
      {height >= MIN_HEIGHT_WITH_BODY && <View style={[styles.block, styles.body]} />}
    </Card>
  );
}

/** The outline of `rowCount` list rows. */
export function SkeletonRows({ rowCount = 4, isAccent = false }) {
  return (
    <RowGroup isAccent={isAccent}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={40} height={40} radius={radii.full} />
          <View style={[styles.lines, styles.rowLabels]}>
            <SkeletonBlock width="55%" />
            <SkeletonBlock width="35%" height={10} />
          </View>
          <SkeletonBlock width={56} />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.divider },
  body: { flex: 1, marginTop: spacing.sm, borderRadius: radii.control },
  lines: { gap: spacing.sm },
  row: { height: 66, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rowLabels: { flex: 1 },
});
