import { SCHEMA_VERSION } from '../../constants/sync';

const METADATA_KEY = 'cache/metadata';
const PARTITION_KEY_PREFIX = 'cache/partitions/';

/** A UTF-16 unit takes at most 3 bytes, which keeps a chunk under 1 MB. */
const MAX_CHUNK_LENGTH = 320_000;

function splitIntoChunks(documents) {
  const chunks = [[]];
  let chunkLength = 0;
  for (const document of documents) {
    const text = JSON.stringify(document);
    if (chunkLength + text.length > MAX_CHUNK_LENGTH) {
      chunks.push([]);
      chunkLength = 0;
    }
    chunks.at(-1).push(text);
    chunkLength += text.length + 1;
  }
  return chunks;
}

function getChunkKeys(partitionKey, chunkCount) {
  return Array.from(
    { length: chunkCount },
    (_, index) => `${PARTITION_KEY_PREFIX}${partitionKey}/${index}`,
  );
}

/**
 * The cache's format in storage. A partition is `{ documents: Map, isIncomplete }`, stored as one
 * or more chunks that share a `revision`, so an interrupted write is detected.
 */
export function createPartitionStorage(storage) {
  const chunkCounts = new Map();

  async function readChunks(partitionKey) {
    const keys = getChunkKeys(partitionKey, chunkCounts.get(partitionKey));
    const storedChunks = await Promise.all(keys.map(storage.readJson));
    const { revision, chunkCount, isIncomplete } = storedChunks[0];
    const chunks = storedChunks.filter((chunk) => chunk?.revision === revision);
    if (chunks.length !== chunkCount) {
      throw new Error(`Partition ${partitionKey} has ${chunks.length} of ${chunkCount} chunks.`);
    }
    const documents = new Map();
    chunks.forEach((chunk) => chunk.documents.forEach((item) => documents.set(item.id, item)));
    return { documents, isIncomplete };
  }

  return {
    listPartitionKeys: () => [...chunkCounts.keys()],

    /** Returns the stored metadata, or null when the cache must be downloaded again. */
    async open(storedKeys) {
      for (const key of storedKeys.filter((item) => item.startsWith(PARTITION_KEY_PREFIX))) {
        const [collection, month, index] = key.slice(PARTITION_KEY_PREFIX.length).split('/');
        const partitionKey = `${collection}/${month}`;
        chunkCounts.set(partitionKey, Math.max(chunkCounts.get(partitionKey) ?? 0, +index + 1));
      }
      const metadata = await storage.readJson(METADATA_KEY).catch(() => null);
      return metadata?.schemaVersion === SCHEMA_VERSION ? metadata : null;
    },

    /** An unreadable partition resolves as empty and incomplete. */
    async readPartition(partitionKey) {
      if (!chunkCounts.has(partitionKey)) {
        return { documents: new Map(), isIncomplete: false };
      }
      return readChunks(partitionKey).catch(() => ({ documents: new Map(), isIncomplete: true }));
    },

    async writePartition(partitionKey, { documents, isIncomplete }) {
      const chunks = splitIntoChunks(documents.values());
      const header =
        `"revision":${Math.random()},"chunkCount":${chunks.length},` +
        `"isIncomplete":${isIncomplete}`;
      const keys = getChunkKeys(
        partitionKey,
        Math.max(chunks.length, chunkCounts.get(partitionKey) ?? 0),
      );
      await storage.writeEntries(
        chunks.map((texts, index) => [keys[index], `{${header},"documents":[${texts.join(',')}]}`]),
      );
      chunkCounts.set(partitionKey, chunks.length);
      await storage.removeKeys(keys.slice(chunks.length));
    },

    writeMetadata(metadata) {
      return storage.writeJson(METADATA_KEY, { ...metadata, schemaVersion: SCHEMA_VERSION });
    },

    /** Removes the metadata first, so a partly cleared cache is never opened. */
    async clear() {
      await storage.removeKeys([METADATA_KEY]);
      const keys = await storage.listKeys();
      await storage.removeKeys(keys.filter((key) => key.startsWith(PARTITION_KEY_PREFIX)));
      chunkCounts.clear();
    },
  };
}
