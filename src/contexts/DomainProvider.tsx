import { t } from 'i18next';
import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useDirectoryQuery, type Directory } from '../api/directory';
import type { Domain } from '../api/domains';
import { DomainScopeContext, useAccount, useIsOnline } from '../api/scope';
import { prefetchWorkingSet } from '../api/working-set';
import { CurrentDomainContext, DirectoryContext, type DirectoryLookup } from './domain';

function buildDirectoryLookup(
  { members, teams }: Directory = { members: [], teams: [] },
): DirectoryLookup {
  const membersById = new Map(members.map((member) => [member.userId, member]));
  return {
    activeMembers: members.filter((member) => member.active),
    teams,
    findMember: (userId) => membersById.get(userId),
    getMemberName: (userId) => membersById.get(userId)?.displayName ?? t('common.unknownMember'),
  };
}

/** Provides one domain to its screens. Give it `key={domain.id}`, so that domains share no state. */
export function DomainProvider({
  domain,
  children,
}: PropsWithChildren<{ domain: Domain }>): ReactElement {
  const account = useAccount();
  const isOnline = useIsOnline();
  const scope = useMemo(
    () => ({ account, domainId: domain.id, userId: account.userId }),
    [account, domain.id],
  );
  const { data: directory } = useDirectoryQuery(scope);
  const directoryLookup = useMemo(() => buildDirectoryLookup(directory), [directory]);

  useEffect(() => {
    if (isOnline) {
      void prefetchWorkingSet(scope);
    }
  }, [scope, isOnline]);

  return (
    <DomainScopeContext value={scope}>
      <CurrentDomainContext value={domain}>
        <DirectoryContext value={directoryLookup}>{children}</DirectoryContext>
      </CurrentDomainContext>
    </DomainScopeContext>
  );
}
