import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { colors } from '../styles/theme';
import { clampValue } from '../utils/numbers';

const HEIGHT = 14;
const BAR = { y: 3, height: 8, rx: 4 };

/** `percent` and `markerPercent` run from 0 to 100; `color` is a key of `colors`. */
export default function ProgressBar({ label, percent, markerPercent, color = 'primary' }) {
  const filledPercent = clampValue(percent, 0, 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filledPercent)}
    >
      <Svg width="100%" height={HEIGHT}>
        <Rect {...BAR} width="100%" fill={colors.track} />
        <Rect {...BAR} width={`${filledPercent}%`} fill={colors[color]} />
        {markerPercent !== undefined && (
          <Rect
            x={`${clampValue(markerPercent, 0, 99)}%`}
            width={2}
            height={HEIGHT}
            rx={1}
            fill={colors.text}
          />
        )}
      </Svg>
    </View>
  );
}
