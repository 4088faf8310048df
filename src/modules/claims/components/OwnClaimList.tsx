import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isClaimClosed, useClaims, type Claim } from '../../../api/claims/claim-queries';
import { CardList } from '../../../components/lists/CardList';
import { useCurrentDomain } from '../../../contexts/domain';
import { formatMoney } from '../../../i18n/format-numbers';
import { formatTotals } from '../claim-totals';
import { ClaimRow } from './ClaimRow';
import { TotalsHeader } from './TotalsHeader';

const WAITING_STATUSES = ['submitted', 'approved'] as const;
const OPEN_STATUSES = ['draft', ...WAITING_STATUSES] as const;

export function OwnClaimList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { defaultCurrency } = useCurrentDomain();
  const openClaims = useClaims('open');
  const closedClaims = useClaims('closed');
  const getOpenClaims = (status: Claim['status']): Claim[] =>
    openClaims.items.filter((claim) => claim.status === status);

  const sections = [
    ...OPEN_STATUSES.map((status) => ({
      key: status,
      header: { title: t(`claims.groups.${status}`) },
      items: getOpenClaims(status),
    })),
    { key: 'closed', header: { title: t('claims.groups.closed') }, items: closedClaims.items },
  ];
  const stats = WAITING_STATUSES.map((status) => ({
    label: t(`claims.groups.${status}`),
    value: formatTotals(getOpenClaims(status)).join('\n') || formatMoney('0', defaultCurrency),
  }));
  const hasTotals = openClaims.status === 'ready' && sections.some(({ items }) => items.length > 0);
  const createAction = {
    label: t('claims.newClaim'),
    onPress: () => navigation.navigate('ClaimForm', {}),
  };

  return (
    <CardList
      query={{
        ...(openClaims.status === 'ready' ? closedClaims : openClaims),
        refetch: () => Promise.all([openClaims.refetch(), closedClaims.refetch()]),
      }}
      header={hasTotals ? <TotalsHeader stats={stats} /> : undefined}
      sections={sections}
      renderItem={(claim) => <ClaimRow claim={claim} isStatusShown={isClaimClosed(claim)} />}
      empty={{
        icon: 'receipt-outline',
        title: t('claims.empty.mine.title'),
        message: t('claims.empty.mine.message'),
        action: createAction,
      }}
      floatingAction={createAction}
    />
  );
}
