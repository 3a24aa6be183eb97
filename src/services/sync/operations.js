import isEqual from 'fast-deep-equal';
import { FAMILY_COLLECTIONS } from '../../../functions/src/domain/collections';
import { mergeSleepStop } from '../../../functions/src/domain/sleepStop';
import { getNextUpdatedAt } from '../../../functions/src/domain/versions';
import { getTimeField, getUtcMonth } from '../../utils/partitions';

/** List fields whose edits merge as additions and removals. */
const SET_FIELDS = ['allergens'];

/** Returns the entries of `fields` whose values differ from those of `document`. */
export function getChangedFields(document, fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !isEqual(document[name], value)),
  );
}

export function pickFields(document, names) {
  return Object.fromEntries(
    names.filter((name) => name in document).map((name) => [name, document[name]]),
  );
}

function mergeSet(current, previous, next) {
  const kept = current.filter((item) => next.includes(item) || !previous.includes(item));
  const added = next.filter((item) => !previous.includes(item) && !current.includes(item));
  return [...kept, ...added];
}

function mergeEdit(document, { fields, previousFields, updatedAt }) {
  const mergeField = (name) => {
    if (SET_FIELDS.includes(name)) {
      return mergeSet(document[name], previousFields[name], fields[name]);
    }
    const hasConflict = !isEqual(document[name], previousFields[name]);
    return hasConflict && updatedAt <= document.updatedAt ? document[name] : fields[name];
  };
  const merged = Object.fromEntries(Object.keys(fields).map((name) => [name, mergeField(name)]));
  return { ...document, ...merged };
}

/** `formerMonths` tells other phones which partitions hold an outdated copy of the document. */
function addFormerMonth(collection, document, edited) {
  const timeField = getTimeField(collection);
  if (!timeField || getUtcMonth(document[timeField]) === getUtcMonth(edited[timeField])) {
    return edited;
  }
  const months = new Set([...(document.formerMonths ?? []), getUtcMonth(document[timeField])]);
  return { ...edited, formerMonths: [...months] };
}

function createTombstone(collection, document) {
  const { ownerField, timeField } = FAMILY_COLLECTIONS[collection];
  const retainedFields = ['id', 'familyId', ownerField, timeField, 'formerMonths', 'importId'];
  return { ...pickFields(document, retainedFields), deleted: true };
}

const MERGE_BY_KIND = {
  edit: (document, operation) =>
    addFormerMonth(operation.collection, document, mergeEdit(document, operation)),
  delete: (document, operation) => createTombstone(operation.collection, document),
  stopSleep: (document, operation) => ({
    ...document,
    ...mergeSleepStop(document, operation.fields),
  }),
};

export const OPERATION_KINDS = ['create', ...Object.keys(MERGE_BY_KIND)];

/**
 * Returns `document` after `operation`, or the same object when nothing changes. Both the pending
 * view and the server write use it, and applying an operation twice equals applying it once.
 */
export function applyOperation(document, operation) {
  if (operation.kind === 'create') {
    const { documentId, fields, updatedAt } = operation;
    return document ?? { id: documentId, ...fields, updatedAt };
  }
  if (!document || document.deleted) {
    return document;
  }
  const merged = MERGE_BY_KIND[operation.kind](document, operation);
  return isEqual(merged, document)
    ? document
    : { ...merged, updatedAt: getNextUpdatedAt(operation.updatedAt, document) };
}

export function getDocumentKey({ collection, documentId }) {
  return `${collection}/${documentId}`;
}
