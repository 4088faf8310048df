import type { QueryClient } from '@tanstack/react-query';
import type { OutboxItem } from '../offline/outbox-item';
import type { ScopedStorage } from '../offline/scoped-storage';
import type { AccountFiles } from './files/account-files';
import {
  ACCOUNT_SCOPE,
  DOMAIN_KEY_ROOT,
  DOMAINS_KEY,
  getDomainKeyPrefix,
  PROFILE_RESOURCE,
} from './query-keys';
import type { Schemas } from './request';

interface AccountStores {
  queryClient: QueryClient;
  storage: ScopedStorage;
  files: AccountFiles;
}

async function findStoredScopes({
  queryClient,
  storage,
  files,
}: AccountStores): Promise<Set<string>> {
  const queries = queryClient.getQueryCache().getAll();
  const storageKeys = await storage.listKeys(DOMAIN_KEY_ROOT);
  return new Set([
    ...queries.map(({ queryKey }) => String(queryKey[0])),
    ...storageKeys.flatMap((key) => key.slice(DOMAIN_KEY_ROOT.length).split('/', 1)),
    ...(await files.listDomainIds()),
  ]);
}

/** Deletes the data of every domain except `activeDomainIds`. Outbox items stay. */
export async function deleteFormerDomainData(
  stores: AccountStores,
  activeDomainIds: string[],
): Promise<void> {
  const formerDomainIds = [...(await findStoredScopes(stores))].filter(
    (scope) => scope !== ACCOUNT_SCOPE && !activeDomainIds.includes(scope),
  );
  for (const domainId of formerDomainIds) {
    stores.queryClient.removeQueries({ queryKey: [domainId] });
    await stores.storage.removeEntries(getDomainKeyPrefix(domainId));
    await stores.files.removeDomainFiles(domainId);
  }
}

/** Takes a domain out of the cached domain list, which closes it and deletes its data. */
export function removeDomainFromList(queryClient: QueryClient, domainId: unknown): void {
  queryClient.setQueryData<Schemas['Domain'][]>(DOMAINS_KEY, (domains) =>
    domains?.filter((domain) => domain.id !== domainId),
  );
}

/** A profile photo that was queued in a former domain is uploaded to a current one. */
export function getUploadDomainId(queryClient: QueryClient, item: OutboxItem): string {
  if (item.resourceType !== PROFILE_RESOURCE) {
    return item.domainId;
  }
  const domains = queryClient.getQueryData<Schemas['Domain'][]>(DOMAINS_KEY) ?? [];
  const domain = domains.find(({ id }) => id === item.domainId) ?? domains[0];
  return domain?.id ?? item.domainId;
}
