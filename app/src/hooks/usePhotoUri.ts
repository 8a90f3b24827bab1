import { PHOTO_URL_LIFETIME_MS, SECOND_MS } from '@orada/domain';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useUserServices } from '../contexts/ServicesContext';
import type { DisplayPhoto, PhotoUriLoader } from '../types/photos';

/** Renews a signed URL well before it expires. */
const REFRESH_INTERVAL_MS = PHOTO_URL_LIFETIME_MS / 2;
const RETRY_INTERVAL_MS = 10 * SECOND_MS;

/** Loads an assignment's photos from this phone, or else from the server. */
export function usePhotoUriLoader(assignmentId: string): PhotoUriLoader {
  const { fieldwork } = useUserServices();
  return (photoId) => fieldwork.getPhotoUri(assignmentId, photoId);
}

/** `uri` is null while it loads, and while the photo cannot be shown. Failures are retried. */
export function usePhotoUri(photo: DisplayPhoto, loadUri: PhotoUriLoader) {
  const query = useQuery({
    queryKey: ['photoUris', photo.id],
    queryFn: () => loadUri(photo.id),
    enabled: !photo.previewUri && !photo.isAwaitingUpload,
    staleTime: ({ state }) => (state.data ? REFRESH_INTERVAL_MS : 0),
    refetchInterval: ({ state }) => (state.error ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS),
  });
  const uri = photo.previewUri ?? query.data ?? null;

  const [failedUri, setFailedUri] = useState<string | null>(null);
  useEffect(() => {
    if (failedUri === null) return;
    const timer = setTimeout(() => setFailedUri(null), RETRY_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [failedUri]);

  return {
    uri: uri === failedUri ? null : uri,
    isLoading: query.isLoading,
    reportImageError: () => setFailedUri(uri),
  };
}
