import { onlineManager } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSession } from '../../api/SessionProvider';

/**
 * Fills its parent with the local file `uri` or the server photo `url`. A photo that failed to load
 * is unmounted, and loads again when the connection returns.
 */
export function Photo({ url, uri, size = 'full', label, contentFit = 'cover' }) {
  const { api } = useSession();
  const source = uri ? { uri } : { uri: `${api.apiUrl}${url}?size=${size}`, headers: api.headers };
  const [failedUri, setFailedUri] = useState(null);
  useEffect(() => {
    if (!failedUri) return undefined;
    return onlineManager.subscribe((isOnline) => isOnline && setFailedUri(null));
  }, [failedUri]);

  if (source.uri === failedUri) return null;
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      onError={() => setFailedUri(source.uri)}
    />
  );
}
