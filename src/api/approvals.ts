import type { Synced } from '../offline/pending-overlay';
import { compareStrings } from '../utils/compare';
import { useClaims, type Claim } from './claims/claim-queries';
import type { ListResult } from './lists';
import { useProcesses, type Process } from './processes/process-queries';

export type Approval = { id: string; waitingSince: string } & (
  { type: 'claim'; claim: Synced<Claim> } | { type: 'process'; process: Synced<Process> }
);

interface Approvals extends ListResult<Approval> {
  claims: ListResult<Claim>;
  processes: ListResult<Process>;
}

/** Merges the modules' own lists instead of reading `/approvals`, so that unsent decisions count. */
export function useApprovals(): Approvals {
  const claims = useClaims('review');
  const processes = useProcesses('waiting');
  const lists = [claims, processes];
  const items = [
    ...claims.items.map((claim): Approval => ({
      type: 'claim',
      id: claim.id,
      waitingSince: claim.submittedAt ?? claim.createdAt,
      claim,
    })),
    ...processes.items.map((process): Approval => ({
      type: 'process',
      id: process.id,
      waitingSince: process.waitingSince ?? process.createdAt,
      process,
    })),
  ].sort((left, right) => compareStrings(left.waitingSince, right.waitingSince));
  const { status, failure } = claims.status === 'ready' ? processes : claims;

  return {
    claims,
    processes,
    items,
    status,
    failure,
    hasMore: lists.some((list) => list.hasMore),
    isLoadingMore: lists.some((list) => list.isLoadingMore),
    loadMore: () => lists.forEach((list) => list.loadMore()),
    refetch: () => Promise.all(lists.map((list) => list.refetch())),
  };
}
