import { t } from 'i18next';
import { useMemo } from 'react';
import { useDomainScope } from '../api/scope';
import { queueWrite, submitWrite, type Write } from '../api/writes';
import type { Identified } from '../offline/outbox-item';
import { showErrorToast, showToast } from './toast';

interface Writes {
  /** For a one-tap action. It never waits for the server; false means that an error was shown. */
  queueAction: <Item extends Identified>(
    write: Write<Item>,
    successMessage?: string,
  ) => Promise<boolean>;
  /** For a form. It throws a prompt refusal, which the form shows. */
  submitForm: <Item extends Identified>(
    write: Write<Item>,
    successMessage: string,
  ) => Promise<void>;
}

export function useWrites(): Writes {
  const scope = useDomainScope();
  return useMemo(
    (): Writes => ({
      queueAction: async (write, successMessage) => {
        try {
          await queueWrite(scope, write);
        } catch (error) {
          showErrorToast(error);
          return false;
        }
        if (successMessage) {
          showToast({ message: successMessage });
        }
        return true;
      },
      submitForm: async (write, successMessage) => {
        const outcome = await submitWrite(scope, write);
        showToast({ message: outcome === 'sent' ? successMessage : t('sync.queuedToast') });
      },
    }),
    [scope],
  );
}
