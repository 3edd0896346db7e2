import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the button role that dims while pressed, or disabled and not busy. */
export default function Touchable({ style, isDisabled = false, ...pressableProps }) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        isDisabled && !pressableProps['aria-busy'] && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
