import { useQuery } from '@tanstack/react-query';
import type { OutboxItem } from '../offline/outbox-item';
import type { Account } from './account';
import { removeDomainFromList } from './former-domains';
import { LIMITS } from './limits';
import { fetchAllPages } from './lists';
import { discardOutboxItems } from './outbox';
import { DOMAINS_KEY, PROFILE_RESOURCE } from './query-keys';
import { buildValueResult, POLL_INTERVAL_MS, type ValueResult } from './query-state';
import { buildRequest, type ApiRequest, type Schemas } from './request';
import { useAccount } from './scope';

export type Domain = Schemas['Domain'];
export type Role = Domain['role'];

export function useDomains(): ValueResult<Domain[]> {
  const { client } = useAccount();
  const request = buildRequest('get', '/domains', { query: { limit: LIMITS.pageSize } });
  return buildValueResult(
    useQuery({
      queryKey: DOMAINS_KEY,
      queryFn: () => fetchAllPages(client, request),
      refetchInterval: POLL_INTERVAL_MS,
    }),
  );
}

// Domain changes need a connection, so they bypass the outbox.
async function sendDomainRequest(
  { client, queryClient }: Account,
  request: ApiRequest<Domain>,
): Promise<Domain> {
  const savedDomain = await client.sendRequest(request);
  await queryClient.cancelQueries({ queryKey: DOMAINS_KEY });
  queryClient.setQueryData<Domain[]>(DOMAINS_KEY, (domains = []) => {
    const domainsById = new Map([...domains, savedDomain].map((domain) => [domain.id, domain]));
    return [...domainsById.values()];
  });
  return savedDomain;
}

export function joinDomain(account: Account, code: string): Promise<Domain> {
  return sendDomainRequest(account, buildRequest('post', '/domains/join', { body: { code } }));
}

export function updateDomain(
  account: Account,
  domainId: string,
  body: Schemas['UpdateDomainInput'],
): Promise<Domain> {
  return sendDomainRequest(
    account,
    buildRequest('patch', '/domains/{domainId}', { path: { domainId }, body }),
  );
}

export function regenerateInviteCode(account: Account, domainId: string): Promise<Domain> {
  return sendDomainRequest(
    account,
    buildRequest('post', '/domains/{domainId}/invite-code', { path: { domainId } }),
  );
}

/** The unsent writes that leaving the domain discards. Profile changes apply to every domain. */
export function findDomainWrites({ outbox }: Account, domainId: string): OutboxItem[] {
  return outbox
    .getItems()
    .filter((item) => item.domainId === domainId && item.resourceType !== PROFILE_RESOURCE);
}

export async function leaveDomain(account: Account, domainId: string): Promise<void> {
  const { client, queryClient } = account;
  await client.sendRequest(
    buildRequest('post', '/domains/{domainId}/leave', { path: { domainId } }),
  );
  await discardOutboxItems(account, findDomainWrites(account, domainId));
  await queryClient.cancelQueries({ queryKey: DOMAINS_KEY });
  removeDomainFromList(queryClient, domainId);
}
