import { useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { overlayPendingItems } from '../offline/pending-overlay';
import type { Account } from './account';
import type { FileInfo } from './files/file-info';
import { PROFILE_KEY, PROFILE_RESOURCE } from './query-keys';
import { buildRequest, type Schemas } from './request';
import { useAccount } from './scope';
import type { Write } from './writes';

export type User = Schemas['User'];

/** Holds the result of `useProfile`. */
export const CurrentUserContext = createContext<User | null>(null);

/** The user's profile with its unsent writes applied, whichever domain they were made in. */
export function useProfile(sessionUser: User): User {
  const { client, outbox } = useAccount();
  const { data: savedUser = sessionUser } = useQuery({
    queryKey: PROFILE_KEY,
    queryFn: () => client.sendRequest(buildRequest('get', '/me', {})),
  });
  const outboxItems = useStore(
    outbox.store,
    useShallow(({ items }) => items.filter((item) => item.resourceType === PROFILE_RESOURCE)),
  );
  return useMemo(
    () => overlayPendingItems([savedUser], outboxItems)[0] ?? savedUser,
    [savedUser, outboxItems],
  );
}

function buildProfileUpdate(
  user: User,
  patch: Schemas['UpdateProfileInput'],
): Omit<Write<User>, 'op' | 'title'> {
  return {
    effect: 'update',
    record: user,
    patch,
    request: buildRequest('patch', '/me', { body: patch }),
  };
}

export function buildNameUpdate(user: User, displayName: string): Write<User> {
  return {
    ...buildProfileUpdate(user, { displayName }),
    op: 'profile.updateName',
    title: displayName,
  };
}

export function buildPresenceUpdate(user: User, presence: User['presence']): Write<User> {
  return {
    ...buildProfileUpdate(user, { presence }),
    op: 'profile.updatePresence',
    title: t(`common.presence.${presence}`),
  };
}

/** Sets the profile photo, or removes it when `photo` is undefined. */
export function buildPhotoUpdate(user: User, photo: FileInfo | undefined): Write<User> {
  return {
    ...buildProfileUpdate(user, { photoKey: photo?.storageKey ?? null }),
    op: photo ? 'profile.updatePhoto' : 'profile.deletePhoto',
    title: user.displayName,
    files: photo && [photo],
  };
}

/** Bypasses the outbox, which would store the passwords on the phone. */
export function changePassword(
  { client }: Account,
  body: Schemas['ChangePasswordInput'],
): Promise<void> {
  return client.sendRequest(buildRequest('put', '/me/password', { body }));
}
