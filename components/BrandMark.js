import Svg, { Path, Rect } from 'react-native-svg';

import mark from '../constants/brandMark.json';
import { colors } from '../styles/theme';

/** The Novalane mark: an N whose diagonal is a road. */
export default function BrandMark({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${mark.size} ${mark.size}`}>
      <Rect width={mark.size} height={mark.size} rx={mark.cornerRadius} fill={colors.primary} />
      <Path
        d={mark.letterPath}
        fill="none"
        stroke={colors.surfaceAccent}
        strokeWidth={mark.letterWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path
        d={mark.roadPath}
        stroke={colors.primary}
        strokeWidth={mark.roadWidth}
        strokeDasharray={mark.roadDashes}
      />
    </Svg>
  );
}
