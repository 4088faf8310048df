import type { CallerMembership } from '../../http/authentication.js';
import { encodeCursor, type Page, type PageQuery } from '../../http/pagination.js';
import { listClaims } from '../claims/claim-lists.service.js';
import { listProcesses } from '../processes/processes.service.js';
import type { Approval } from './approvals.schemas.js';

function compareApprovals(left: Approval, right: Approval): number {
  return (
    left.waitingSince.getTime() - right.waitingSince.getTime() || (left.id < right.id ? -1 : 1)
  );
}

/** Merges two lists. Both are ordered by their waiting time and id, so one cursor continues both. */
export async function listApprovals(
  membership: CallerMembership,
  query: PageQuery,
): Promise<Page<Approval>> {
  const [claims, processes] = await Promise.all([
    listClaims(membership, { ...query, filter: 'review' }),
    listProcesses(membership, { ...query, filter: 'waiting' }),
  ]);
  const approvals = [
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
  ].sort(compareApprovals);

  const items = approvals.slice(0, query.limit);
  const lastItem = items.at(-1);
  const hasMore =
    approvals.length > items.length || claims.nextCursor !== null || processes.nextCursor !== null;
  return {
    items,
    nextCursor: lastItem && hasMore ? encodeCursor([lastItem.waitingSince, lastItem.id]) : null,
  };
}
