import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPES } from '../../constants/careTypes';
import { HEALTH_ICONS } from '../../constants/health';
import { SPACING } from '../../constants/theme';
import { describeTemperatureChart, TEMPERATURE_CHART_FORMATTERS } from '../../i18n/healthText';
import { layOutTemperatureChart } from '../../utils/temperatureChart';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Icon from '../common/Icon';
import HealthChart from './HealthChart';

const CHART_HEIGHT = 180;

/** The chart of `items` (see `listIllnessItems`) between two dates, under `children`. */
export default function TemperatureCard({ items, firstDate, lastDate, children }) {
  const { t } = useTranslation();
  const options = { items, firstDate, lastDate, height: CHART_HEIGHT };

  const renderLegendItem = (icon, tone, labelKey) => (
    <View style={styles.legendItem}>
      <Icon name={icon} size={12} color={tone} />
      <AppText size="caption" color="textMuted">
        {t(labelKey)}
      </AppText>
    </View>
  );

  return (
    <Card style={[styles.card, children && styles.cardWithChips]}>
      {children}
      <HealthChart
        label={describeTemperatureChart(firstDate, lastDate)}
        layOut={(width) =>
          layOutTemperatureChart({ ...options, ...TEMPERATURE_CHART_FORMATTERS, width })
        }
      />
      <View style={styles.legend}>
        {renderLegendItem(
          'circle-outline',
          HEALTH_ICONS.illness.tone,
          'health.illness.temperature',
        )}
        {items.some(({ medicineDose }) => medicineDose) &&
          renderLegendItem('circle', CARE_TYPES.medicine.tone, 'care.types.medicine')}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  cardWithChips: { paddingTop: SPACING.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
