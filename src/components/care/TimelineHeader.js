import { useTranslation } from 'react-i18next';
import { useCareEventsInRange } from '../../hooks/useCareEvents';
import { useCurrentMinute } from '../../hooks/useClock';
import { describeCareTotals } from '../../i18n/careText';
import { getCareTotals } from '../../utils/careTotals';
import { getDateRange } from '../../utils/dates';
import SectionHeader from '../common/SectionHeader';

/** A section header with a child's totals for `date`. */
export default function TimelineHeader({ childId, date, title, action }) {
  useTranslation();
  const now = useCurrentMinute();
  const range = getDateRange(date);
  const { records } = useCareEventsInRange(childId, range);
  const detail = describeCareTotals(getCareTotals(records, range, now));

  return <SectionHeader title={title} detail={detail} action={action} />;
}
