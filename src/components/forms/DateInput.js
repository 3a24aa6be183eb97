import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { getServices } from '../../services/serviceRegistry';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import { getInputFrameStyle } from './inputStyles';

/**
 * A button that shows `text` and opens the platform's picker. `mode` is 'date' or 'datetime'.
 * `instant` and the argument of `onChange` are instants; without a value the picker starts at now.
 */
export default function DateInput({ label, text, mode, instant, hasError, onChange }) {
  const { i18n } = useTranslation();
  const { colors, scheme } = useTheme();
  const [openedAt, setOpenedAt] = useState(null);
  const { DatePicker } = getServices();
  const isOpen = openedAt !== null;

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
        <DatePicker
          label={label}
          mode={mode}
          value={new Date(instant ?? openedAt)}
          hasValue={instant !== null}
          language={i18n.resolvedLanguage}
          colorScheme={scheme}
          onChange={(date) => onChange(date.getTime())}
          onClose={() => setOpenedAt(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
