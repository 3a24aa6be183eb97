import { getDocumentKey } from './operations';
import { createRetryTimer } from './retryTimer';

/** Firestore and callable error codes that a repeated request would get again. */
const REFUSAL_CODES = ['permission-denied', 'invalid-argument', 'not-found', 'missing-attachment'];

function isRefusal(error) {
  return REFUSAL_CODES.includes(String(error.code).replace('functions/', ''));
}

/**
 * Sends the queue: in order for one document, concurrently for different ones.
 * `send(operation)` must remove the operation from the queue before it resolves.
 */
export function createUploader({ queue, send, onRefusalChange }) {
  /** Operation id to 'sending', 'waiting' or 'refused'. An id that is absent can be sent. */
  const statuses = new Map();
  const retryTimer = createRetryTimer(retryWaitingOperations);
  let isPaused = true;

  async function upload(operation) {
    statuses.set(operation.id, 'sending');
    try {
      await send(operation);
      statuses.delete(operation.id);
      uploadNext();
    } catch (error) {
      statuses.set(operation.id, isRefusal(error) ? 'refused' : 'waiting');
      if (isRefusal(error)) {
        onRefusalChange();
      } else if (!isPaused) {
        retryTimer.schedule();
      }
    }
  }

  function uploadNext() {
    if (isPaused) {
      return;
    }
    if (queue.getOperations().length === 0) {
      retryTimer.reset();
    }
    const documentKeys = new Set();
    for (const operation of queue.getOperations()) {
      const isFirstOfDocument = !documentKeys.has(getDocumentKey(operation));
      documentKeys.add(getDocumentKey(operation));
      if (isFirstOfDocument && !statuses.has(operation.id)) {
        upload(operation);
      }
    }
  }

  function retryWaitingOperations() {
    for (const [id, status] of statuses) {
      if (status === 'waiting') {
        statuses.delete(id);
      }
    }
    uploadNext();
  }

  const isRefused = (operation) => statuses.get(operation.id) === 'refused';

  return {
    uploadNext,
    isRefused,

    retryRefused(operation) {
      if (isRefused(operation)) {
        statuses.delete(operation.id);
        onRefusalChange();
        uploadNext();
      }
    },

    resume() {
      isPaused = false;
      retryTimer.reset();
      retryWaitingOperations();
    },

    pause() {
      isPaused = true;
      retryTimer.reset();
    },
  };
}
