import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../adapters/AdaptersContext';

const REACHABILITY_TIMEOUT_MS = 30_000;

export function refreshConnectivity() {
  NetInfo.refresh();
}

/** Feeds react-query's online and focus state. Online means that the API server is reachable. */
export function useConnectivityMonitor() {
  const { apiUrl } = useAdapters();
  useEffect(() => {
    NetInfo.configure({
      useNativeReachability: false,
      reachabilityUrl: `${apiUrl}/health`,
      reachabilityMethod: 'GET',
      reachabilityTest: async (response) => response.status === 200,
      reachabilityRequestTimeout: REACHABILITY_TIMEOUT_MS,
    });
    // Both values are null while unknown.
    const removeNetworkListener = NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      onlineManager.setOnline(isConnected !== false && isInternetReachable !== false),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      // iOS delivers no network events to an app in the background.
      if (appState === 'active') refreshConnectivity();
    });
    return () => {
      removeNetworkListener();
      appStateSubscription.remove();
    };
  }, [apiUrl]);
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
