import { onDocumentUpdated } from 'firebase-functions/v2/firestore';
import { firestore, getSyncFields, getUserRef } from '../common/firestore.js';
import { findUnusedColour } from '../domain/parentColours.js';
import { FUNCTIONS_REGION } from '../domain/region.js';

async function reassignDuplicateColour(transaction, uid) {
  const user = (await transaction.get(getUserRef(uid))).data();
  if (!user?.familyId) {
    return;
  }
  const members = await transaction.get(
    firestore.collection('users').where('familyId', '==', user.familyId),
  );
  if (members.docs.some((member) => member.id !== uid && member.get('colour') === user.colour)) {
    const colour = findUnusedColour([user.colour]);
    transaction.update(getUserRef(uid), { colour, ...getSyncFields(user) });
  }
}

/** The app offers no colour that the partner has, but two offline phones can pick the same one. */
export const resolveColourConflict = onDocumentUpdated(
  { document: 'users/{uid}', region: FUNCTIONS_REGION, retry: true },
  async ({ data, params }) => {
    if (data.before.get('colour') !== data.after.get('colour')) {
      await firestore.runTransaction((transaction) =>
        reassignDuplicateColour(transaction, params.uid),
      );
    }
  },
);
