import { useEffect, useState } from 'react';
import { logError } from '../services/errorService';
import { loadPhotoUri } from '../services/photos/photoFiles';
import { createRetryTimer } from '../services/sync/retryTimer';
import { useIsOffline } from './useIsOffline';

/**
 * Returns `{ uri, status }` for a photo document. `status` is 'loading', 'loaded', 'offline', or
 * 'waiting' while the author's upload has not reached the server.
 */
export function usePhoto(photoId) {
  const isOffline = useIsOffline();
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isActive = true;
    // Photos have no listener, so a missing one is polled while it is on screen.
    const retryTimer = createRetryTimer(loadPhoto);

    async function loadPhoto() {
      const uri = await loadPhotoUri(photoId).catch(logError);
      if (isActive) {
        setResult({ photoId, uri });
        if (!uri && !isOffline) {
          retryTimer.schedule();
        }
      }
    }

    loadPhoto();
    return () => {
      isActive = false;
      retryTimer.reset();
    };
  }, [photoId, isOffline]);

  if (result?.photoId !== photoId) {
    return { status: 'loading' };
  }
  const missingStatus = isOffline ? 'offline' : 'waiting';
  return { uri: result.uri, status: result.uri ? 'loaded' : missingStatus };
}
