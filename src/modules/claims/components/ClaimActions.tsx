import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../../api/claims/claim-queries';
import { buildClaimSubmit, buildClaimWithdraw } from '../../../api/claims/claim-writes';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ClaimDecisionButtons } from '../../../components/claims/ClaimDecisionButtons';
import { useConfirmedAction } from '../../../hooks/useConfirmedAction';
import { useWrites } from '../../../hooks/useWrites';
import type { Synced } from '../../../offline/pending-overlay';
import { useMarkClaimsPaid } from '../useMarkClaimsPaid';

export function hasClaimActions({ status, permissions }: Claim): boolean {
  switch (status) {
    case 'draft':
    case 'rejected':
      return permissions.canEdit;
    case 'submitted':
      return permissions.canEdit || permissions.canReview;
    case 'approved':
      return permissions.canMarkPaid;
    case 'paid':
      return false;
  }
}

/** The buttons for the claim's next step. Render it only if `hasClaimActions(claim)`. */
export function ClaimActions({ claim }: { claim: Synced<Claim> }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queueConfirmedAction = useConfirmedAction();
  const { queueAction } = useWrites();
  const markClaimsPaid = useMarkClaimsPaid();

  function handleWithdraw(): Promise<void> {
    return queueConfirmedAction(buildClaimWithdraw(claim), {
      title: t('claims.withdrawTitle'),
      message: t('claims.withdrawMessage'),
      confirmLabel: t('claims.withdraw'),
      isDestructive: false,
      successMessage: t('claims.toasts.withdrawn'),
    });
  }

  switch (claim.status) {
    case 'draft':
      return (
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.edit')}
            onPress={() => navigation.navigate('ClaimForm', { claimId: claim.id })}
          />
          <Button
            label={t('claims.submit')}
            isDisabled={claim.receipts.length === 0 || claim.syncState === 'rejected'}
            onPress={() => queueAction(buildClaimSubmit(claim), t('claims.toasts.submitted'))}
          />
        </ButtonRow>
      );
    case 'submitted':
      return claim.permissions.canReview ? (
        <ClaimDecisionButtons claim={claim} />
      ) : (
        <Button variant="secondary" label={t('claims.withdraw')} onPress={handleWithdraw} />
      );
    case 'approved':
      return (
        <Button label={t('claims.payment.markPaid')} onPress={() => markClaimsPaid([claim])} />
      );
    case 'rejected':
      return (
        <Button
          label={t('claims.revise')}
          onPress={() => navigation.navigate('ClaimForm', { rejectedClaimId: claim.id })}
        />
      );
    case 'paid':
      return null;
  }
}
