import { OAuthProvider, onAuthStateChanged, signInWithCredential, signOut } from 'firebase/auth';
import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { createFirestoreReader } from './firestoreReader';
import { createFirestoreWriter } from './firestoreWriter';

/** Everything that the app asks of Firebase, built from the SDK's handles. */
export function createFirebaseBackend({ auth, firestore, functions }) {
  async function callFunction(name, data, options) {
    const result = await httpsCallable(functions, name, options)(data);
    return result.data;
  }

  async function resetConnection() {
    await disableNetwork(firestore);
    await enableNetwork(firestore);
  }

  return {
    callFunction,
    resetConnection,

    async signIn({ providerId, idToken, rawNonce }) {
      const credential = new OAuthProvider(providerId).credential({ idToken, rawNonce });
      await signInWithCredential(auth, credential);
    },

    signOut: () => signOut(auth),

    /** Calls `onUid` with the signed-in user's uid, or null. */
    subscribeToUid: (onUid) => onAuthStateChanged(auth, (user) => onUid(user?.uid ?? null)),

    /** Calls `onFamilyId` with the server's `familyId` of a user, or null. */
    subscribeToFamilyId(uid, onFamilyId, onError) {
      const handleSnapshot = (snapshot) => {
        if (!snapshot.metadata.fromCache) {
          onFamilyId(snapshot.get('familyId') ?? null);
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
