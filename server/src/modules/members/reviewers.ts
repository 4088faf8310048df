import { escapeValue, selectRows } from '../../database/connection.js';
import type { CallerMembership } from '../../http/authentication.js';

// The `reviewers` view holds the one definition that claims and processes share.

export async function findReviewerIds(domainId: string, userId: string): Promise<string[]> {
  const rows = await selectRows<{ reviewerId: string }>(
    'SELECT reviewer_id AS "reviewerId" FROM reviewers WHERE domain_id = $domainId AND user_id = $userId',
    { domainId, userId },
  );
  return rows.map((row) => row.reviewerId);
}

/** An SQL subquery for the ids of the current and former members whom the caller reviews. */
export function buildRevieweeIdsSql({ domainId, userId }: CallerMembership): string {
  return `(SELECT user_id FROM reviewers WHERE domain_id = ${escapeValue(domainId)} AND reviewer_id = ${escapeValue(userId)})`;
}
