import { useIsOffline } from '../../hooks/useIsOffline';
import Banner from './Banner';

/** Shows `message` while the server is out of reach. */
export default function OfflineBanner({ message }) {
  const isOffline = useIsOffline();
  return isOffline ? <Banner tone="warning" icon="cloud-off-outline" message={message} /> : null;
}
