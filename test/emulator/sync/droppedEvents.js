import { readFileSync } from 'node:fs';
import { PROJECT_ID } from '../../../dev/ports';

// When a listener's socket closes during a commit, the Firestore emulator stores the write, throws,
// and delivers it to no trigger and no later listener. Firestore itself delivers at least once.

const EMULATOR_LOG_PATH = 'firestore-debug.log';

/** Returns how many commits the emulator has failed to deliver since it started. */
export function countDroppedEvents() {
  return readFileSync(EMULATOR_LOG_PATH, 'utf8').split('StreamTransportClosedException').length - 1;
}

/** Runs the point trigger's work for each `{ collection, id }` of `logs`. */
export async function redeliverEvents(familyId, logs) {
  // The functions' Admin SDK reads the project id when its module loads.
  process.env.GCLOUD_PROJECT = PROJECT_ID;
  const { reconcileLogPoints } = require('../../../functions/src/points/reconcileLogPoints');

  for (const { collection, id } of logs) {
    await reconcileLogPoints({ familyId, collection, logId: id });
  }
}
