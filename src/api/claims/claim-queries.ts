import { useMemo } from 'react';
import { compareStrings } from '../../utils/compare';
import { prefetchList, useList, type ListDefinition, type ListResult } from '../lists';
import type { ValueResult } from '../query-state';
import { useRecord, useValue, type RecordResult } from '../records';
import { buildRequest, type Schemas } from '../request';
import { useDomainScope, type DomainScope } from '../scope';

export type Claim = Schemas['Claim'];
export type CurrencyTotal = Schemas['CurrencyTotal'];

export const CLAIM_CATEGORIES: Claim['category'][] = [
  'travel',
  'fuel',
  'meals',
  'lodging',
  'supplies',
  'other',
];

/** `open` and `closed` hold the user's own claims. */
type ClaimFilter = 'open' | 'closed' | 'review' | 'payable' | 'decided';

const PREFETCHED_FILTERS: ClaimFilter[] = ['open', 'closed', 'review'];

export function isClaimClosed({ status }: Claim): boolean {
  return status === 'paid' || status === 'rejected';
}

function matchesFilter(claim: Claim, filter: ClaimFilter, userId: string): boolean {
  switch (filter) {
    case 'open':
      return claim.userId === userId && !isClaimClosed(claim);
    case 'closed':
      return claim.userId === userId && isClaimClosed(claim);
    case 'review':
      return claim.permissions.canReview && claim.status === 'submitted';
    case 'payable':
      return claim.status === 'approved';
    case 'decided':
      return claim.permissions.canReview && claim.reviewedAt !== null;
  }
}

function compareClaims(left: Claim, right: Claim, filter: ClaimFilter): number {
  if (filter === 'review' || filter === 'payable') {
    return (
      compareStrings(left.submittedAt ?? '', right.submittedAt ?? '') ||
      compareStrings(left.id, right.id)
    );
  }
  const sortKey = filter === 'open' ? 'createdAt' : 'updatedAt';
  return compareStrings(right[sortKey], left[sortKey]) || compareStrings(right.id, left.id);
}

function defineClaimList(
  { domainId, userId }: DomainScope,
  filter: ClaimFilter,
): ListDefinition<Claim> {
  return {
    resourceType: 'claim',
    request: buildRequest('get', '/domains/{domainId}/claims', {
      path: { domainId },
      query: { filter },
    }),
    where: filter === 'open' || filter === 'closed' ? { userId } : undefined,
    includesRecord: (claim) => matchesFilter(claim, filter, userId),
    compareRecords: (left, right) => compareClaims(left, right, filter),
    // The user's totals are summed from this list, so that they include unsent writes.
    isLoadedWhole: filter === 'open',
  };
}

export function useClaims(filter: ClaimFilter): ListResult<Claim> {
  const scope = useDomainScope();
  return useList(useMemo(() => defineClaimList(scope, filter), [scope, filter]));
}

export function useClaim(claimId: string): RecordResult<Claim> {
  const { domainId } = useDomainScope();
  return useRecord(
    'claim',
    claimId,
    buildRequest('get', '/domains/{domainId}/claims/{claimId}', { path: { domainId, claimId } }),
  );
}

/** The totals of the whole `payable` list, including the pages that are not loaded. */
export function usePayableTotals(): ValueResult<Schemas['ClaimTotals']> {
  const { domainId } = useDomainScope();
  return useValue(
    'claim',
    buildRequest('get', '/domains/{domainId}/claim-totals', {
      path: { domainId },
      query: { filter: 'payable' },
    }),
  );
}

export async function prefetchClaims(scope: DomainScope): Promise<void> {
  await Promise.all(
    PREFETCHED_FILTERS.map((filter) => prefetchList(scope, defineClaimList(scope, filter))),
  );
}
