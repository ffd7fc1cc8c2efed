import { router } from 'expo-router';
import { useEffect } from 'react';

// A URL with the app's scheme, or a path. The group excludes the leading slash.
const DEEP_LINK_PATTERN = /^(?:aangan:\/\/\/?|\/)(\w.*)$/;

let pendingPath;

export function recordDeepLink(url) {
  pendingPath = DEEP_LINK_PATTERN.exec(url)?.[1];
}

/**
 * Opens the last deep link once the member routes exist. The route guards discard a link that
 * arrives while the account is signed out, or while its cached status is still pending.
 */
export function usePendingDeepLink() {
  useEffect(() => {
    if (pendingPath) router.navigate(`/${pendingPath}`);
    return () => {
      pendingPath = undefined;
    };
  }, []);
}
