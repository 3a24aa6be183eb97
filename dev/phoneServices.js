import Constants from 'expo-constants';
import { createDeviceServices } from '../src/services/device/deviceServices';

/** The real adapters, and the address of the Metro server that the emulators run beside. */
export function createServices() {
  const [host, port] = Constants.expoConfig.hostUri.split(':');
  return { ...createDeviceServices(), serverAddress: { host, basePort: Number(port) } };
}
