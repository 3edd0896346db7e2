import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, typography } from '../styles/theme';
import FieldFrame from './FieldFrame';
import Text, { getMaxFontScale } from './Text';

/**
 * A text input bound to react-hook-form by `control`, `name` and `rules`. `variant` is a key of
 * `typography`. Other props go to TextInput.
 */
export default function TextField({
  control,
  name,
  rules,
  label,
  icon,
  prefix,
  hasErrorMessage,
  variant = 'body',
  style,
  ...inputProps
}) {
  const { field, fieldState } = useController({ control, name, rules });
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  const { fontSize, fontWeight, lineHeight } = typography[variant];

  return (
    <FieldFrame
      accessible={false}
      tabIndex={-1}
      label={label}
      icon={icon}
      errorMessage={fieldState.error?.message}
      hasErrorMessage={hasErrorMessage}
      isFocused={isFocused}
      onPress={() => inputRef.current.focus()}
      style={style}
    >
      <View style={styles.value}>
        {prefix && (
          <Text aria-hidden variant={variant} color={field.value ? 'text' : 'textSecondary'}>
            {prefix}
          </Text>
        )}
        <TextInput
          ref={(input) => {
            inputRef.current = input;
            field.ref(input);
          }}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          // iOS adds a Done bar to a number pad, which has no return key, only when this is set.
          enterKeyHint="done"
          keyboardAppearance="dark"
          maxFontSizeMultiplier={getMaxFontScale(variant)}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          style={[styles.input, { fontSize, fontWeight, minHeight: lineHeight }]}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flexDirection: 'row', alignItems: 'center' },
  // The frame shows the focus, so the input needs no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    padding: 0,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
