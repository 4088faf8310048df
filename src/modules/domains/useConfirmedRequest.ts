import { useState } from 'react';
import type { ConfirmationOptions } from '../../device/device-services';
import { showErrorToast, showToast } from '../../hooks/toast';
import { useConfirmation } from '../../hooks/useConfirmation';

interface ConfirmedRequestOptions {
  confirmation: ConfirmationOptions;
  sendRequest: () => Promise<unknown>;
  successMessage: string;
}

/** The props of a button that asks first, waits for the server, and shows the outcome in a toast. */
export function useConfirmedRequest({
  confirmation,
  sendRequest,
  successMessage,
}: ConfirmedRequestOptions): { isLoading: boolean; onPress: () => Promise<void> } {
  const requestConfirmation = useConfirmation();
  const [isLoading, setIsLoading] = useState(false);

  async function handlePress(): Promise<void> {
    if (await requestConfirmation(confirmation)) {
      setIsLoading(true);
      await sendRequest().then(() => showToast({ message: successMessage }), showErrorToast);
      setIsLoading(false);
    }
  }

  return { isLoading, onPress: handlePress };
}
