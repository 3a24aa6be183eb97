import { OAuthProvider, onAuthStateChanged, signInWithCredential, signOut } from 'firebase/auth';
import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import pLimit from 'p-limit';
import { getDeletionScope } from '../../../functions/src/domain/deletion';
import { revokeAppleCode } from './appleRevocation';
import { createFirestoreReader } from './firestoreReader';
import { createFirestoreWriter } from './firestoreWriter';

/** Everything that the app asks of Firebase, built from the SDK's handles. */
export function createFirebaseBackend({ auth, firestore, functions }) {
  async function callFunction(name, data, options) {
    const result = await httpsCallable(functions, name, options)(data);
    return result.data;
  }

  // Enabling an enabled network starts a second write stream, which stops the SDK until a restart.
  const runExclusively = pLimit(1);

  function resetConnection() {
    return runExclusively(async () => {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    });
  }

  return {
    callFunction,
    resetConnection,

    async signIn({ providerId, idToken, rawNonce }) {
      const credential = new OAuthProvider(providerId).credential({ idToken, rawNonce });
      await signInWithCredential(auth, credential);
    },

    signOut: () => signOut(auth),
    getProviderId: () => auth.currentUser?.providerData[0]?.providerId,
    revokeAppleCode: (authorization) => revokeAppleCode(auth, authorization),

    /** Calls `onUid` with the signed-in user's uid, or null. */
    subscribeToUid: (onUid) => onAuthStateChanged(auth, (user) => onUid(user?.uid ?? null)),

    /** Calls `onMembership({ familyId, deletionScope, hasProfile })` with the server's values. */
    subscribeToMembership(uid, onMembership, onError) {
      const handleSnapshot = (snapshot) => {
        if (!snapshot.metadata.fromCache) {
          onMembership({
            familyId: snapshot.get('familyId') ?? null,
            deletionScope: getDeletionScope(snapshot.data()),
            hasProfile: snapshot.exists(),
          });
        }
      };
      const userRef = doc(firestore, 'users', uid);
      return onSnapshot(userRef, { includeMetadataChanges: true }, handleSnapshot, onError);
    },

    /** Returns the sync engine's `remote` for one family. */
    createRemote: (familyId) => ({
      ...createFirestoreReader(firestore, familyId),
      sendOperation: createFirestoreWriter({ firestore, callFunction, familyId }),
      resetConnection,
    }),
  };
}
