import { StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { colors, typography } from '../styles/theme';

// Large type is capped so that it still fits a line; body text follows the system setting to 200%.
const LARGE_FONT_SIZE = 24;

/** Returns the `maxFontSizeMultiplier` for `variant`, a key of `typography`. */
export function getMaxFontScale(variant) {
  return typography[variant].fontSize >= LARGE_FONT_SIZE ? 1.4 : 2;
}

/** `variant` is a key of `typography` and `color` a key of `colors`. */
export default function Text({ variant = 'body', color = 'text', align, style, ...textProps }) {
  return (
    <PaperText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        align && { textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
