import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { useSession } from '../../api/SessionProvider';

/** Fills its parent with the local file `uri` or the server photo `url`. */
export function Photo({ url, uri, size = 'full', label, contentFit = 'cover' }) {
  const { api } = useSession();
  const source = uri ? { uri } : { uri: `${api.apiUrl}${url}?size=${size}`, headers: api.headers };
  return (
    <Image
      source={source}
      recyclingKey={source.uri}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      accessible={Boolean(label)}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
