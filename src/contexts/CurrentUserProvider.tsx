import type { PropsWithChildren, ReactElement } from 'react';
import { CurrentUserContext, useProfile, type User } from '../api/profile';

/** Provides the user's profile. `sessionUser` is used until the profile has been fetched. */
export function CurrentUserProvider({
  sessionUser,
  children,
}: PropsWithChildren<{ sessionUser: User }>): ReactElement {
  const user = useProfile(sessionUser);
  return <CurrentUserContext value={user}>{children}</CurrentUserContext>;
}
