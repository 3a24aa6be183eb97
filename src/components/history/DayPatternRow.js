import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARE_TYPES } from '../../constants/careTypes';
import { SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { describeCareTotals } from '../../i18n/careText';
import { formatDate } from '../../i18n/formatters';
import { listEventMarks, listSleepSpans } from '../../utils/carePatterns';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

export const DAY_LABEL_WIDTH = 40;
export const AXIS_HOURS = [0, 6, 12, 18, 24];

const MARK_SIZE = 8;
const circle = { width: MARK_SIZE, height: MARK_SIZE, borderRadius: MARK_SIZE / 2 };
const square = { width: MARK_SIZE, height: MARK_SIZE, borderRadius: 1 };

/** Each type has its own shape, so the chart does not depend on color. */
export const MARK_SHAPES = {
  sleep: { width: 2 * MARK_SIZE, height: 14, borderRadius: 4 },
  breast: circle,
  bottle: { ...circle, width: MARK_SIZE / 2, height: MARK_SIZE + 3 },
  food: { ...square, transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
  diaper: square,
};

const LANES = [
  { types: ['breast', 'bottle', 'food'], centerY: 26 },
  { types: ['diaper'], centerY: 38 },
];

export const toPercent = (fraction) => `${fraction * 100}%`;

/** One day of the 24-hour chart. `day` is a result of `listCareDays`. It opens History. */
export default function DayPatternRow({ day, now, isToday }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const summary = describeCareTotals(day.totals) || t('patterns.noRecords');
  const labelProps = {
    color: isToday ? 'primary' : 'textMuted',
    maxFontSizeMultiplier: 1.3,
  };

  const renderSleep = ({ start, end }, index) => (
    <View
      key={index}
      testID="pattern-sleep"
      style={[
        MARK_SHAPES.sleep,
        styles.sleep,
        { left: toPercent(start), width: toPercent(end - start), backgroundColor: colors.sleep },
      ]}
    />
  );

  function renderMark({ id, type, position }, centerY) {
    const shape = MARK_SHAPES[type];
    const placement = {
      left: toPercent(position),
      top: centerY - shape.height / 2,
      marginLeft: -shape.width / 2,
      backgroundColor: colors[CARE_TYPES[type].tone],
    };
    return <View key={id} testID={`pattern-${type}`} style={[shape, styles.mark, placement]} />;
  }

  return (
    <Touchable
      aria-label={`${formatDate(day.date, 'weekday')}: ${summary}`}
      onPress={() => navigation.navigate('History', { date: day.date })}
      style={[styles.row, { borderTopColor: colors.border }]}
    >
      <View style={styles.label}>
        <AppText size="caption" {...labelProps}>
          {formatDate(day.date, 'weekdayName')}
        </AppText>
        <AppText size="small" weight="bold" {...labelProps}>
          {Number(day.date.slice(-2))}
        </AppText>
      </View>
      <View style={styles.track}>
        {AXIS_HOURS.map((hour) => (
          <View
            key={hour}
            style={[
              styles.gridLine,
              { left: toPercent(hour / 24), backgroundColor: colors.border },
            ]}
          />
        ))}
        {listSleepSpans(day, now).map(renderSleep)}
        {LANES.flatMap(({ types, centerY }) =>
          listEventMarks(day, types).map((mark) => renderMark(mark, centerY)),
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { height: SIZES.control, flexDirection: 'row', borderTopWidth: 1 },
  label: { width: DAY_LABEL_WIDTH, justifyContent: 'center' },
  track: { flex: 1 },
  gridLine: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  sleep: { position: 'absolute', top: 5, minWidth: 2 },
  mark: { position: 'absolute' },
});
