import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApprovals, type Approval } from '../../api/approvals';
import { ClaimReviewCard } from '../../components/claims/ClaimReviewCard';
import { CardList } from '../../components/lists/CardList';
import { formatListCount } from '../../components/lists/list-entries';
import { Screen } from '../../components/screen/Screen';
import { ProcessApprovalCard } from './components/ProcessApprovalCard';

function renderApproval(approval: Approval): ReactElement {
  return approval.type === 'claim' ? (
    <ClaimReviewCard claim={approval.claim} />
  ) : (
    <ProcessApprovalCard process={approval.process} />
  );
}

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const approvals = useApprovals();
  const header = { title: t('approvals.order'), detail: formatListCount(approvals) };
  // A section of its own gives each approval a separate card.
  const sections = approvals.items.map((approval, index) => ({
    key: `section-${approval.id}`,
    header: index === 0 ? header : undefined,
    items: [approval],
  }));
  return (
    <Screen title={t('approvals.title')}>
      <CardList
        query={approvals}
        sections={sections}
        renderItem={renderApproval}
        empty={{
          icon: 'checkmark-done-outline',
          title: t('approvals.emptyTitle'),
          message: t('approvals.emptyMessage'),
        }}
      />
    </Screen>
  );
}
