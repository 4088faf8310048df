import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClaim } from '../../api/claims/claim-queries';
import { ReceiptThumbnails } from '../../components/claims/ReceiptThumbnails';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { FallbackScreen } from '../../components/screen/FallbackScreen';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { SyncNotice } from '../../components/sync/SyncNotice';
import { Timeline } from '../../components/Timeline';
import { useDirectory } from '../../contexts/domain';
import { buildClaimHistory } from './claim-history';
import { ClaimActions, hasClaimActions } from './components/ClaimActions';
import { ClaimSummary } from './components/ClaimSummary';
import { DeleteDraftButton } from './components/DeleteDraftButton';
import type { ClaimRoutes } from './routes';

export function ClaimDetailScreen({
  route,
}: StaticScreenProps<ClaimRoutes['ClaimDetail']>): ReactElement {
  const { t } = useTranslation();
  const { getMemberName } = useDirectory();
  const claimQuery = useClaim(route.params.claimId);
  const claim = claimQuery.data;
  if (!claim) {
    return <FallbackScreen title={t('claims.detailTitle')} query={claimQuery} />;
  }

  return (
    <Screen
      title={t('claims.detailTitle')}
      headerRight={claim.status === 'draft' && <DeleteDraftButton claim={claim} />}
      footer={hasClaimActions(claim) && <ClaimActions claim={claim} />}
    >
      <ScrollContent onRefresh={claimQuery.refetch}>
        <SyncNotice recordId={claim.id} />
        <ClaimSummary claim={claim} />
        {claim.receipts.length > 0 && <SectionHeader title={t('claims.fields.receipts')} />}
        <ReceiptThumbnails receipts={claim.receipts} size="large" />
        <SectionHeader title={t('claims.history.title')} />
        <Timeline entries={buildClaimHistory(claim, getMemberName)} />
      </ScrollContent>
    </Screen>
  );
}
