import pLimit from 'p-limit';
import {
  getDocumentPartitionKey,
  getPartitionCollection,
  getPartitionKey,
} from '../../utils/partitions';
import { createPartitionStorage } from './partitionStorage';

/** Stores `document` unless `documents` has the same or a later version. Returns true if stored. */
function putIfNewer(documents, document) {
  const isNewer = !(documents.get(document.id)?.updatedAt >= document.updatedAt);
  if (isNewer) {
    documents.set(document.id, document);
  }
  return isNewer;
}

function addDocuments(partition, documents) {
  documents?.forEach((document) => putIfNewer(partition.documents, document));
  return partition;
}

/** A moved document also replaces its copies in former partitions, where the view hides it. */
function getTargetKeys(collection, document) {
  const formerKeys = (document.formerMonths ?? []).map((month) =>
    getPartitionKey(collection, month),
  );
  return [getDocumentPartitionKey(collection, document), ...formerKeys];
}

/**
 * The server's documents on this phone. Loaded partitions are in memory; the others are updated
 * in storage. `metadata` is `{ cacheVersion, cursors, backfillPositions }`, or null before the
 * first download, and is stored only after the documents that it covers.
 */
export function createDocumentCache({ storage, onChange, onStorageError }) {
  const partitionStorage = createPartitionStorage(storage);
  const runExclusively = pLimit(1);
  const loadedPartitions = new Map();
  /** Partition key to a Map of the documents that storage does not have yet. */
  let unsavedDocuments = new Map();
  /** The former `unsavedDocuments` that are being written. */
  let savingDocuments = new Map();
  let metadata = null;
  let savedMetadata = null;

  function getUnsavedDocuments(partitionKey) {
    if (!unsavedDocuments.has(partitionKey)) {
      unsavedDocuments.set(partitionKey, new Map());
    }
    return unsavedDocuments.get(partitionKey);
  }

  function mergeDocuments(collection, documents) {
    const changedKeys = new Set();
    for (const document of documents) {
      for (const key of getTargetKeys(collection, document)) {
        const partition = loadedPartitions.get(key);
        if (!partition || putIfNewer(partition.documents, document)) {
          putIfNewer(getUnsavedDocuments(key), document);
          changedKeys.add(key);
        }
      }
    }
    return [...changedKeys];
  }

  async function readPartition(key, unsaved = unsavedDocuments) {
    return (
      loadedPartitions.get(key) ??
      addDocuments(await partitionStorage.readPartition(key), unsaved.get(key))
    );
  }

  async function loadPartition(key) {
    if (!loadedPartitions.has(key)) {
      const partition = await partitionStorage.readPartition(key);
      loadedPartitions.set(key, addDocuments(partition, unsavedDocuments.get(key)));
    }
  }

  async function writeUnsaved() {
    savingDocuments = unsavedDocuments;
    const savingMetadata = metadata;
    unsavedDocuments = new Map();
    try {
      for (const key of savingDocuments.keys()) {
        await partitionStorage.writePartition(key, await readPartition(key, savingDocuments));
        savingDocuments.delete(key);
      }
      if (savingMetadata !== savedMetadata) {
        await partitionStorage.writeMetadata(savingMetadata);
        savedMetadata = savingMetadata;
      }
      return true;
    } catch (error) {
      savingDocuments.forEach((documents, key) =>
        documents.forEach((document) => putIfNewer(getUnsavedDocuments(key), document)),
      );
      savingDocuments.clear();
      onStorageError(error);
      return false;
    }
  }

  const save = () => runExclusively(writeUnsaved);

  return {
    getMetadata: () => metadata,
    getLoadedPartition: (key) => loadedPartitions.get(key),

    async open(storedKeys) {
      metadata = await partitionStorage.open(storedKeys);
      savedMetadata = metadata;
    },

    /** Returns the keys of a collection's partitions, loaded or not, oldest first. */
    listPartitionKeys(collection) {
      const keys = new Set([
        ...partitionStorage.listPartitionKeys(),
        ...savingDocuments.keys(),
        ...unsavedDocuments.keys(),
        ...loadedPartitions.keys(),
      ]);
      return [...keys].filter((key) => getPartitionCollection(key) === collection).sort();
    },

    /** Returns the latest version of a document among the loaded partitions. */
    findDocument(collection, id) {
      const versions = new Map();
      for (const [key, { documents }] of loadedPartitions) {
        if (documents.has(id) && getPartitionCollection(key) === collection) {
          putIfNewer(versions, documents.get(id));
        }
      }
      return versions.get(id);
    },

    /** Reads a partition without keeping it in memory. */
    readPartition: (key) => runExclusively(() => readPartition(key)),

    async loadPartitions(keys) {
      if (keys.every((key) => loadedPartitions.has(key))) {
        return;
      }
      await runExclusively(() => Promise.all(keys.map(loadPartition)));
      onChange(keys);
    },

    /** Updates memory synchronously, and resolves to whether storage was updated too. */
    putDocuments(collection, documents, updateMetadata = (current) => current) {
      const changedKeys = mergeDocuments(collection, documents);
      metadata = updateMetadata(metadata);
      onChange(changedKeys);
      return save();
    },

    /** Completes a loaded, incomplete partition with all of its documents from the server. */
    completePartition(key, documents) {
      mergeDocuments(getPartitionCollection(key), documents);
      loadedPartitions.get(key).isIncomplete = false;
      // An entry, even an empty one, makes the next save write the partition.
      getUnsavedDocuments(key);
      onChange([key]);
      return save();
    },

    /** Replaces the whole cache. Loaded partitions stay loaded, so screens never show a gap. */
    replaceAll(documentsByCollection, nextMetadata) {
      return runExclusively(async () => {
        savedMetadata = null;
        await partitionStorage.clear();
        unsavedDocuments = new Map();
        for (const key of loadedPartitions.keys()) {
          loadedPartitions.set(key, { documents: new Map(), isIncomplete: false });
        }
        for (const [collection, documents] of Object.entries(documentsByCollection)) {
          mergeDocuments(collection, documents);
        }
        metadata = nextMetadata;
        onChange([...loadedPartitions.keys()]);
        return writeUnsaved();
      });
    },
  };
}
