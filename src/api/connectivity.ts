import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { Failure } from '../utils/app-error';

const PROBE_INTERVAL_MS = 5000;
const GATEWAY_STATUSES = [502, 503, 504];

// NetInfo would probe a third-party address. Reachability comes from our own requests instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export interface ConnectivityState {
  hasNetwork: boolean;
  isServerReachable: boolean;
}

export function isOnline({ hasNetwork, isServerReachable }: ConnectivityState): boolean {
  return hasNetwork && isServerReachable;
}

export function isConnectionFailure({ code, status }: Failure): boolean {
  return code === 'network_error' || GATEWAY_STATUSES.includes(status ?? 0);
}

/** Tracks the network and the server. While the server is unreachable, it calls `probeServer`. */
export class Connectivity {
  readonly store = createStore<ConnectivityState>(() => ({
    hasNetwork: true,
    isServerReachable: true,
  }));

  /** Returns a function that stops monitoring. */
  startMonitoring(probeServer: () => void): () => void {
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
      const hasNetwork = isConnected !== false;
      if (hasNetwork !== this.store.getState().hasNetwork) {
        this.store.setState({ hasNetwork, isServerReachable: hasNetwork });
      }
    });
    const probeInterval = setInterval(() => {
      if (!isOnline(this.store.getState())) {
        probeServer();
      }
    }, PROBE_INTERVAL_MS);

    return () => {
      unsubscribe();
      clearInterval(probeInterval);
    };
  }

  // A response also proves the network, whose change iOS doesn't report to a background app.
  reportResponse(): void {
    if (!isOnline(this.store.getState())) {
      this.store.setState({ hasNetwork: true, isServerReachable: true });
    }
  }

  reportFailure(failure: Failure): void {
    if (isConnectionFailure(failure) && this.store.getState().isServerReachable) {
      this.store.setState({ isServerReachable: false });
    }
  }
}
