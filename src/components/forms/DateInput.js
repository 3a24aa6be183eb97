import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import { getInputFrameStyle } from './inputStyles';
import ThemedDatePicker from './ThemedDatePicker';

/**
 * A button that shows `text` and opens the platform's picker. `mode` is 'date' or 'datetime'.
 * `instant` and the argument of `onChange` are instants; without a value the picker starts at now.
 */
export default function DateInput({ label, text, mode, instant, hasError, onChange }) {
  const { colors } = useTheme();
  const [openedAt, setOpenedAt] = useState(null);
  const [previousInstant, setPreviousInstant] = useState(instant);
  const isOpen = openedAt !== null;

  // An open iOS picker fills an empty field, so clearing the value closes it.
  if (instant !== previousInstant) {
    setPreviousInstant(instant);
    setOpenedAt(instant === null ? null : openedAt);
  }

  function handlePress() {
    Keyboard.dismiss();
    setOpenedAt(isOpen ? null : Date.now());
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        aria-expanded={isOpen}
        onPress={handlePress}
        style={getInputFrameStyle(colors, { isActive: isOpen, hasError })}
      >
        <Icon name={mode === 'date' ? 'calendar-outline' : 'clock-outline'} />
        <AppText color={instant === null ? 'textMuted' : 'text'} isTabular style={styles.text}>
          {text}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isOpen && (
        <ThemedDatePicker
          label={label}
          mode={mode}
          instant={instant ?? openedAt}
          hasValue={instant !== null}
          onChange={onChange}
          onClose={() => setOpenedAt(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
