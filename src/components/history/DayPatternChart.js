import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPES } from '../../constants/careTypes';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import DayPatternRow, {
  AXIS_HOURS,
  DAY_LABEL_WIDTH,
  MARK_SHAPES,
  toPercent,
} from './DayPatternRow';

const HOUR_LABEL_WIDTH = 24;

function HourAxis() {
  return (
    <View aria-hidden style={styles.axis}>
      {AXIS_HOURS.map((hour) => (
        <AppText
          key={hour}
          size="caption"
          color="textMuted"
          isCentered
          maxFontSizeMultiplier={1.3}
          style={[styles.hour, { left: toPercent(hour / 24) }]}
        >
          {hour}
        </AppText>
      ))}
    </View>
  );
}

function Legend({ days }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const types = Object.keys(MARK_SHAPES).filter((type) =>
    days.some(({ events }) => events.some((event) => event.type === type)),
  );

  return (
    <View aria-hidden style={styles.legend}>
      {types.map((type) => (
        <View key={type} style={styles.legendItem}>
          <View style={[MARK_SHAPES[type], { backgroundColor: colors[CARE_TYPES[type].tone] }]} />
          <AppText size="small" color="textMuted">
            {t(`care.types.${type}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

/** Sleeps, feeds and diapers on a 24-hour axis, with one row for each of `days`. */
export default function DayPatternChart({ days, now, today }) {
  return (
    <Card>
      <View>
        <HourAxis />
        {days.map((day) => (
          <DayPatternRow key={day.date} day={day} now={now} isToday={day.date === today} />
        ))}
      </View>
      <Legend days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { height: SPACING.xl, marginLeft: DAY_LABEL_WIDTH },
  hour: { position: 'absolute', width: HOUR_LABEL_WIDTH, marginLeft: -HOUR_LABEL_WIDTH / 2 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: SPACING.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
