import { t } from 'i18next';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { OutboxItem } from '../../offline/outbox-item';
import { buildRecordKey, type ListData } from '../../offline/query-cache';
import type { Account } from '../account';
import type { Domain } from '../domains';
import { DOMAINS_KEY } from '../query-keys';
import { buildRequest, type Schemas } from '../request';
import { useAccount } from '../scope';
import type { Write } from '../writes';

export type Notification = Schemas['Notification'];

export const NOTIFICATION_RESOURCE = 'notification';

// A read is a resource of its own, because one read can change many notifications and a count.
const READ_RESOURCE = 'notificationRead';

/** Marks the notification `id` read and, with `createdUntil`, all that are no newer. */
interface NotificationRead {
  id: string;
  createdUntil?: string;
}

export function buildMarkRead(
  domainId: string,
  notificationId: string,
  title: string = t('notifications.title'),
): Write<NotificationRead> {
  return {
    op: 'notificationRead.markOne',
    effect: 'update',
    record: { id: notificationId },
    title,
    request: buildRequest('post', '/domains/{domainId}/notifications/{notificationId}/read', {
      path: { domainId, notificationId },
    }),
  };
}

/** Notifications that arrive after `newest` stay unread, however late the write is sent. */
export function buildMarkAllRead(newest: Notification): Write<NotificationRead> {
  const body = { createdUntil: newest.createdAt };
  return {
    op: 'notificationRead.markAll',
    effect: 'update',
    record: { id: newest.id },
    patch: body,
    title: t('notifications.title'),
    request: buildRequest('post', '/domains/{domainId}/notifications/read-all', {
      path: { domainId: newest.domainId },
      body,
    }),
  };
}

function applyReadToList(notifications: Notification[], read: OutboxItem): Notification[] {
  const { createdUntil = '' }: Partial<NotificationRead> = read.patch;
  return notifications.map((notification) =>
    notification.id === read.recordId || notification.createdAt <= createdUntil
      ? { ...notification, readAt: notification.readAt ?? read.createdAt }
      : notification,
  );
}

function applyReadToCount(unreadCount: number, read: OutboxItem): number {
  return 'createdUntil' in read.patch ? 0 : Math.max(unreadCount - 1, 0);
}

function isPendingRead(item: OutboxItem): boolean {
  return item.resourceType === READ_RESOURCE && item.state === 'pending';
}

function usePendingReads(domainId: string): OutboxItem[] {
  return useStore(
    useAccount().outbox.store,
    useShallow(({ items }) =>
      items.filter((item) => item.domainId === domainId && isPendingRead(item)),
    ),
  );
}

/** Returns a domain's `notifications` with its unsent reads applied. */
export function useReadOverlay(domainId: string, notifications: Notification[]): Notification[] {
  const reads = usePendingReads(domainId);
  return useMemo(() => reads.reduce(applyReadToList, notifications), [reads, notifications]);
}

export function useUnreadCount(domain: Domain): number {
  return usePendingReads(domain.id).reduce(applyReadToCount, domain.unreadCount);
}

function cacheRemovedRead({ queryClient }: Account, read: OutboxItem): void {
  // The outbox caches the response of a sent item. A discarded item has none.
  const responseKey = buildRecordKey(read.domainId, READ_RESOURCE, read.recordId);
  if (queryClient.getQueryData(responseKey) === undefined) {
    return;
  }
  queryClient.removeQueries({ queryKey: responseKey });
  queryClient.setQueriesData<ListData<Notification>>(
    { queryKey: [read.domainId, NOTIFICATION_RESOURCE, 'list'] },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({ ...page, items: applyReadToList(page.items, read) })),
      },
  );
  queryClient.setQueryData<Domain[]>(DOMAINS_KEY, (domains) =>
    domains?.map((domain) =>
      domain.id === read.domainId
        ? { ...domain, unreadCount: applyReadToCount(domain.unreadCount, read) }
        : domain,
    ),
  );
}

/** Applies each sent read to the cached list and count, so that no mark returns until a refetch. */
export function subscribeToSentReads(account: Account): () => void {
  return account.outbox.store.subscribe((_state, previousState) => {
    previousState.items
      .filter((item) => isPendingRead(item) && !account.outbox.findItem(item.id))
      .forEach((read) => cacheRemovedRead(account, read));
  });
}
