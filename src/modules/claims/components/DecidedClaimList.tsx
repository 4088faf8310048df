import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaims } from '../../../api/claims/claim-queries';
import { CardList } from '../../../components/lists/CardList';
import { ClaimRow } from './ClaimRow';

export function DecidedClaimList(): ReactElement {
  const { t } = useTranslation();
  const claims = useClaims('decided');
  return (
    <CardList
      query={claims}
      sections={[{ key: 'decided', items: claims.items }]}
      renderItem={(claim) => <ClaimRow claim={claim} isOwnerShown isStatusShown />}
      empty={{
        icon: 'receipt-outline',
        title: t('claims.empty.decided.title'),
        message: t('claims.empty.decided.message'),
      }}
    />
  );
}
