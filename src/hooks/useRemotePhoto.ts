import { useMemo } from 'react';

import { useApiClient } from '../context/session';
import type { RemotePhoto } from '../types/dependencies';

/** Turns an API photo path into a `source` for expo-image, or an argument for `photos.share`. */
export function useRemotePhoto(path: string | null | undefined): RemotePhoto | undefined {
  const client = useApiClient();
  return useMemo(() => (path ? client.getRemotePhoto(path) : undefined), [client, path]);
}
