import type { Transfer } from '../../offline/local-files';
import { AppError } from '../../utils/app-error';
import { REQUEST_TIMEOUT_MS } from '../http-client';

/** Creates a controller that also aborts when `signal` does. */
export function createLinkedController(signal: AbortSignal | undefined): AbortController {
  const abortController = new AbortController();
  signal?.addEventListener('abort', () => abortController.abort());
  if (signal?.aborted) {
    abortController.abort();
  }
  return abortController;
}

/** Runs an upload or download, and aborts it after REQUEST_TIMEOUT_MS without progress. */
export async function runTransfer<Result>(
  { signal, onProgress }: Transfer,
  startTransfer: (transfer: Required<Transfer>) => Promise<Result>,
): Promise<Result> {
  const abortController = new AbortController();
  const abortTransfer = (): void => abortController.abort();
  let timeout = setTimeout(abortTransfer, signal?.aborted ? 0 : REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortTransfer);

  function handleProgress(transferredBytes: number): void {
    clearTimeout(timeout);
    timeout = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
    onProgress?.(transferredBytes);
  }

  try {
    return await startTransfer({ signal: abortController.signal, onProgress: handleProgress });
  } catch (error) {
    if (signal?.aborted) {
      throw new AppError({ code: 'transfer_cancelled', message: 'The transfer was cancelled' });
    }
    throw abortController.signal.aborted
      ? new AppError({ code: 'network_error', message: `No progress for ${REQUEST_TIMEOUT_MS} ms` })
      : error;
  } finally {
    clearTimeout(timeout);
    signal?.removeEventListener('abort', abortTransfer);
  }
}
