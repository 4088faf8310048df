import { QueryClient } from '@tanstack/react-query';
import { shareUnchangedData } from '../offline/structural-sharing';
import { getFailure } from '../utils/app-error';
import { isConnectionFailure, isOnline, type Connectivity } from './connectivity';

const STALE_TIME_MS = 2000;

export function createQueryClient(connectivity: Connectivity): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // QueryPersister evicts by size instead of by age.
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        // One lost request doesn't take the app offline, so no reconnect would repeat it.
        retry: (retryCount, error) =>
          retryCount === 0 &&
          isConnectionFailure(getFailure(error)) &&
          isOnline(connectivity.store.getState()),
        retryDelay: 0,
        networkMode: 'always',
        refetchOnReconnect: 'always',
        structuralSharing: shareUnchangedData,
      },
    },
  });
}
