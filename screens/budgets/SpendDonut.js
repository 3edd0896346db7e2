import { StyleSheet, View } from 'react-native';
import { ProgressRing } from 'react-native-chart-kit/v2';

import Text from '../../components/Text';
import { colors } from '../../styles/theme';

const STROKE_WIDTH = 12;
// ProgressRing draws on a canvas of at least this size, so a smaller ring is centred in it.
const CANVAS_SIZE = 120;
const RING_THEME = { background: 'transparent', grid: colors.track };

/** A ring filled to `percent`, which may exceed 100. `color` is a key of `colors`. */
export default function SpendDonut({ percent, color, size }) {
  return (
    <View style={[styles.centre, { width: size, height: size }]}>
      <ProgressRing
        accessibilityLabel={`${percent}% of your budgets spent`}
        value={Math.min(percent, 100) / 100}
        color={colors[color]}
        width={CANVAS_SIZE}
        height={CANVAS_SIZE}
        radius={(size - STROKE_WIDTH) / 2}
        strokeWidth={STROKE_WIDTH}
        theme={RING_THEME}
      />
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.centre]}>
        <Text variant="figure" allowFontScaling={false}>{`${percent}%`}</Text>
        <Text variant="caption" color="textSecondary" allowFontScaling={false}>
          spent
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
});
