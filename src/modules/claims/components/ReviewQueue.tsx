import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../../api/claims/claim-queries';
import type { ListResult } from '../../../api/lists';
import { ClaimReviewCard } from '../../../components/claims/ClaimReviewCard';
import { CardList } from '../../../components/lists/CardList';

export function ReviewQueue({ claims }: { claims: ListResult<Claim> }): ReactElement {
  const { t } = useTranslation();
  return (
    <CardList
      query={claims}
      sections={claims.items.map((claim) => ({ key: `section-${claim.id}`, items: [claim] }))}
      renderItem={(claim) => <ClaimReviewCard claim={claim} />}
      empty={{
        icon: 'checkmark-done-outline',
        title: t('claims.empty.review.title'),
        message: t('claims.empty.review.message'),
      }}
    />
  );
}
