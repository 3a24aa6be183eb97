import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { getUserRef } from '../common/firestore.js';
import { FUNCTIONS_REGION } from '../domain/region.js';
import { runDeletionStep } from './deletionSteps.js';

const ABANDONED_AFTER_MS = 10 * 60 * 1000;

async function finishIfAbandoned(uid) {
  const startedAt = (await getUserRef(uid).get()).get('deletionStartedAt');
  if (!startedAt) {
    return;
  }
  if (Date.now() - startedAt < ABANDONED_AFTER_MS) {
    // A failed event is delivered again with a backoff, for up to 24 hours.
    throw new Error(`The phone of uid ${uid} can still be running its deletion.`);
  }
  let isComplete = false;
  while (!isComplete) {
    ({ isComplete } = await runDeletionStep(uid));
  }
}

/** Finishes a deletion that no phone continues, for example after the app is uninstalled. */
export const finishAbandonedDeletion = onDocumentWritten(
  { document: 'users/{uid}', region: FUNCTIONS_REGION, retry: true, timeoutSeconds: 540 },
  async ({ data, params }) => {
    if (data.before.get('deletionStartedAt') !== data.after.get('deletionStartedAt')) {
      await finishIfAbandoned(params.uid);
    }
  },
);
