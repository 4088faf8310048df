import { useTranslation } from 'react-i18next';
import { findDomainWrites, leaveDomain, type Domain } from '../../api/domains';
import { useAccount } from '../../api/scope';
import { useDeviceServices } from '../../device/device-services';
import { showToast } from '../../hooks/toast';
import { useConfirmation } from '../../hooks/useConfirmation';
import { describeError } from '../../i18n/describe-failure';

/** Returns a function that asks first, leaves the domain, and explains a refusal. */
export function useLeaveDomain(): (domain: Domain) => Promise<void> {
  const { t } = useTranslation();
  const account = useAccount();
  const requestConfirmation = useConfirmation();
  const { showConfirmation } = useDeviceServices();

  return async ({ id, name }) => {
    const count = findDomainWrites(account, id).length;
    const message =
      count > 0
        ? `${t('domains.leaveUnsent', { count })} ${t('domains.leaveMessage')}`
        : t('domains.leaveMessage');
    if (
      !(await requestConfirmation({
        title: t('domains.leaveTitle', { name }),
        message,
        confirmLabel: t('domains.leave'),
      }))
    ) {
      return;
    }
    try {
      await leaveDomain(account, id);
      showToast({ message: t('domains.left', { name }) });
    } catch (error) {
      await showConfirmation({
        title: t('domains.leaveRefusedTitle'),
        message: describeError(error),
        confirmLabel: t('common.ok'),
      });
    }
  };
}
