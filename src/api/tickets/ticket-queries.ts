import { useMemo } from 'react';
import { compareStrings } from '../../utils/compare';
import { matchesSearchText } from '../../utils/text';
import { defineCommentList } from '../comments';
import {
  getCachedRecords,
  prefetchList,
  useList,
  type ListDefinition,
  type ListResult,
} from '../lists';
import { useRecord, type RecordResult } from '../records';
import { buildRequest, type Schemas } from '../request';
import { useDomainScope, type DomainScope } from '../scope';

/** An unsent ticket keeps its `firstComment`, so that its form can be reopened. */
export type Ticket = Schemas['Ticket'] & { firstComment?: TicketComment | null };
export type TicketComment = Schemas['TicketComment'];
export type TicketActivity = Schemas['TicketActivity'];

export const TICKET_CHANNELS: Ticket['channel'][] = ['phone', 'walk_in', 'email', 'other'];
export const TICKET_FILTERS = ['open', 'mine', 'unassigned', 'resolved'] as const;
export type TicketFilter = (typeof TICKET_FILTERS)[number];

/** The `number` of a ticket that the server has not stored yet. */
export const UNSENT_TICKET_NUMBER = 0;

const OPEN_TICKET_PAGE_COUNT = 4;
const PREFETCHED_THREAD_COUNT = 20;

interface TicketListOptions {
  /** Without it, tickets of every status are listed. */
  filter?: TicketFilter;
  searchText?: string;
}

export function isTicketOpen({ status }: Ticket): boolean {
  return status !== 'resolved' && status !== 'closed';
}

export function matchesTicketSearch(ticket: Ticket, searchText: string): boolean {
  return matchesSearchText(
    `${ticket.customerName} ${ticket.subject} #${ticket.number}`,
    searchText,
  );
}

function matchesFilter(ticket: Ticket, filter: TicketFilter | undefined, userId: string): boolean {
  switch (filter) {
    case 'open':
      return isTicketOpen(ticket);
    case 'mine':
      return isTicketOpen(ticket) && ticket.assigneeId === userId;
    case 'unassigned':
      return isTicketOpen(ticket) && ticket.assigneeId === null;
    case 'resolved':
      return !isTicketOpen(ticket);
    case undefined:
      return true;
  }
}

function defineTicketList(
  { domainId, userId }: DomainScope,
  { filter, searchText = '' }: TicketListOptions,
): ListDefinition<Ticket> {
  const sortField = filter === 'resolved' ? 'statusChangedAt' : 'createdAt';
  return {
    resourceType: 'ticket',
    request: buildRequest('get', '/domains/{domainId}/tickets', {
      path: { domainId },
      query: { filter, q: searchText || undefined },
    }),
    includesRecord: (ticket) =>
      matchesFilter(ticket, filter, userId) && matchesTicketSearch(ticket, searchText),
    compareRecords: (left, right) =>
      compareStrings(right[sortField], left[sortField]) || compareStrings(right.id, left.id),
    isSearch: searchText !== '',
  };
}

function defineThread(domainId: string, ticketId: string): ListDefinition<TicketComment> {
  const request = buildRequest('get', '/domains/{domainId}/tickets/{ticketId}/comments', {
    path: { domainId, ticketId },
  });
  return { ...defineCommentList(ticketId, request), request };
}

export function useTickets({ filter, searchText }: TicketListOptions): ListResult<Ticket> {
  const scope = useDomainScope();
  return useList(
    useMemo(() => defineTicketList(scope, { filter, searchText }), [scope, filter, searchText]),
  );
}

export function useTicket(ticketId: string): RecordResult<Ticket> {
  const { domainId } = useDomainScope();
  return useRecord(
    'ticket',
    ticketId,
    buildRequest('get', '/domains/{domainId}/tickets/{ticketId}', { path: { domainId, ticketId } }),
  );
}

export function useTicketThread(ticketId: string): ListResult<TicketComment> {
  const { domainId } = useDomainScope();
  return useList(useMemo(() => defineThread(domainId, ticketId), [domainId, ticketId]));
}

function getCachedTicketIds(scope: DomainScope, filter: TicketFilter): string[] {
  return getCachedRecords(scope, defineTicketList(scope, { filter })).map((ticket) => ticket.id);
}

/** Caches the inbox's lists, and the threads of the user's own and the newest open tickets. */
export async function prefetchTickets(scope: DomainScope): Promise<void> {
  await Promise.all(
    TICKET_FILTERS.map((filter) =>
      prefetchList(
        scope,
        defineTicketList(scope, { filter }),
        filter === 'open' ? OPEN_TICKET_PAGE_COUNT : 1,
      ),
    ),
  );

  const ticketIds = new Set([
    ...getCachedTicketIds(scope, 'mine'),
    ...getCachedTicketIds(scope, 'open'),
  ]);
  await Promise.all(
    [...ticketIds]
      .slice(0, PREFETCHED_THREAD_COUNT)
      .map((ticketId) => prefetchList(scope, defineThread(scope.domainId, ticketId))),
  );
}
