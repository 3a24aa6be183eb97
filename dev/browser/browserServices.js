import { browserSessionPersistence } from 'firebase/auth';
import { AccessibilityInfo } from 'react-native';
import { networkMonitor } from '../../src/services/device/networkMonitor';
import { createFakePushService } from '../fakePushService';
import { LOOPBACK_HOST } from '../ports';
import { createStorageFiles } from '../storageFiles';
import BrowserDatePicker from './BrowserDatePicker';
import { browserDocumentPicker } from './browserDocumentPicker';
import { browserSharing } from './browserSharing';
import { createBrowserStorage } from './browserStorage';

// react-native-web lacks this method. A browser speaks the alerts from their role.
AccessibilityInfo.announceForAccessibilityWithOptions = () => {};

/** The stand-ins of the browser preview. `?notifications=denied` simulates a denied permission. */
export function createServices() {
  const { hostname, port, search } = window.location;
  const storage = createBrowserStorage();
  const permissionStatus = new URLSearchParams(search).get('notifications') ?? undefined;

  return {
    serverAddress: {
      host: hostname === 'localhost' ? LOOPBACK_HOST : hostname,
      basePort: Number(port),
    },
    authPersistence: browserSessionPersistence,
    storage,
    network: networkMonitor,
    push: createFakePushService({ permissionStatus }),
    files: createStorageFiles(storage),
    sharing: browserSharing,
    documentPicker: browserDocumentPicker,
    DatePicker: BrowserDatePicker,
  };
}
