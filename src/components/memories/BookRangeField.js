import isEqual from 'fast-deep-equal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { getRecentRange, listAgeRanges, setRangeEnd } from '../../utils/memoryBookRange';
import Chip from '../common/Chip';
import Field from '../forms/Field';
import ChipScroller from '../common/ChipScroller';
import MonthField from './MonthField';

/** Chooses a month range within `bounds`, from presets or by its two ends. */
export default function BookRangeField({ birthDate, bounds, range, hint, onChange }) {
  const { t } = useTranslation();
  const { lastMonth } = bounds;
  const recentRange = getRecentRange(bounds);
  const presets = [
    !isEqual(recentRange, bounds) && { label: t('memoryBook.presets.recent'), value: recentRange },
    { label: t('memoryBook.presets.all'), value: bounds },
    { label: t('memoryBook.presets.thisMonth'), value: { firstMonth: lastMonth, lastMonth } },
    ...listAgeRanges(birthDate, bounds).map((value, age) => ({
      label: t(age === 0 ? 'memoryBook.presets.firstYear' : 'memoryBook.presets.age', { age }),
      value,
    })),
  ].filter(Boolean);

  return (
    <Field label={t('memoryBook.months')} hint={hint}>
      <ChipScroller role="radiogroup" aria-label={t('memoryBook.months')}>
        {presets.map(({ label, value }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={isEqual(value, range)}
            onPress={() => onChange(value)}
          />
        ))}
      </ChipScroller>
      <View style={styles.ends}>
        {['firstMonth', 'lastMonth'].map((name) => (
          <MonthField
            key={name}
            label={t(`memoryBook.${name}`)}
            value={range[name]}
            bounds={bounds}
            onChange={(month) => onChange(setRangeEnd(range, name, month))}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  ends: { gap: SPACING.sm },
});
