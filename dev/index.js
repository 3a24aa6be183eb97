import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from '../App';
import { createFirebaseBackend } from '../src/services/firebase/firebaseBackend';
import { connectToEmulators } from './emulatorClient';
import TestAccountPicker from './signIn/TestAccountPicker';
import { testSignInProviders } from './signIn/testSignIn';

// Each module loads packages that the other platform cannot, so only one of them is required.
const { createServices } =
  Platform.OS === 'web' ? require('./browser/browserServices') : require('./phoneServices');

const { serverAddress, authPersistence, ...adapters } = createServices();
const firebase = connectToEmulators({ ...serverAddress, persistence: authPersistence });
const services = {
  ...adapters,
  backend: createFirebaseBackend(firebase),
  signInProviders: testSignInProviders,
};

if (Platform.OS === 'web') {
  require('./browser/inspection').exposeForInspection(services);
}

registerRootComponent(() => (
  <>
    <App services={services} />
    <TestAccountPicker />
  </>
));
