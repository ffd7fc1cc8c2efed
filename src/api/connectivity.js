import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '../adapters/AdaptersContext';
import { createStore } from '../lib/store';
import { sendWithTimeout } from './client';

const PROBE_TIMEOUT_MS = 20_000;
const OFFLINE_PROBE_INTERVAL_MS = 5000;

const probeRequests = createStore(null);

export function refreshConnectivity() {
  probeRequests.setState(null);
}

/**
 * Online means that the phone has a network and the API server answers. NetInfo's own reachability
 * check is not used: it reports "unknown" during every refresh, which makes the state oscillate.
 */
function monitorConnectivity(apiUrl) {
  let hasNetwork = true;
  let isProbing = false;
  let isStopped = false;
  let retryTimer;

  async function probeServer() {
    if (isProbing || !hasNetwork) return;
    isProbing = true;
    const response = await sendWithTimeout(
      (signal) => fetch(new Request(`${apiUrl}/health`, { signal })),
      PROBE_TIMEOUT_MS,
    ).catch(() => null);
    isProbing = false;
    if (isStopped) return;
    onlineManager.setOnline(hasNetwork && Boolean(response?.ok));
    clearTimeout(retryTimer);
    if (!response?.ok) retryTimer = setTimeout(probeServer, OFFLINE_PROBE_INTERVAL_MS);
  }

  onlineManager.setOnline(true);

  const removeProbeListener = probeRequests.subscribe(probeServer);
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
    const hadNetwork = hasNetwork;
    // The value is null while unknown.
    hasNetwork = isConnected !== false;
    if (hasNetwork !== hadNetwork) onlineManager.setOnline(hasNetwork);
  });
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    removeProbeListener();
    removeNetworkListener();
  };
}

/** Feeds react-query's online and focus state. */
export function useConnectivityMonitor() {
  const { apiUrl } = useAdapters();
  useEffect(() => monitorConnectivity(apiUrl), [apiUrl]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      focusManager.setFocused(appState === 'active');
      // iOS delivers no network events to an app in the background.
      if (appState === 'active') NetInfo.refresh();
    });
    return () => subscription.remove();
  }, []);
}

export function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
