import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from './App';
import { readEnvironment } from './src/config/environment';
import { initializeFirebase } from './src/config/firebase';
import { appleSignIn } from './src/services/device/appleSignIn';
import { createDeviceServices } from './src/services/device/deviceServices';
import { createGoogleSignIn } from './src/services/device/googleSignIn';
import { createFirebaseBackend } from './src/services/firebase/firebaseBackend';

const environment = readEnvironment();
const { authPersistence, ...deviceServices } = createDeviceServices();
const firebase = initializeFirebase({
  options: environment.firebase,
  persistence: authPersistence,
});
const googleSignIn = createGoogleSignIn(environment.google);

const services = {
  ...deviceServices,
  backend: createFirebaseBackend(firebase),
  signInProviders: Platform.OS === 'ios' ? [appleSignIn, googleSignIn] : [googleSignIn],
};

registerRootComponent(() => <App services={services} />);
