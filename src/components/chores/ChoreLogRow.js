import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useParentLookup } from '../../hooks/useFamily';
import { useRecord } from '../../hooks/useRecords';
import { getChoreAppearance } from '../../i18n/balanceText';
import { formatDuration, formatTime, joinDetails } from '../../i18n/formatters';
import ListRow from '../common/ListRow';

function ChoreLogRow({ log }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logger = useParentLookup()(log.loggerId);
  const choreType = useRecord('choreTypes', log.choreTypeId);

  return (
    <ListRow
      testID="chore-log-row"
      {...getChoreAppearance(choreType)}
      detail={joinDetails([
        formatDuration(log.minutes),
        log.loggerId !== log.assigneeId && t('common.loggedBy', { name: logger.name }),
      ])}
      value={formatTime(log.at)}
      uid={log.assigneeId}
      syncStatus={log.syncStatus}
      onPress={() => navigation.navigate('ChoreLog', { logId: log.id })}
    />
  );
}

export default memo(ChoreLogRow);
