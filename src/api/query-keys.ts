import type { QueryKey } from '@tanstack/react-query';

/** The first part of a key is a domain's id, or this value for data outside any domain. */
export const ACCOUNT_SCOPE = 'account';

export const DOMAINS_KEY: QueryKey = [ACCOUNT_SCOPE, 'domains'];

/** The user's name, photo and presence, which are the same in every domain. */
export const PROFILE_RESOURCE = 'profile';
export const PROFILE_KEY: QueryKey = [ACCOUNT_SCOPE, PROFILE_RESOURCE];

/** Members and teams, which no outbox write changes. */
export const DIRECTORY_RESOURCE = 'directory';
