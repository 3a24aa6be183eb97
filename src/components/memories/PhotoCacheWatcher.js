import { useEffect } from 'react';
import { startPhotoCacheCleanup } from '../../services/photos/photoFiles';

export default function PhotoCacheWatcher() {
  useEffect(() => startPhotoCacheCleanup(), []);
  return null;
}
