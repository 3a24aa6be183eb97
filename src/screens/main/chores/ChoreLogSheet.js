import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChoreLogDetail from '../../../components/chores/ChoreLogDetail';
import ChoreLogForm from '../../../components/chores/ChoreLogForm';
import MissingRecordSheet from '../../../components/common/MissingRecordSheet';
import LogThankButton from '../../../components/thanks/LogThankButton';
import { useMembers, useUid } from '../../../hooks/useFamily';
import { useLogToast } from '../../../hooks/useLogToast';
import { useRecord } from '../../../hooks/useRecords';
import { getChoreTypeName } from '../../../i18n/balanceText';
import { createChoreLog, deleteChoreLog, updateChoreLog } from '../../../services/choreService';

function NewChoreLogForm({ choreTypeId, navigation }) {
  const { t } = useTranslation();
  const uid = useUid();
  const { partner } = useMembers();
  const choreType = useRecord('choreTypes', choreTypeId);
  const showLogToast = useLogToast();
  const [at] = useState(Date.now);

  function handleSubmit(values) {
    const log = createChoreLog(values);
    showLogToast({
      log,
      message: t(log.assigneeId === uid ? 'chores.logged' : 'chores.loggedFor', {
        chore: getChoreTypeName(choreType),
        name: partner?.displayName,
      }),
      onEdit: () => navigation.navigate('ChoreLog', { logId: log.id }),
      onUndo: () => deleteChoreLog(log),
    });
  }

  return (
    <ChoreLogForm
      log={{ choreTypeId, assigneeId: uid, minutes: choreType.defaultMin, at }}
      submitLabel={t('chores.submit')}
      onSubmit={handleSubmit}
    />
  );
}

function SavedChoreLog({ logId }) {
  const { t } = useTranslation();
  const uid = useUid();
  const log = useRecord('choreLogs', logId);
  // Edits are computed against the version that the form opened with.
  const [openedLog] = useState(log);

  if (openedLog?.loggerId !== uid) {
    return log ? <ChoreLogDetail log={log} /> : <MissingRecordSheet />;
  }

  return (
    <ChoreLogForm
      log={openedLog}
      subtitle={t('common.loggedByYou')}
      onSubmit={(values) => updateChoreLog(openedLog, values)}
      onDelete={() => deleteChoreLog(openedLog)}
    >
      <LogThankButton log={openedLog} variant="pill" />
    </ChoreLogForm>
  );
}

/** Opens the log `logId`, or a new log of the type `choreTypeId`. */
export default function ChoreLogSheet({ navigation, route }) {
  const { logId, choreTypeId } = route.params;
  return logId ? (
    <SavedChoreLog key={logId} logId={logId} />
  ) : (
    <NewChoreLogForm key={choreTypeId} choreTypeId={choreTypeId} navigation={navigation} />
  );
}
