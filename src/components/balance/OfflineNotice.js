import { useFamilyDataStore } from '../../stores/familyDataStore';
import Banner from '../common/Banner';

/** Shows `message` while the server is out of reach. */
export default function OfflineNotice({ message }) {
  const isOffline = useFamilyDataStore((state) => state.connection === 'offline');
  return isOffline && <Banner tone="warning" icon="cloud-off-outline" message={message} />;
}
