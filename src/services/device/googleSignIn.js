import { GoogleSignin, isSuccessResponse } from '@react-native-google-signin/google-signin';

export function createGoogleSignIn({ webClientId, iosClientId }) {
  GoogleSignin.configure({ webClientId, iosClientId });

  return {
    providerId: 'google.com',

    /** Resolves to `{ idToken }`, or null when the user cancels. */
    async requestCredential() {
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Without this, Android signs the previous account in again and shows no account chooser.
      await GoogleSignin.signOut();
      const response = await GoogleSignin.signIn();
      return isSuccessResponse(response) ? { idToken: response.data.idToken } : null;
    },

    async revokeAccess() {
      await GoogleSignin.revokeAccess();
      return true;
    },
  };
}
