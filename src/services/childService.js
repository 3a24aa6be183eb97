import { useLocalStateStore } from '../stores/localStateStore';
import { getSyncEngine } from './session/familySession';

export function selectChild(childId) {
  useLocalStateStore.setState({ selectedChildId: childId });
}

/** Creates a child and selects it. */
export function createChild(values) {
  const fields = { archived: false, vaccineSelections: [], ...values };
  selectChild(getSyncEngine().createRecord('children', fields).id);
}

export function updateChild(child, values) {
  getSyncEngine().updateRecord('children', child, values);
}
