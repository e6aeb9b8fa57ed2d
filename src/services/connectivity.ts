import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { create } from 'zustand';
import type { NetworkMonitor } from './device/network';

const HEALTH_TIMEOUT_MILLISECONDS = 5_000;
const HEALTH_RETRY_MILLISECONDS = 3_000;

const useConnectivity = create(() => ({ isNetworkConnected: true, isServerReachable: true }));

/** False without a network, and also when the network is up but the server does not answer. */
export function useIsOnline(): boolean {
  return useConnectivity((state) => state.isNetworkConnected && state.isServerReachable);
}

useConnectivity.subscribe((state) =>
  onlineManager.setOnline(state.isNetworkConnected && state.isServerReachable)
);

let healthUrl: string | null = null;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

/** Probes the server, and keeps probing until it answers. */
export async function checkServerHealth(): Promise<void> {
  const url = healthUrl;
  if (!url) {
    return;
  }
  const isServerReachable = await axios.get(url, { timeout: HEALTH_TIMEOUT_MILLISECONDS }).then(
    () => true,
    () => false
  );
  if (url !== healthUrl) {
    return;
  }
  useConnectivity.setState({ isServerReachable });
  clearTimeout(retryTimer);
  if (!isServerReachable) {
    retryTimer = setTimeout(checkServerHealth, HEALTH_RETRY_MILLISECONDS);
  }
}

export function watchConnectivity(apiUrl: string, network: NetworkMonitor): () => void {
  healthUrl = `${apiUrl}/health`;
  useConnectivity.setState(useConnectivity.getInitialState());
  const unsubscribe = network.subscribe((isNetworkConnected) =>
    useConnectivity.setState({ isNetworkConnected })
  );
  return () => {
    healthUrl = null;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
