import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { documentPicker } from './documentPicker';
import { fileSharing } from './fileSharing';
import { fileStorage } from './fileStorage';
import NativeDatePicker from './NativeDatePicker';
import { networkMonitor } from './networkMonitor';
import { createPushService } from './pushService';

/** Returns a phone's adapters, apart from sign-in, which needs a development or release build. */
export function createDeviceServices() {
  return {
    authPersistence: getReactNativePersistence(AsyncStorage),
    storage: AsyncStorage,
    network: networkMonitor,
    push: createPushService(),
    files: fileStorage,
    sharing: fileSharing,
    documentPicker,
    DatePicker: NativeDatePicker,
  };
}
