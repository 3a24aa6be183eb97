import { logger } from 'firebase-functions';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { firestore } from '../common/firestore.js';
import { FUNCTIONS_REGION } from '../domain/region.js';
import { runDeletionStep } from './deletionSteps.js';

const ABANDONED_AFTER_MS = 60 * 60 * 1000;

async function finishDeletion(uid) {
  let isComplete = false;
  while (!isComplete) {
    ({ isComplete } = await runDeletionStep(uid));
  }
}

/** Finishes the deletions that no phone continues, for example after the app is uninstalled. */
export const finishAbandonedDeletions = onSchedule(
  { schedule: 'every 60 minutes', region: FUNCTIONS_REGION, timeoutSeconds: 540 },
  async () => {
    const users = await firestore
      .collection('users')
      .where('deletionStartedAt', '<=', Date.now() - ABANDONED_AFTER_MS)
      .get();
    for (const { id } of users.docs) {
      await finishDeletion(id).catch((error) =>
        logger.error(`The deletion for uid ${id} failed.`, error),
      );
    }
  },
);
