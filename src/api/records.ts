import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Identified } from '../offline/outbox-item';
import { overlayPendingItems, type Synced } from '../offline/pending-overlay';
import { buildRecordKey, findListedRecord } from '../offline/query-cache';
import { useRecordOutboxItems } from './outbox';
import { buildValueResult, useScreenQueryOptions, type ValueResult } from './query-state';
import type { ApiRequest } from './request';
import { useDomainScope, type DomainScope } from './scope';

export type RecordResult<Item> = ValueResult<Synced<Item>>;

/** Reads one record with its unsent writes applied. A copy in any cached list shows at once. */
export function useRecord<Item extends Identified>(
  resourceType: string,
  recordId: string,
  request: ApiRequest<Item>,
): RecordResult<Item> {
  const { account, domainId } = useDomainScope();
  const outboxItems = useRecordOutboxItems(recordId);
  // The cache holds null for a record that this phone has deleted.
  const { data, dataUpdatedAt, error, refetch } = useQuery<Item | null>({
    queryKey: buildRecordKey(domainId, resourceType, recordId),
    queryFn: () => account.client.sendRequest(request),
    enabled: !outboxItems.some((item) => item.effect === 'create'),
    ...useScreenQueryOptions(),
  });

  const listedCopy = useMemo(
    () => findListedRecord<Item>(account.queryClient, domainId, resourceType, recordId),
    [account, domainId, resourceType, recordId],
  );
  const serverRecord =
    listedCopy && listedCopy.updatedAt > dataUpdatedAt ? listedCopy.record : data;
  const record = useMemo(
    () => overlayPendingItems<Item>(serverRecord ? [serverRecord] : [], outboxItems)[0],
    [serverRecord, outboxItems],
  );

  const isDeleted = record === undefined && serverRecord !== undefined;
  return isDeleted
    ? { status: 'missing', data: undefined, refetch }
    : buildValueResult({ data: record, error, refetch });
}

function buildValueQueryOptions<Value>(
  { account, domainId }: DomainScope,
  resourceType: string,
  request: ApiRequest<Value>,
): UseQueryOptions<Value> {
  return {
    queryKey: [domainId, resourceType, 'value', request],
    queryFn: () => account.client.sendRequest(request),
  };
}

/** Reads a response that no outbox write overlays, such as an aggregate. */
export function useValue<Value>(
  resourceType: string,
  request: ApiRequest<Value>,
): ValueResult<Value> {
  const options = buildValueQueryOptions(useDomainScope(), resourceType, request);
  return buildValueResult<Value>(useQuery({ ...options, ...useScreenQueryOptions() }));
}
