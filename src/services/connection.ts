import NetInfo from '@react-native-community/netinfo';

import { setIsOnline, useConnectionStore } from '@/stores/connectionStore';

import { getHealth } from './api';
import { queryClient } from './queryClient';

const OFFLINE_POLL_INTERVAL_MS = 3_000;
const ONLINE_POLL_INTERVAL_MS = 15_000;

/** Keeps the connection store current until the returned function is called. */
export function monitorConnection(apiUrl: string): () => void {
  // NetInfo's default check calls an outside host, which reports a LAN-only salon as offline.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
    reachabilityLongTimeout: ONLINE_POLL_INTERVAL_MS,
    useNativeReachability: false,
  });
  const removeNetInfoListener = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (typeof isInternetReachable === 'boolean') setIsOnline(isInternetReachable);
  });

  // NetInfo sends no event for an outage that began and ended between two of its checks.
  const pollTimer = setInterval(() => {
    if (!useConnectionStore.getState().isOnline) void getHealth({ throwOnError: false });
  }, OFFLINE_POLL_INTERVAL_MS);

  const removeStoreListener = useConnectionStore.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) void queryClient.invalidateQueries();
  });

  return () => {
    removeNetInfoListener();
    clearInterval(pollTimer);
    removeStoreListener();
  };
}
