import { Pressable, StyleSheet } from 'react-native';
import { useDoublePressGuard } from '../../hooks/useDoublePressGuard';

/** A pressable with feedback. It ignores the second press of a double tap unless `isRepeatable`. */
export default function Touchable({ onPress, isRepeatable = false, disabled, style, ...props }) {
  const handleSinglePress = useDoublePressGuard(onPress);

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={isRepeatable ? () => onPress() : handleSinglePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
