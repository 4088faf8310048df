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

/**
 * Merges lists that are sorted oldest first. The result ends where a list with further pages does,
 * because its next item may be older than the other lists' remaining ones.
 */
function mergeOldestFirst(lists: { items: Approval[]; hasMore: boolean }[]): Approval[] {
  const approvals = lists
    .flatMap((list) => list.items)
    .sort((left, right) => compareStrings(left.waitingSince, right.waitingSince));
  const pageEnds = lists.filter((list) => list.hasMore).map((list) => list.items.at(-1));
  const endIndex = approvals.findIndex((approval) => pageEnds.includes(approval));
  return endIndex === -1 ? approvals : approvals.slice(0, endIndex + 1);
}

function buildClaimApproval(claim: Synced<Claim>): Approval {
  return { type: 'claim', id: claim.id, waitingSince: claim.submittedAt ?? claim.createdAt, claim };
}

function buildProcessApproval(process: Synced<Process>): Approval {
  const waitingSince = process.waitingSince ?? process.createdAt;
  return { type: 'process', id: process.id, waitingSince, process };
}

/** Merges the modules' own lists instead of reading `/approvals`, so that unsent decisions count. */
export function useApprovals(): Approvals {
  const claims = useClaims('review');
  const processes = useProcesses('waiting');
  const lists = [claims, processes];
  const items = mergeOldestFirst([
    { items: claims.items.map(buildClaimApproval), hasMore: claims.hasMore },
    { items: processes.items.map(buildProcessApproval), hasMore: processes.hasMore },
  ]);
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
