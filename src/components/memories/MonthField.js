import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { formatDate } from '../../i18n/formatters';
import { formatMonth } from '../../i18n/memoryText';
import { isMonthInRange } from '../../utils/memoryBookRange';
import { getFirstDate, listMonths } from '../../utils/memoryMonths';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import IconButton from '../common/IconButton';
import Touchable from '../common/Touchable';
import { getInputFrameStyle } from '../forms/inputStyles';

const getYear = (month) => Number(month.slice(0, 4));

function MonthGrid({ label, value, bounds, onSelect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [year, setYear] = useState(getYear(value));

  return (
    <View style={[styles.picker, { backgroundColor: colors.card }]}>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-left"
          label={t('memoryBook.previousYear')}
          isRepeatable
          disabled={year <= getYear(bounds.firstMonth)}
          onPress={() => setYear(year - 1)}
        />
        <AppText weight="bold" isTabular aria-live="polite">
          {t('memoryBook.year', { year })}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('memoryBook.nextYear')}
          isRepeatable
          disabled={year >= getYear(bounds.lastMonth)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {listMonths({ firstMonth: `${year}-01`, lastMonth: `${year}-12` }).map((month) => (
          <Touchable
            key={month}
            role="radio"
            aria-label={formatMonth(month)}
            aria-checked={month === value}
            disabled={!isMonthInRange(month, bounds)}
            onPress={() => onSelect(month)}
            style={[styles.cell, month === value && { backgroundColor: colors.primary }]}
          >
            <AppText weight="semibold" color={month === value ? 'onPrimary' : 'text'}>
              {formatDate(getFirstDate(month), 'monthName')}
            </AppText>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

/** A button that opens a grid of the months in `bounds`. Neither platform has a month picker. */
export default function MonthField({ label, value, bounds, onChange }) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(month) {
    setIsOpen(false);
    onChange(month);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${formatMonth(value)}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={getInputFrameStyle(colors, { isActive: isOpen })}
      >
        <AppText color="textMuted">{label}</AppText>
        <AppText weight="semibold" style={styles.value}>
          {formatMonth(value)}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isOpen && <MonthGrid label={label} value={value} bounds={bounds} onSelect={handleSelect} />}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, textAlign: 'right' },
  picker: { padding: SPACING.sm, borderRadius: RADII.card },
  yearRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: '25%',
    minHeight: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
