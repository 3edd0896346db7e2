import Ionicons from '@expo/vector-icons/Ionicons';

import { colors } from '../styles/theme';

/** A decorative Ionicons glyph. `color` is a key of `colors` or a value from the theme. */
export default function Icon({ name, size = 20, color = 'text', style }) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={colors[color] ?? color} style={style} />
  );
}
