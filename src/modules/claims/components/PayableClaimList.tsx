import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePayableTotals, type Claim } from '../../../api/claims/claim-queries';
import type { ListResult } from '../../../api/lists';
import { Checkbox } from '../../../components/Checkbox';
import { CardList } from '../../../components/lists/CardList';
import { formatMoney } from '../../../i18n/format-numbers';
import { joinCaption } from '../../../utils/text';
import { sumByCurrency } from '../claim-totals';
import { ClaimRow } from './ClaimRow';
import { TotalsHeader } from './TotalsHeader';

interface PayableClaimListProps {
  claims: ListResult<Claim>;
  selectedIds: string[];
  onSelectionChange: (claimIds: string[]) => void;
}

export function PayableClaimList({
  claims,
  selectedIds,
  onSelectionChange,
}: PayableClaimListProps): ReactElement {
  const { t } = useTranslation();
  const serverTotals = usePayableTotals().data?.awaitingPayment ?? [];
  // A complete list is summed here, so that the totals reflect unsent writes.
  const totals = claims.hasMore ? serverTotals : sumByCurrency(claims.items);
  const stats = totals.map(({ amount, currency, claimCount }) => ({
    value: formatMoney(amount, currency),
    label: joinCaption(currency, t('claims.claimCount', { count: claimCount })),
  }));

  const claimIds = claims.items.map((claim) => claim.id);
  const selectionAction = claimIds.every((claimId) => selectedIds.includes(claimId))
    ? { label: t('claims.payment.clearSelection'), onPress: () => onSelectionChange([]) }
    : {
        label: claims.hasMore
          ? t('claims.payment.selectLoaded', { count: claimIds.length })
          : t('claims.payment.selectAll'),
        onPress: () => onSelectionChange(claimIds),
      };

  function renderClaim(claim: Claim): ReactElement {
    const isSelected = selectedIds.includes(claim.id);
    const otherIds = selectedIds.filter((claimId) => claimId !== claim.id);
    const checkbox = (
      <Checkbox
        label={t('claims.payment.select', { description: claim.description })}
        isChecked={isSelected}
        onPress={() => onSelectionChange(isSelected ? otherIds : [...otherIds, claim.id])}
      />
    );
    return <ClaimRow claim={claim} isOwnerShown checkbox={checkbox} />;
  }

  return (
    <CardList
      query={claims}
      header={<TotalsHeader stats={stats} />}
      sections={[
        {
          key: 'payable',
          header: { title: t('claims.groups.approved'), action: selectionAction },
          items: claims.items,
        },
      ]}
      renderItem={renderClaim}
      empty={{
        icon: 'wallet-outline',
        title: t('claims.empty.payable.title'),
        message: t('claims.empty.payable.message'),
      }}
    />
  );
}
