import { useTranslation } from 'react-i18next';
import type { Claim } from '../../api/claims/claim-queries';
import { buildClaimMarkPaid } from '../../api/claims/claim-writes';
import { useDomainScope } from '../../api/scope';
import { showToast } from '../../hooks/toast';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useWrites } from '../../hooks/useWrites';
import { formatTotals } from './claim-totals';

/** Returns a function that asks once, then queues a write per claim, so that a refusal affects only one. */
export function useMarkClaimsPaid(): (claims: Claim[]) => Promise<void> {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const requestConfirmation = useConfirmation();
  const { queueAction } = useWrites();

  return async (claims) => {
    const count = claims.length;
    const isConfirmed = await requestConfirmation({
      title: t('claims.payment.confirmTitle', { count }),
      message: t('claims.payment.confirmMessage', { total: formatTotals(claims).join(' + ') }),
      confirmLabel: t('claims.payment.markPaid'),
      isDestructive: false,
    });
    if (!isConfirmed) {
      return;
    }
    for (const claim of claims) {
      if (!(await queueAction(buildClaimMarkPaid(scope, claim)))) {
        return;
      }
    }
    showToast({ message: t('claims.payment.toast', { count }) });
  };
}
