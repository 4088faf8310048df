import { useMemo } from 'react';
import { compareNewestFirst, compareStrings } from '../../utils/compare';
import { matchesSearchText } from '../../utils/text';
import { defineCommentList, type Comment } from '../comments';
import { prefetchList, useList, type ListDefinition, type ListResult } from '../lists';
import { useRecord, type RecordResult } from '../records';
import { buildRequest, type Schemas } from '../request';
import { useDomainScope, type DomainScope } from '../scope';

export type Process = Schemas['Process'];
export type HistoryEntry = Process['history'][number];

export const PROCESS_FILTERS = ['waiting', 'started', 'all'] as const;
export type ProcessFilter = (typeof PROCESS_FILTERS)[number];

/** Whether the process's name and answers contain every word of `searchText`. */
export function matchesProcessSearch({ name, data }: Process, searchText: string): boolean {
  const texts = Object.values(data).filter((value) => typeof value === 'string');
  return matchesSearchText([name, ...texts].join(' '), searchText);
}

function matchesFilter(process: Process, filter: ProcessFilter, userId: string): boolean {
  switch (filter) {
    case 'waiting':
      return process.permissions.canDecide;
    case 'started':
      return process.startedBy === userId;
    case 'all':
      return true;
  }
}

function compareByWaitingTime(left: Process, right: Process): number {
  return (
    compareStrings(left.waitingSince ?? '', right.waitingSince ?? '') ||
    compareStrings(left.id, right.id)
  );
}

function defineProcessList(
  { domainId, userId }: DomainScope,
  filter: ProcessFilter,
  searchText = '',
): ListDefinition<Process> {
  return {
    resourceType: 'process',
    request: buildRequest('get', '/domains/{domainId}/processes', {
      path: { domainId },
      query: { filter, q: searchText || undefined },
    }),
    includesRecord: (process) =>
      matchesFilter(process, filter, userId) && matchesProcessSearch(process, searchText),
    compareRecords: filter === 'waiting' ? compareByWaitingTime : compareNewestFirst,
    isSearch: searchText !== '',
  };
}

export function useProcesses(filter: ProcessFilter, searchText?: string): ListResult<Process> {
  const scope = useDomainScope();
  return useList(
    useMemo(() => defineProcessList(scope, filter, searchText), [scope, filter, searchText]),
  );
}

export function useProcess(processId: string): RecordResult<Process> {
  const path = { domainId: useDomainScope().domainId, processId };
  return useRecord(
    'process',
    processId,
    buildRequest('get', '/domains/{domainId}/processes/{processId}', { path }),
  );
}

export function useProcessComments(processId: string): ListResult<Comment> {
  const { domainId } = useDomainScope();
  const definition = useMemo(() => {
    const request = buildRequest('get', '/domains/{domainId}/processes/{processId}/comments', {
      path: { domainId, processId },
    });
    return defineCommentList(processId, request);
  }, [domainId, processId]);
  return useList(definition);
}

export async function prefetchProcesses(scope: DomainScope): Promise<void> {
  await Promise.all(
    PROCESS_FILTERS.map((filter) => prefetchList(scope, defineProcessList(scope, filter))),
  );
}
