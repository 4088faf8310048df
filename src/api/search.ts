import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { TRANSIENT_QUERY_OPTIONS } from './lists';
import { buildValueResult, useScreenQueryOptions, type ValueResult } from './query-state';
import { buildRequest, type Schemas } from './request';
import { useDomainScope } from './scope';

export type SearchResults = Schemas['SearchResults'];
export type SearchGroup = keyof SearchResults;

/** The previous results stay until the next ones arrive, so that the list doesn't flash while typing. */
export function useSearch(query: {
  q: string;
  type?: SearchGroup;
  limit: number;
}): ValueResult<SearchResults> {
  const { account, domainId } = useDomainScope();
  const request = buildRequest('get', '/domains/{domainId}/search', { path: { domainId }, query });
  return buildValueResult(
    useQuery({
      queryKey: [domainId, 'search', query],
      queryFn: () => account.client.sendRequest(request),
      placeholderData: keepPreviousData,
      ...TRANSIENT_QUERY_OPTIONS,
      ...useScreenQueryOptions(),
    }),
  );
}
