import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { useParentLookup } from '../../hooks/useFamily';
import { useRecord } from '../../hooks/useRecords';
import { getChoreAppearance } from '../../i18n/balanceText';
import { formatDateTime, formatDuration } from '../../i18n/formatters';
import DetailList from '../common/DetailList';
import Sheet from '../common/Sheet';
import LogThankButton from '../thanks/LogThankButton';

/** A chore that another parent logged, read-only. */
export default function ChoreLogDetail({ log }) {
  const { t } = useTranslation();
  const today = useToday();
  const getParent = useParentLookup();
  const choreType = useRecord('choreTypes', log.choreTypeId);

  const items = [
    { label: t('chores.fields.assignee'), value: getParent(log.assigneeId).name },
    { label: t('chores.fields.minutes'), value: formatDuration(log.minutes) },
    { label: t('chores.fields.at'), value: formatDateTime(log.at, today) },
  ];

  return (
    <Sheet
      {...getChoreAppearance(choreType)}
      subtitle={t('common.loggedBy', { name: getParent(log.loggerId).name })}
      footer={<LogThankButton log={log} />}
    >
      <DetailList items={items} />
    </Sheet>
  );
}
