import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaims } from '../../api/claims/claim-queries';
import { ChipGroup } from '../../components/ChipGroup';
import { ExportButton } from '../../components/ExportButton';
import { formatListCount } from '../../components/lists/list-entries';
import { Screen } from '../../components/screen/Screen';
import { useCurrentDomain } from '../../contexts/domain';
import { DecidedClaimList } from './components/DecidedClaimList';
import { OwnClaimList } from './components/OwnClaimList';
import { PayableClaimList } from './components/PayableClaimList';
import { PaymentFooter } from './components/PaymentFooter';
import { ReviewQueue } from './components/ReviewQueue';

const CLAIM_VIEWS = ['mine', 'review', 'payable', 'decided'] as const;
type ClaimView = (typeof CLAIM_VIEWS)[number];

function ReviewerScreen(): ReactElement {
  const { t } = useTranslation();
  const { canAdminister } = useCurrentDomain().permissions;
  const [view, setView] = useState<ClaimView>('mine');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const submittedClaims = useClaims('review');
  const payableClaims = useClaims('payable');
  const selectedClaims = payableClaims.items.filter((claim) => selectedIds.includes(claim.id));

  const counts: Partial<Record<ClaimView, string>> = {
    review: formatListCount(submittedClaims),
    payable: formatListCount(payableClaims),
  };
  const viewOptions = CLAIM_VIEWS.filter((value) => value !== 'payable' || canAdminister).map(
    (value) => ({
      value,
      label: t(`claims.views.${value}`),
      count: counts[value],
    }),
  );

  return (
    <Screen
      title={t('claims.title')}
      headerRight={canAdminister && <ExportButton type="claims" />}
      subheader={
        <ChipGroup
          isScrollable
          placement="surface"
          options={viewOptions}
          value={view}
          onChange={setView}
        />
      }
      footer={
        view === 'payable' && selectedClaims.length > 0 && <PaymentFooter claims={selectedClaims} />
      }
    >
      {view === 'mine' && <OwnClaimList />}
      {view === 'review' && <ReviewQueue claims={submittedClaims} />}
      {view === 'payable' && (
        <PayableClaimList
          claims={payableClaims}
          selectedIds={selectedIds}
          onSelectionChange={setSelectedIds}
        />
      )}
      {view === 'decided' && <DecidedClaimList />}
    </Screen>
  );
}

export function ClaimsScreen(): ReactElement {
  const { t } = useTranslation();
  return useCurrentDomain().permissions.canReviewClaims ? (
    <ReviewerScreen />
  ) : (
    <Screen title={t('claims.title')}>
      <OwnClaimList />
    </Screen>
  );
}
