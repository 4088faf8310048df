import { useMemo } from 'react';
import { compareNewestFirst } from '../../utils/compare';
import { prefetchList, useList, type ListDefinition, type ListResult } from '../lists';
import { buildRequest } from '../request';
import { useDomainScope, type DomainScope } from '../scope';
import { NOTIFICATION_RESOURCE, useReadOverlay, type Notification } from './notification-reads';

function defineNotificationList(domainId: string): ListDefinition<Notification> {
  return {
    resourceType: NOTIFICATION_RESOURCE,
    request: buildRequest('get', '/domains/{domainId}/notifications', { path: { domainId } }),
    compareRecords: compareNewestFirst,
  };
}

export function useNotifications(): ListResult<Notification> {
  const { domainId } = useDomainScope();
  const list = useList(useMemo(() => defineNotificationList(domainId), [domainId]));
  return { ...list, items: useReadOverlay(domainId, list.items) };
}

export function prefetchNotifications(scope: DomainScope): Promise<void> {
  return prefetchList(scope, defineNotificationList(scope.domainId));
}
