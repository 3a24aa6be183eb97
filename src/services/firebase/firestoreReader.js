import {
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  waitForPendingWrites,
  where,
} from 'firebase/firestore';
import { getTimeField } from '../../utils/partitions';
import { getCollectionRef, getDocumentRef, toDocument } from './firestorePaths';

const WITH_METADATA = { includeMetadataChanges: true };

const isCommitted = (snapshot) => !snapshot.metadata.hasPendingWrites;
const getSyncedAt = (snapshot) => snapshot.get('syncedAt').toMillis();

/** The queries of one family. Each uses a single field, so none needs a composite index. */
export function createFirestoreReader(firestore, familyId) {
  const createQuery = (collection, ...constraints) =>
    query(getCollectionRef(firestore, familyId, collection), ...constraints);
  const membersQuery = createQuery('users', where('familyId', '==', familyId));

  /** The SDK puts unacknowledged creates into a result, where they replace the server's documents. */
  async function fetchSnapshots(firestoreQuery) {
    const { docs, metadata } = await getDocsFromServer(firestoreQuery);
    if (!metadata.hasPendingWrites) {
      return docs;
    }
    await waitForPendingWrites(firestore);
    return fetchSnapshots(firestoreQuery);
  }

  async function fetchQuery(firestoreQuery) {
    return (await fetchSnapshots(firestoreQuery)).map(toDocument);
  }

  async function fetchDocument(collection, id) {
    return toDocument(await getDocFromServer(getDocumentRef(firestore, familyId, collection, id)));
  }

  return {
    fetchDocument,
    fetchMembers: () => fetchQuery(membersQuery),

    /** Fetches the documents whose time is in `range`, or all of them when `range` is null. */
    async fetchDocuments(collection, range) {
      if (collection === 'families') {
        return [await fetchDocument(collection, familyId)];
      }
      if (collection === 'users') {
        return fetchQuery(membersQuery);
      }
      const timeField = getTimeField(collection);
      const constraints = range
        ? [where(timeField, '>=', range.from), where(timeField, '<', range.to)]
        : [];
      return fetchQuery(createQuery(collection, ...constraints));
    },

    /**
     * Fetches the page that is older than `position`, a `{ time, id }` whose id is null for the
     * first page. `nextPosition` is null after the last page.
     */
    async fetchOlderPage(collection, position, pageSize) {
      const timeField = getTimeField(collection);
      const snapshots = await fetchSnapshots(
        createQuery(
          collection,
          orderBy(timeField, 'desc'),
          orderBy(documentId(), 'desc'),
          position.id === null ? startAfter(position.time) : startAfter(position.time, position.id),
          limit(pageSize),
        ),
      );
      const last = snapshots[pageSize - 1];
      return {
        documents: snapshots.map(toDocument),
        nextPosition: last ? { time: last.get(timeField), id: last.id } : null,
      };
    },

    /** Returns the latest `syncedAt` of a collection in milliseconds, or 0 when it is empty. */
    async fetchCursor(collection) {
      const [latest] = await fetchSnapshots(
        createQuery(collection, orderBy('syncedAt', 'desc'), limit(1)),
      );
      return latest ? getSyncedAt(latest) : 0;
    },

    /** Calls `onFamily` with the server's document, or with null while it is unreachable. */
    subscribeToFamily(onFamily, onError) {
      return onSnapshot(
        getDocumentRef(firestore, familyId, 'families', familyId),
        WITH_METADATA,
        (snapshot) => onFamily(snapshot.metadata.fromCache ? null : toDocument(snapshot)),
        onError,
      );
    },

    subscribeToMembers(onMembers, onError) {
      return onSnapshot(membersQuery, ({ docs }) => onMembers(docs.map(toDocument)), onError);
    },

    /**
     * Calls `onChanges({ documents, cursor })` for writes at or after `from`. `cursor` is 0 until
     * the server confirms that the result is complete.
     */
    subscribeToChanges(collection, from, onChanges, onError) {
      let latestSyncedAt = 0;
      const handleSnapshot = (snapshot) => {
        const changed = snapshot
          .docChanges(WITH_METADATA)
          .filter((change) => change.type !== 'removed' && isCommitted(change.doc))
          .map((change) => change.doc);
        latestSyncedAt = changed.reduce(
          (latest, item) => Math.max(latest, getSyncedAt(item)),
          latestSyncedAt,
        );
        onChanges({
          documents: changed.map(toDocument),
          cursor: snapshot.metadata.fromCache ? 0 : latestSyncedAt,
        });
      };
      const changesQuery = createQuery(
        collection,
        where('syncedAt', '>=', Timestamp.fromMillis(from)),
      );
      return onSnapshot(changesQuery, WITH_METADATA, handleSnapshot, onError);
    },
  };
}
