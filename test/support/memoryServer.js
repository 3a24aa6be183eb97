import { applyOperation } from '../../src/services/sync/operations';
import { getTimeField, isInRange } from '../../src/utils/partitions';

export function createServerError(code, reason) {
  return Object.assign(new Error(`The server failed with ${code}.`), { code, details: { reason } });
}

/**
 * One family's documents in memory, with the sync engine's `remote` interface. It has no rules:
 * set `onOperation` to a function that throws to refuse an operation, or waits to delay it.
 */
export function createMemoryServer(documentsByCollection = {}) {
  const collections = new Map();
  const listeners = new Set();

  function getEntries(collection) {
    if (!collections.has(collection)) {
      collections.set(collection, new Map());
    }
    return collections.get(collection);
  }

  const listEntries = (collection) => [...getEntries(collection).values()];
  const list = (collection) => listEntries(collection).map((entry) => entry.document);
  const find = (collection, id) => getEntries(collection).get(id)?.document ?? null;
  const getCursor = (entries) => entries.reduce((max, entry) => Math.max(max, entry.syncedAt), 0);

  /** Stores a complete document, as another phone or a function would. */
  function put(collection, document, syncedAt = Date.now()) {
    const entry = { document, syncedAt };
    getEntries(collection).set(document.id, entry);
    [...listeners]
      .filter((listener) => listener.collection === collection)
      .forEach((listener) => listener.notify([entry]));
  }

  function subscribe(collection, notify, from = 0) {
    const listener = { collection, notify };
    listeners.add(listener);
    Promise.resolve().then(
      () =>
        listeners.has(listener) &&
        notify(listEntries(collection).filter((entry) => entry.syncedAt >= from)),
    );
    return () => listeners.delete(listener);
  }

  const server = {
    list,
    find,
    put,
    onOperation: () => {},

    /** Changes fields of a document and raises its `updatedAt`. */
    update(collection, id, fields) {
      const document = find(collection, id);
      const updatedAt = Math.max(Date.now(), document.updatedAt + 1);
      put(collection, { ...document, ...fields, updatedAt });
    },

    remove: (collection, id) => getEntries(collection).delete(id),

    remote: {
      resetConnection: async () => {},
      fetchDocument: async (collection, id) => find(collection, id),
      fetchMembers: async () => list('users'),
      fetchCursor: async (collection) => getCursor(listEntries(collection)),

      fetchDocuments: async (collection, range) =>
        list(collection).filter(
          (item) => !range || isInRange(item[getTimeField(collection)], range),
        ),

      async fetchOlderPage(collection, position, pageSize) {
        const toPosition = (item) => ({ time: item[getTimeField(collection)], id: item.id });
        const isOlder = (a, b) => a.time < b.time || (a.time === b.time && a.id < (b.id ?? ''));
        const documents = list(collection)
          .filter((item) => isOlder(toPosition(item), position))
          .sort((a, b) => (isOlder(toPosition(a), toPosition(b)) ? 1 : -1))
          .slice(0, pageSize);
        const last = documents[pageSize - 1];
        return { documents, nextPosition: last ? toPosition(last) : null };
      },

      subscribeToFamily: (onFamily) => subscribe('families', () => onFamily(list('families')[0])),
      subscribeToMembers: (onMembers) => subscribe('users', () => onMembers(list('users'))),
      subscribeToChanges: (collection, from, onChanges) =>
        subscribe(
          collection,
          (entries) =>
            onChanges({
              documents: entries.map((entry) => entry.document),
              cursor: getCursor(entries),
            }),
          from,
        ),

      async sendOperation(operation) {
        await server.onOperation(operation);
        const document = applyOperation(
          find(operation.collection, operation.documentId),
          operation,
        );
        if (document) {
          put(operation.collection, document);
        }
        return document;
      },
    },
  };

  for (const [collection, documents] of Object.entries(documentsByCollection)) {
    documents.forEach((document) => put(collection, document, document.updatedAt));
  }
  return server;
}
