import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';
import type { Failure } from '../utils/app-error';

const PROBE_INTERVAL_MS = 5000;
const GRACE_PERIOD_MS = 2000;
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

/** Tracks the network and the server. `sendProbe` must report its outcome like any other request. */
export class Connectivity {
  readonly store = createStore<ConnectivityState>(() => ({
    hasNetwork: true,
    isServerReachable: true,
  }));
  private graceTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly sendProbe: () => Promise<unknown>) {}

  /** Returns a function that stops monitoring. */
  startMonitoring(): () => void {
    const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
      const hasNetwork = isConnected !== false;
      if (hasNetwork !== this.store.getState().hasNetwork) {
        this.store.setState({ hasNetwork, isServerReachable: hasNetwork });
      }
    });
    const probeInterval = setInterval(() => {
      if (!isOnline(this.store.getState())) {
        this.probeServer();
      }
    }, PROBE_INTERVAL_MS);

    return () => {
      unsubscribe();
      clearInterval(probeInterval);
      this.endGracePeriod();
    };
  }

  // A response also proves the network, whose change iOS doesn't report to a background app.
  reportResponse(): void {
    this.endGracePeriod();
    if (!isOnline(this.store.getState())) {
      this.store.setState({ hasNetwork: true, isServerReachable: true });
    }
  }

  /** One lost request isn't an outage: the server is unreachable if a probe also fails or stalls. */
  reportFailure(failure: Failure): void {
    const { isServerReachable } = this.store.getState();
    if (isConnectionFailure(failure) && isServerReachable && this.graceTimeout === undefined) {
      this.graceTimeout = setTimeout(() => this.confirmOutage(), GRACE_PERIOD_MS);
      this.probeServer();
    }
  }

  private probeServer(): void {
    this.sendProbe().catch(() => this.confirmOutage());
  }

  private confirmOutage(): void {
    if (this.graceTimeout !== undefined) {
      this.endGracePeriod();
      this.store.setState({ isServerReachable: false });
    }
  }

  private endGracePeriod(): void {
    clearTimeout(this.graceTimeout);
    this.graceTimeout = undefined;
  }
}
