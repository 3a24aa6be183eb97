import { useContext, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FONT_SIZES, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { InputFocusContext } from './FormScrollView';
import { getInputFrameStyle } from './inputStyles';

/** A themed TextInput. `trailing` is shown inside the outline. */
export default function Input({ label, hasError, trailing, onBlur, style, ...inputProps }) {
  const { colors, scheme } = useTheme();
  const [isActive, setIsActive] = useState(false);
  const frameRef = useRef(null);
  const { setFocusedFrame, revealFocusedInput } = useContext(InputFocusContext);

  return (
    <View
      ref={frameRef}
      onLayout={() => isActive && revealFocusedInput()}
      style={getInputFrameStyle(colors, { isActive, hasError })}
    >
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        onFocus={() => {
          setIsActive(true);
          setFocusedFrame(frameRef.current);
        }}
        onBlur={() => {
          setIsActive(false);
          setFocusedFrame((frame) => (frame === frameRef.current ? null : frame));
          onBlur?.();
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    padding: 0,
    fontSize: FONT_SIZES.body,
    // The frame shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 68,
    maxHeight: 140,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
