import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useToday } from '../../hooks/useClock';
import { useTheme } from '../../hooks/useTheme';
import { addDaysToDate, toDateString, toInstant } from '../../utils/dates';
import { findDateError } from '../../utils/timeValidation';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import ThemedDatePicker from '../forms/ThemedDatePicker';
import ErrorText from '../forms/ErrorText';

/** Shows `text`, and changes `date` by `stepDays` or with the platform's picker, up to today. */
export default function DateStepper({
  date,
  text,
  stepDays,
  hasNext,
  previousLabel,
  nextLabel,
  onChange,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [errorKey, setErrorKey] = useState(null);
  const label = t('history.date');

  function changeDate(nextDate) {
    const nextErrorKey = findDateError(nextDate, { today });
    setErrorKey(nextErrorKey);
    if (!nextErrorKey) {
      onChange(nextDate);
    }
  }

  function stepDate(dayCount) {
    const nextDate = addDaysToDate(date, dayCount);
    setIsPickerOpen(false);
    changeDate(nextDate > today ? today : nextDate);
  }

  return (
    <View style={styles.container}>
      <View style={[styles.row, { backgroundColor: colors.card }]}>
        <IconButton
          icon="chevron-left"
          color="primary"
          label={previousLabel}
          isRepeatable
          onPress={() => stepDate(-stepDays)}
        />
        <Touchable
          aria-label={`${label}: ${text}`}
          aria-expanded={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
          style={styles.dateButton}
        >
          <AppText weight="bold" isCentered style={styles.text}>
            {text}
          </AppText>
          <Icon name={isPickerOpen ? 'menu-up' : 'menu-down'} />
        </Touchable>
        <IconButton
          icon="chevron-right"
          color={hasNext ? 'primary' : 'textMuted'}
          label={nextLabel}
          disabled={!hasNext}
          isRepeatable
          onPress={() => stepDate(stepDays)}
        />
      </View>
      {isPickerOpen && (
        <ThemedDatePicker
          label={label}
          mode="date"
          instant={toInstant(date)}
          hasValue
          onChange={(instant) => changeDate(toDateString(instant))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {errorKey && <ErrorText message={t(`form.${errorKey}`, { label })} isCentered />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.control },
  dateButton: {
    flex: 1,
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flexShrink: 1 },
});
