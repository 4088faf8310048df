import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { useDomains } from '../api/domains';
import { deleteFormerDomainData } from '../api/former-domains';
import { useAccount } from '../api/scope';
import { useStartupResult } from '../hooks/useStartupResult';
import { logFailure } from '../utils/app-error';
import { DomainSelectionContext, type DomainSelection } from './domain';

const STORAGE_KEY = 'current-domain-id';

export function DomainSelectionProvider({ children }: PropsWithChildren): ReactElement | null {
  const account = useAccount();
  const { data: domains } = useDomains();
  const storedSelection = useStartupResult(
    useCallback(() => account.storage.readValue<string>(STORAGE_KEY), [account]),
  );
  const [selectedId, setSelectedId] = useState<string>();
  const currentDomain = domains?.find(
    (domain) => domain.id === (selectedId ?? storedSelection?.value),
  );

  useEffect(() => {
    if (domains) {
      deleteFormerDomainData(
        account,
        domains.map((domain) => domain.id),
      ).catch(logFailure);
    }
  }, [account, domains]);

  const selection = useMemo(
    (): DomainSelection => ({
      currentDomain,
      selectDomain: (domainId) => {
        setSelectedId(domainId);
        account.storage.writeValue(STORAGE_KEY, domainId).catch(logFailure);
      },
    }),
    [account, currentDomain],
  );

  return storedSelection ? (
    <DomainSelectionContext value={selection}>{children}</DomainSelectionContext>
  ) : null;
}
