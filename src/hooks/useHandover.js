import { DAY_MS } from '../constants/time';
import { selectLatestRecord } from '../stores/familyDataSelectors';
import { useFamilyDataStore } from '../stores/familyDataStore';
import { useLocalStateStore } from '../stores/localStateStore';
import { listHandoverEvents } from '../utils/handover';
import { useRecentRange } from './useCareEvents';
import { useUid } from './useFamily';
import { useRecordRange } from './useRecords';

const HANDOVER_WINDOW_MS = DAY_MS;

/** Returns `{ events, dismissHandover }` for a child, as of the app's opening at `openedAt`. */
export function useHandover({ childId, partnerId, openedAt }) {
  const uid = useUid();
  const from = openedAt - HANDOVER_WINDOW_MS;
  const { to } = useRecentRange();
  const isLoggedBy = (loggerId) => (event) =>
    event.loggerId === loggerId && event.childId === childId && !event.importId;

  const { records } = useRecordRange('careEvents', { from, to }, isLoggedBy(partnerId));
  const lastOwnLogAt = useFamilyDataStore(
    (state) =>
      selectLatestRecord(state, 'careEvents', { from, to: openedAt }, isLoggedBy(uid))?.startAt ??
      0,
  );
  const dismissedIds = useLocalStateStore((state) => state.dismissedHandoverIds?.[childId]) ?? [];

  // Ids are stored instead of a time, so that an earlier event which syncs late is still shown.
  function dismissHandover() {
    useLocalStateStore.setState(({ dismissedHandoverIds }) => ({
      dismissedHandoverIds: { ...dismissedHandoverIds, [childId]: records.map(({ id }) => id) },
    }));
  }

  return {
    events: listHandoverEvents(records, { dismissedIds, lastOwnLogAt, openedAt }),
    dismissHandover,
  };
}
