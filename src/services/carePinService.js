import { useLocalStateStore } from '../stores/localStateStore';
import { toggleListItem } from '../utils/textLists';

/** Adds or removes the small Home button of `type`, for this parent on this phone. */
export function togglePinnedCareType(type) {
  useLocalStateStore.setState(({ pinnedCareTypes = [] }) => ({
    pinnedCareTypes: toggleListItem(pinnedCareTypes, type),
  }));
}
