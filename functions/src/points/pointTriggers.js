import { onDocumentWritten } from 'firebase-functions/v2/firestore';
import { haveAwardsChanged } from '../domain/ledger.js';
import { FUNCTIONS_REGION } from '../domain/region.js';
import { reconcileLogPoints } from './reconcileLogPoints.js';

function definePointTrigger(collection) {
  const document = `families/{familyId}/${collection}/{logId}`;

  return onDocumentWritten(
    { document, region: FUNCTIONS_REGION, retry: true },
    async ({ params: { familyId, logId }, data: { before, after } }) => {
      // Hard deletes, imported records and edits that do not affect points cost no read.
      if (after.exists && haveAwardsChanged(before.data(), after.data())) {
        await reconcileLogPoints({ familyId, collection, logId });
      }
    },
  );
}

export const awardCareEventPoints = definePointTrigger('careEvents');
export const awardChoreLogPoints = definePointTrigger('choreLogs');
