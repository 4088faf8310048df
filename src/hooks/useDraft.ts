import { useEffect, useState } from 'react';
import { getDomainKeyPrefix } from '../api/query-keys';
import { useDomainScope } from '../api/scope';
import { logFailure } from '../utils/app-error';

/** Text state that survives leaving the screen and restarting the app. */
export function useDraft(draftKey: string): [text: string, setText: (text: string) => void] {
  const { account, domainId } = useDomainScope();
  const storageKey = `${getDomainKeyPrefix(domainId)}drafts/${draftKey}`;
  // Stored per key, so that a changed `draftKey` never shows the previous key's text.
  const [textsByKey, setTextsByKey] = useState<Record<string, string>>({});

  useEffect(() => {
    account.storage
      .readValue<string>(storageKey)
      .then(
        (storedText = '') =>
          setTextsByKey((typedTexts) => ({ [storageKey]: storedText, ...typedTexts })),
        logFailure,
      );
  }, [account, storageKey]);

  function saveText(newText: string): void {
    setTextsByKey((texts) => ({ ...texts, [storageKey]: newText }));
    const write = newText
      ? account.storage.writeValue(storageKey, newText)
      : account.storage.removeValue(storageKey);
    write.catch(logFailure);
  }

  return [textsByKey[storageKey] ?? '', saveText];
}
