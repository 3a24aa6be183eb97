import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PieChart } from 'react-native-gifted-charts';
import { SPACING } from '../../constants/theme';
import { useParentLookup } from '../../hooks/useFamily';
import { useTheme } from '../../hooks/useTheme';
import { formatDuration, joinList } from '../../i18n/formatters';
import ParentFigure from './ParentFigure';

const NARROW_WIDTH = 360;
const LEGEND_MIN_WIDTH = 150;

/** A pie of `shares`, each `{ uid, minutes, percent }`, beside the same figures as text. */
export default function SharePie({ title, shares }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const getParent = useParentLookup();
  const radius = width < NARROW_WIDTH ? 36 : 44;
  const slices = shares
    .filter(({ minutes }) => minutes > 0)
    .map(({ uid, minutes }) => ({ value: minutes, color: getParent(uid).color }));
  const figures = joinList(shares.map(({ uid, percent }) => `${getParent(uid).name} ${percent}%`));

  return (
    <View style={styles.row}>
      <View accessible role="img" aria-label={t('balance.chartLabel', { title, figures })}>
        <PieChart
          donut
          data={slices}
          radius={radius}
          innerRadius={radius * 0.55}
          innerCircleColor={colors.card}
        />
      </View>
      <View style={[styles.legend, { flexBasis: LEGEND_MIN_WIDTH * fontScale }]}>
        {shares.map(({ uid, minutes, percent }) => (
          <ParentFigure
            key={uid}
            uid={uid}
            detail={formatDuration(minutes)}
            value={`${percent}%`}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
  legend: { flexGrow: 1, flexShrink: 1, gap: SPACING.sm },
});
