import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CARE_METRICS } from '../../constants/careMetrics';
import { useDailyCareTotals } from '../../hooks/useDailyCareTotals';
import { formatDate } from '../../i18n/formatters';
import { getDailyAverage, splitIntoWeeks } from '../../utils/carePatterns';
import AppText from '../common/AppText';
import EmptyState from '../common/EmptyState';
import HistoryGapBanner from '../common/HistoryGapBanner';
import LoadingState from '../common/LoadingState';
import DayPatternChart from './DayPatternChart';
import TrendCard from './TrendCard';

function listDayBars(days, metric) {
  return days.map(({ date, values }) => ({
    label: formatDate(date, 'weekdayName'),
    spokenLabel: formatDate(date, 'weekday'),
    value: values[metric],
  }));
}

function listWeekBars(days, metric, today) {
  return splitIntoWeeks(days).map((week) => ({
    label: formatDate(week[0].date, 'numeric'),
    spokenLabel: formatDate(week[0].date, 'short'),
    value: getDailyAverage(week, metric, today),
  }));
}

/** The charts of `dayCount` days from `firstDate`. `view` is 'days' or 'weeks'. */
export default function PatternCharts({ childId, view, firstDate, dayCount, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { days, now, isLoaded, isComplete } = useDailyCareTotals(childId, firstDate, dayCount);
  if (!isLoaded) {
    return <LoadingState />;
  }

  const listBars = view === 'days' ? listDayBars : listWeekBars;
  const trends = Object.keys(CARE_METRICS)
    .map((metric) => ({ metric, bars: listBars(days, metric, today) }))
    .filter(({ bars }) => bars.some(({ value }) => value));

  if (trends.length === 0) {
    return isComplete ? (
      <EmptyState
        icon="chart-timeline"
        title={t('patterns.emptyTitle')}
        message={t(`patterns.emptyMessages.${view}`)}
        action={{
          label: t('patterns.goHome'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
        }}
      />
    ) : (
      <HistoryGapBanner />
    );
  }

  return (
    <>
      {!isComplete && <HistoryGapBanner />}
      {view === 'days' && <DayPatternChart days={days} now={now} today={today} />}
      {trends.map(({ metric, bars }) => (
        <TrendCard
          key={metric}
          metric={metric}
          bars={bars}
          average={getDailyAverage(days, metric, today)}
        />
      ))}
      <AppText size="small" color="textMuted" isCentered>
        {t(`patterns.footnotes.${view}`)}
      </AppText>
    </>
  );
}
