import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CareTimeline from '../../../components/care/CareTimeline';
import EmptyState from '../../../components/common/EmptyState';
import ChildScreenHeader from '../../../components/children/ChildScreenHeader';
import DateStepper from '../../../components/history/DateStepper';
import DayTotals from '../../../components/history/DayTotals';
import HistoryFilters, {
  matchesFilters,
  NO_FILTERS,
} from '../../../components/history/HistoryFilters';
import NoChildScreen from '../../../components/children/NoChildScreen';
import { useSelectedChild } from '../../../hooks/useChildren';
import { useToday } from '../../../hooks/useClock';
import { useShownDate } from '../../../hooks/useShownDate';
import { formatDayTitle } from '../../../i18n/historyText';

/** The records of one day. `route.params.date` is the first day shown, by default today. */
export default function HistoryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const today = useToday();
  const child = useSelectedChild();
  const [date, setDate] = useShownDate(route.params?.date);
  const [filters, setFilters] = useState(NO_FILTERS);

  if (!child) {
    return <NoChildScreen title={t('history.title')} />;
  }

  const addRecord = () => navigation.navigate('CareTypePicker', { childId: child.id, date });
  const isFiltered = filters.types.length > 0 || filters.loggerId !== null;

  const header = (
    <>
      <ChildScreenHeader
        title={t('history.title')}
        child={child}
        action={{ label: t('common.add'), icon: 'plus', onPress: addRecord }}
      />
      <DateStepper
        date={date}
        text={formatDayTitle(date, today)}
        stepDays={1}
        hasNext={date < today}
        previousLabel={t('history.previousDay')}
        nextLabel={t('history.nextDay')}
        onChange={setDate}
      />
    </>
  );

  const emptyState = isFiltered ? (
    <EmptyState
      icon="filter-outline"
      message={t('history.noMatch')}
      action={{ label: t('history.clearFilters'), onPress: () => setFilters(NO_FILTERS) }}
    />
  ) : (
    <EmptyState
      icon="calendar-blank-outline"
      message={t('history.empty')}
      action={{ label: t('history.addRecord'), icon: 'plus', onPress: addRecord }}
    />
  );

  return (
    <CareTimeline
      childId={child.id}
      date={date}
      filter={(event) => matchesFilters(event, filters)}
      header={header}
      emptyState={emptyState}
    >
      <DayTotals childId={child.id} date={date} />
      <HistoryFilters childId={child.id} date={date} filters={filters} onChange={setFilters} />
    </CareTimeline>
  );
}
