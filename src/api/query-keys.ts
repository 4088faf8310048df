import type { QueryKey } from '@tanstack/react-query';

/** The first part of a key is a domain's id, or this value for data outside any domain. */
export const ACCOUNT_SCOPE = 'account';

export const DOMAINS_KEY: QueryKey = [ACCOUNT_SCOPE, 'domains'];

/** The user's name, photo and presence, which are the same in every domain. */
export const PROFILE_RESOURCE = 'profile';
export const PROFILE_KEY: QueryKey = [ACCOUNT_SCOPE, PROFILE_RESOURCE];

/** Members and teams, which no outbox write changes. */
export const DIRECTORY_RESOURCE = 'directory';

/** Whether every screen needs the query, so that it must never be evicted from storage. */
export function isEssentialQuery([scope, resourceType]: QueryKey): boolean {
  return scope === ACCOUNT_SCOPE || resourceType === DIRECTORY_RESOURCE;
}

export const DOMAIN_KEY_ROOT = 'domains/';

/** The prefix for a domain's keys in `Account.storage`. They are deleted when the membership ends. */
export function getDomainKeyPrefix(domainId: string): string {
  return `${DOMAIN_KEY_ROOT}${domainId}/`;
}
