import { useLocalStateStore } from '../stores/localStateStore';
import { useRecentRange } from './useCareEvents';
import { useUid } from './useFamily';
import { useRecordRange } from './useRecords';

/**
 * Returns the recent thank-yous to the signed-in parent, newest first, and the `unread` ones among
 * them. `statuses` is the value of `setThankYouStatuses`, and undefined on a new phone.
 */
export function useReceivedThankYous() {
  const uid = useUid();
  const { records } = useRecordRange('thankYous', useRecentRange(), ({ toId }) => toId === uid);
  const statuses = useLocalStateStore((state) => state.thankYouStatuses);
  const unread = statuses ? records.filter(({ id }) => statuses[id] !== 'read') : [];
  return { received: records, unread, statuses };
}
