import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Screen from '../../../components/common/Screen';
import SegmentedTabs from '../../../components/common/SegmentedTabs';
import ChildScreenHeader from '../../../components/children/ChildScreenHeader';
import DateStepper from '../../../components/history/DateStepper';
import NoChildScreen from '../../../components/children/NoChildScreen';
import PatternCharts from '../../../components/history/PatternCharts';
import { SPACING } from '../../../constants/theme';
import { useSelectedChild } from '../../../hooks/useChildren';
import { useToday } from '../../../hooks/useClock';
import { useShownDate } from '../../../hooks/useShownDate';
import { formatDateSpan } from '../../../i18n/formatters';
import { DAYS_PER_WEEK, getMonday } from '../../../utils/carePatterns';
import { addDaysToDate } from '../../../utils/dates';

const TREND_WEEK_COUNT = 6;

/** Each view's length, and the last date of its period that contains `date`. */
const VIEWS = {
  days: { dayCount: DAYS_PER_WEEK, getLastDate: (date) => date },
  weeks: {
    dayCount: TREND_WEEK_COUNT * DAYS_PER_WEEK,
    getLastDate: (date) => addDaysToDate(getMonday(date), DAYS_PER_WEEK - 1),
  },
};

export default function PatternsScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const child = useSelectedChild();
  const [view, setView] = useState('days');
  const [date, setDate] = useShownDate();

  if (!child) {
    return <NoChildScreen title={t('patterns.title')} />;
  }

  const { dayCount, getLastDate } = VIEWS[view];
  const lastDate = getLastDate(date);
  const firstDate = addDaysToDate(lastDate, 1 - dayCount);

  const header = (
    <>
      <ChildScreenHeader title={t('patterns.title')} child={child} />
      <View style={styles.controls}>
        <SegmentedTabs
          options={Object.keys(VIEWS).map((value) => ({
            value,
            label: t(`patterns.views.${value}`),
          }))}
          value={view}
          onChange={setView}
        />
        <DateStepper
          date={date}
          text={formatDateSpan(firstDate, lastDate, today)}
          stepDays={dayCount}
          hasNext={lastDate < today}
          previousLabel={t('patterns.earlier')}
          nextLabel={t('patterns.later')}
          onChange={setDate}
        />
      </View>
    </>
  );

  return (
    <Screen header={header}>
      <PatternCharts
        childId={child.id}
        view={view}
        firstDate={firstDate}
        dayCount={dayCount}
        today={today}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm },
});
