import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { overlayPendingItems } from '../../offline/pending-overlay';
import { buildRecordKey } from '../../offline/query-cache';
import type { Account } from '../account';
import { ACCOUNT_SCOPE } from '../query-keys';
import { buildValueResult, type ValueResult } from '../query-state';
import { buildRequest, type Schemas } from '../request';
import { useAccount } from '../scope';
import { queueWrite } from '../writes';

type NotificationSettings = Schemas['NotificationSettings'];
export type NotificationToggle = Exclude<keyof NotificationSettings, 'id'>;

const SETTINGS_RESOURCE = 'notificationSettings';

/** The user's toggles, which apply to all of their domains, with unsent changes applied. */
export function useNotificationSettings(): ValueResult<NotificationSettings> {
  const { client, outbox, userId } = useAccount();
  const { data, error, refetch } = useQuery({
    queryKey: buildRecordKey(ACCOUNT_SCOPE, SETTINGS_RESOURCE, userId),
    queryFn: () => client.sendRequest(buildRequest('get', '/me/notification-settings', {})),
  });
  const outboxItems = useStore(
    outbox.store,
    useShallow(({ items }) => items.filter((item) => item.resourceType === SETTINGS_RESOURCE)),
  );
  const [settings] = overlayPendingItems(data ? [data] : [], outboxItems);
  return buildValueResult({ data: settings, error, refetch });
}

export async function queueToggleChange(
  account: Account,
  settings: NotificationSettings,
  toggle: NotificationToggle,
  isEnabled: boolean,
): Promise<void> {
  const patch = { [toggle]: isEnabled };
  await queueWrite(
    { account, domainId: ACCOUNT_SCOPE, userId: account.userId },
    {
      op: isEnabled ? 'notificationSettings.enable' : 'notificationSettings.disable',
      effect: 'update',
      record: settings,
      patch,
      title: t(`notifications.toggles.${toggle}.title`),
      request: buildRequest('patch', '/me/notification-settings', { body: patch }),
    },
  );
}

/** Bypasses the outbox, since a token belongs to the session that sends it. */
export function registerPushToken({ client }: Account, pushToken: string): Promise<void> {
  return client.sendRequest(buildRequest('put', '/me/push-token', { body: { pushToken } }));
}
