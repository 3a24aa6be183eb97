import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { PERIOD_UNITS } from '../../utils/balancePeriods';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import SegmentedTabs from '../common/SegmentedTabs';

/** `period` is `{ unit, offset }`, and `name` is its text. Pressing a tab returns to the present. */
export default function PeriodSelector({ period, name, onChange }) {
  const { t } = useTranslation();
  const { unit, offset } = period;

  return (
    <View>
      <SegmentedTabs
        options={PERIOD_UNITS.map((value) => ({ value, label: t(`balance.units.${value}`) }))}
        value={unit}
        onChange={(value) => onChange({ unit: value, offset: 0 })}
      />
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          color="primary"
          label={t(`balance.earlier.${unit}`)}
          isRepeatable
          onPress={() => onChange({ unit, offset: offset - 1 })}
        />
        <AppText aria-live="polite" weight="semibold" isCentered style={styles.name}>
          {name}
        </AppText>
        <IconButton
          icon="chevron-right"
          color={offset < 0 ? 'primary' : 'textMuted'}
          label={t(`balance.later.${unit}`)}
          isRepeatable
          disabled={offset === 0}
          onPress={() => onChange({ unit, offset: offset + 1 })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginBottom: -SPACING.sm },
  name: { flex: 1 },
});
