import { t } from 'i18next';
import type { Claim } from '../../api/claims/claim-queries';
import type { TimelineEntry } from '../../components/Timeline';
import { formatDayAndTime } from '../../i18n/format-dates';

type HistoryEntry = Omit<TimelineEntry, 'key'>;
type GetMemberName = (userId: string) => string;

function buildPastEntry(
  title: string,
  instant: string,
  state: HistoryEntry['state'] = 'done',
): HistoryEntry {
  return { state, title, caption: formatDayAndTime(instant) };
}

function buildSubmissionEntry({ submittedAt }: Claim): HistoryEntry {
  return submittedAt
    ? buildPastEntry(t('claims.statuses.submitted'), submittedAt)
    : {
        state: 'current',
        title: t('claims.history.submission'),
        caption: t('claims.history.notSubmitted'),
      };
}

function buildReviewEntry(claim: Claim, getMemberName: GetMemberName): HistoryEntry {
  if (claim.reviewerId && claim.reviewedAt) {
    const name = getMemberName(claim.reviewerId);
    return claim.status === 'rejected'
      ? buildPastEntry(t('claims.history.rejectedBy', { name }), claim.reviewedAt, 'rejected')
      : {
          ...buildPastEntry(t('claims.history.approvedBy', { name }), claim.reviewedAt),
          quote: claim.reviewNote,
        };
  }
  const title = t('claims.history.approval');
  const caption = claim.permissions.canReview
    ? t('claims.history.waitingForYou')
    : t('claims.history.waitingForReviewer');
  return claim.status === 'submitted'
    ? { state: 'current', title, caption }
    : { state: 'upcoming', title };
}

function buildPaymentEntry(claim: Claim, getMemberName: GetMemberName): HistoryEntry {
  if (claim.paidBy && claim.paidAt) {
    return buildPastEntry(
      t('claims.history.paidBy', { name: getMemberName(claim.paidBy) }),
      claim.paidAt,
    );
  }
  const title = t('claims.history.payment');
  const caption = claim.permissions.canMarkPaid
    ? t('claims.history.waitingForYou')
    : t('claims.history.waitingForAdmin');
  return claim.status === 'approved'
    ? { state: 'current', title, caption }
    : { state: 'upcoming', title };
}

/** What has happened to the claim, followed by the steps that remain. */
export function buildClaimHistory(claim: Claim, getMemberName: GetMemberName): TimelineEntry[] {
  const entries = [
    buildPastEntry(t('claims.history.created'), claim.createdAt),
    ...claim.withdrawals.flatMap(({ submittedAt, withdrawnAt }) => [
      buildPastEntry(t('claims.statuses.submitted'), submittedAt),
      buildPastEntry(t('claims.history.withdrawn'), withdrawnAt, 'cancelled'),
    ]),
    buildSubmissionEntry(claim),
    buildReviewEntry(claim, getMemberName),
    ...(claim.status === 'rejected' ? [] : [buildPaymentEntry(claim, getMemberName)]),
  ];
  return entries.map((entry, index) => ({ ...entry, key: String(index) }));
}
