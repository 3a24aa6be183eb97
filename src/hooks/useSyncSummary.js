import { useTranslation } from 'react-i18next';
import { selectUnsentCount } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';

const APPEARANCES = {
  attention: { icon: 'cloud-alert', tone: 'danger' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  offlinePending: { icon: 'cloud-off-outline', tone: 'warning' },
  connecting: { icon: 'cloud-sync-outline', tone: 'primary' },
  sending: { icon: 'cloud-upload-outline', tone: 'primary' },
  synced: { icon: 'cloud-check-outline', tone: 'success' },
};

function selectSyncState({ connection, operations, refusedOperations, unreadableOperationCount }) {
  if (refusedOperations.length + unreadableOperationCount > 0) {
    return 'attention';
  }
  if (connection === 'offline') {
    return operations.length > 0 ? 'offlinePending' : 'offline';
  }
  if (connection === 'connecting') {
    return 'connecting';
  }
  return operations.length > 0 ? 'sending' : 'synced';
}

/** Returns the sync state as `{ icon, tone, label, explanation }`. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const syncState = useFamilyDataStore(selectSyncState);
  const unsentCount = useFamilyDataStore(selectUnsentCount);
  return {
    ...APPEARANCES[syncState],
    label: t(`sync.states.${syncState}`, { unsentCount }),
    explanation: t(`sync.explanations.${syncState}`),
  };
}
