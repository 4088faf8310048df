import { t } from 'i18next';
import { findClaimBlockedByTrip, queueClaimWithoutTrip } from '../../api/claims/blocked-claims';
import type { Action } from '../../components/Button';
import {
  buildEditAction,
  type RecoveryContext,
  type UnsentResources,
} from '../../components/sync/unsent-resource';
import { showErrorToast } from '../../hooks/toast';

function getRecoveryAction({ item, account, navigation }: RecoveryContext): Action | undefined {
  const blockedClaim = findClaimBlockedByTrip(account, item.recordId);
  if (blockedClaim) {
    return {
      label: t('claims.trip.sendWithout'),
      onPress: () => queueClaimWithoutTrip(account, blockedClaim).catch(showErrorToast),
    };
  }
  return buildEditAction(item, () => navigation.navigate('ClaimForm', { claimId: item.recordId }));
}

export const claimUnsentResources: UnsentResources = {
  claim: { icon: 'receipt', tone: 'warning', getRecoveryAction },
};
