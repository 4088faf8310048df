import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import {
  StackActions,
  usePreventRemoveContext,
  type NavigationHelpers,
  type ParamListBase,
} from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import type { Account } from '../api/account';
import type { Domain } from '../api/domains';
import { buildMarkRead } from '../api/notifications/notification-reads';
import { DOMAINS_KEY } from '../api/query-keys';
import { useAccount } from '../api/scope';
import { queueWrite } from '../api/writes';
import { OpenSheetsContext } from '../components/sheets/open-sheets';
import { useDomainSelection } from '../contexts/domain';
import { usePendingLink, type PendingLink } from '../contexts/pending-link';
import { useSession } from '../contexts/session';
import { showToast } from '../hooks/toast';
import { useConfirmation } from '../hooks/useConfirmation';
import { getRecordRoute, type StackRoute } from '../hooks/useOpenRecord';
import { logFailure } from '../utils/app-error';

type StackNavigation = Pick<NavigationHelpers<ParamListBase>, 'dispatch' | 'getState'>;

const NOTIFICATIONS_ROUTE: StackRoute = { name: 'Notifications', params: undefined };

async function hasMembership({ queryClient }: Account, domainId: string): Promise<boolean> {
  const isListed = (): boolean =>
    queryClient.getQueryData<Domain[]>(DOMAINS_KEY)?.some(({ id }) => id === domainId) ?? false;
  if (!isListed()) {
    await queryClient.refetchQueries({ queryKey: DOMAINS_KEY }, { cancelRefetch: false });
  }
  return isListed();
}

function pushRoute(navigation: StackNavigation, { name, params }: StackRoute): void {
  const currentRoute = navigation.getState().routes.at(-1);
  if (currentRoute?.name !== name || !shallow(currentRoute.params, params)) {
    navigation.dispatch(StackActions.push(name, params));
  }
}

function markLinkRead(account: Account, { domainId, notificationId, userId }: PendingLink): void {
  if (notificationId && userId === account.userId) {
    const write = buildMarkRead(domainId, notificationId);
    queueWrite({ account, domainId, userId }, write).catch(logFailure);
  }
}

/**
 * Opens the pending link. For a link into another domain it only switches the domain, and that
 * domain's stack then mounts a handler of its own.
 */
export function LinkHandler({ navigation }: { navigation: StackNavigation }): null {
  const { t } = useTranslation();
  const account = useAccount();
  const isSignedIn = Boolean(useSession()?.credential);
  const { currentDomain, selectDomain } = useDomainSelection();
  const { pendingLink, setPendingLink } = usePendingLink();
  const { preventedRoutes } = usePreventRemoveContext();
  const sheets = useBottomSheetModal();
  const openSheetsStore = useContext(OpenSheetsContext);
  const requestConfirmation = useConfirmation();

  /** A link closes the open sheets, and switching the domain closes the open forms too. */
  async function confirmLosingEdits(isSwitchingDomain: boolean): Promise<boolean> {
    const hasEditedForm = Object.values(preventedRoutes).some((route) => route.preventRemove);
    const hasEditedSheet = openSheetsStore.getState().sheets.some((sheet) => sheet.isDirty);
    const isLosingEdits = hasEditedSheet || (isSwitchingDomain && hasEditedForm);
    return (
      !isLosingEdits ||
      requestConfirmation({
        title: t('common.form.discardTitle'),
        message: t('notifications.link.discardMessage'),
        confirmLabel: t('common.discard'),
        cancelLabel: t('common.form.keepEditing'),
      })
    );
  }

  const openLink = useEffectEvent(async (link: PendingLink) => {
    const isSwitchingDomain = link.domainId !== currentDomain?.id;
    if (!(await hasMembership(account, link.domainId))) {
      showToast({ message: t('notifications.link.unknownDomain'), isError: true });
    } else if (await confirmLosingEdits(isSwitchingDomain)) {
      if (isSwitchingDomain) {
        return selectDomain(link.domainId);
      }
      // An open sheet would stay on top, and seem to belong to the linked record.
      sheets.dismissAll();
      pushRoute(navigation, link.record ? getRecordRoute(link.record) : NOTIFICATIONS_ROUTE);
      markLinkRead(account, link);
    }
    setPendingLink(undefined);
  });

  useEffect(() => {
    if (pendingLink && isSignedIn) {
      openLink(pendingLink).catch(logFailure);
    }
  }, [pendingLink, isSignedIn]);

  return null;
}
