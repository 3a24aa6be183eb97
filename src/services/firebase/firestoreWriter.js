import { getDocFromServer, runTransaction, serverTimestamp, setDoc } from 'firebase/firestore';
import { applyOperation, getChangedFields } from '../sync/operations';
import { getDocumentRef, toDocument } from './firestorePaths';

function toData({ id: _id, ...fields }) {
  return { ...fields, syncedAt: serverTimestamp() };
}

function createError(code, message) {
  return Object.assign(new Error(message), { code });
}

/** Runs `write`. When the rules deny it, `recover` gets the error and the current document. */
async function writeWithRecovery(reference, write, recover) {
  try {
    return await write();
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return recover(error, toDocument(await getDocFromServer(reference)));
  }
}

function sendCreate(reference, operation) {
  const document = applyOperation(null, operation);
  return writeWithRecovery(
    reference,
    () => setDoc(reference, toData(document)).then(() => document),
    (error, currentDocument) => {
      // The rules deny a replayed create, so an existing document is its acknowledgement.
      if (!currentDocument) {
        throw error;
      }
      return currentDocument;
    },
  );
}

function sendChange(reference, operation) {
  let baseDocument = null;

  async function applyInTransaction(transaction) {
    baseDocument = toDocument(await transaction.get(reference));
    if (!baseDocument && operation.kind === 'edit') {
      throw createError('not-found', `The edited document ${reference.path} does not exist.`);
    }
    const document = applyOperation(baseDocument, operation);
    if (document !== baseDocument) {
      if (document.deleted) {
        transaction.set(reference, toData(document));
      } else {
        transaction.update(reference, toData(getChangedFields(baseDocument, document)));
      }
    }
    return document;
  }

  return writeWithRecovery(
    reference,
    // The uploader retries, and unlike the SDK it does so at once after a reconnect.
    () => runTransaction(reference.firestore, applyInTransaction, { maxAttempts: 1 }),
    (error, currentDocument) => {
      // A concurrent write also fails the updatedAt rule; that is contention, not a refusal.
      const hasChanged = currentDocument?.updatedAt !== baseDocument?.updatedAt;
      throw hasChanged ? createError('aborted', `${reference.path} changed concurrently.`) : error;
    },
  );
}

/** Returns a function that sends an operation and resolves to the server's resulting document. */
export function createFirestoreWriter({ firestore, callFunction, familyId }) {
  return function sendOperation(operation) {
    const { kind, collection, documentId, fields, updatedAt } = operation;
    if (kind === 'stopSleep') {
      return callFunction('stopSleep', { familyId, eventId: documentId, updatedAt, ...fields });
    }
    const reference = getDocumentRef(firestore, familyId, collection, documentId);
    return kind === 'create' ? sendCreate(reference, operation) : sendChange(reference, operation);
  };
}
