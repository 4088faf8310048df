import { useIsFocused } from '@react-navigation/native';
import { getFailure, type Failure } from '../utils/app-error';
import { isConnectionFailure } from './connectivity';

export const POLL_INTERVAL_MS = 30_000;

/** What a screen shows for a query. Any cached data makes it `ready`, even after a failed refetch. */
export interface QueryState {
  status: 'ready' | 'loading' | 'offline' | 'error' | 'missing';
  failure?: Failure;
  refetch: () => Promise<unknown>;
}

export interface ValueResult<Value> extends QueryState {
  data: Value | undefined;
}

interface QueryResult<Value> {
  data: Value | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

export function buildValueResult<Value>({
  data,
  error,
  refetch,
}: QueryResult<Value>): ValueResult<Value> {
  const failure = error ? getFailure(error) : undefined;
  if (failure?.code === 'not_found' || failure?.code === 'forbidden') {
    return { status: 'missing', data: undefined, failure, refetch };
  }
  if (data !== undefined) {
    return { status: 'ready', data, refetch };
  }
  if (!failure) {
    return { status: 'loading', data, refetch };
  }
  return { status: isConnectionFailure(failure) ? 'offline' : 'error', data, failure, refetch };
}

/** Query options that refetch when the screen gains focus, and poll only while it has focus. */
export function useScreenQueryOptions(): { subscribed: boolean; refetchInterval: number } {
  return { subscribed: useIsFocused(), refetchInterval: POLL_INTERVAL_MS };
}
