import type { OperationName } from '../i18n/en';
import {
  findStalledCreate,
  type Identified,
  type OutboxItem,
  type OutboxWrite,
} from '../offline/outbox-item';
import type { Synced } from '../offline/pending-overlay';
import { waitForItem } from '../offline/wait-for-item';
import { AppError } from '../utils/app-error';
import { isOnline } from './connectivity';
import type { FileInfo } from './files/file-info';
import type { ApiRequest } from './request';
import type { DomainScope } from './scope';

const FORM_WAIT_TIMEOUT_MS = 1500;

export interface Write<Item extends Identified> extends Pick<
  OutboxWrite,
  | 'effect'
  | 'elementPatch'
  | 'relatedChange'
  | 'title'
  | 'subtitle'
  | 'referencedIds'
  | 'requiresEarlierWrites'
> {
  /** `<resource type>.<operation>`. Each has a label under `operations` in the translations. */
  op: OperationName;
  /** The record as the user sees it; for a create, the new record. */
  record: Synced<Item>;
  /** The field values that screens show until the server has answered. */
  patch?: Partial<Item>;
  request: ApiRequest<Item | void>;
  /** The files whose keys the request's body holds. Those that are still local are uploaded first. */
  files?: FileInfo[];
  supersededOps?: OperationName[];
}

export type WriteOutcome = 'sent' | 'queued';

/** Persists a write in the outbox and returns without waiting for the server. */
export function queueWrite<Item extends Identified>(
  { account, domainId }: DomainScope,
  write: Write<Item>,
): Promise<OutboxItem> {
  const { record, request, patch = {}, files = [], ...fields } = write;
  const [resourceType = ''] = write.op.split('.');
  return account.outbox.addWrite({
    ...fields,
    domainId,
    resourceType,
    baseRecord: record,
    patch,
    payload: request,
    localFiles: account.files.getLocalFiles(files),
  });
}

/** Whether the record exists only on this phone, because its create was rejected or is blocked. */
export function hasStalledCreate({ account }: DomainScope, recordId: string): boolean {
  return findStalledCreate(account.outbox.getItems(), recordId) !== undefined;
}

/** Queues a form's write and waits briefly for the server. A refusal within that time is thrown. */
export async function submitWrite<Item extends Identified>(
  scope: DomainScope,
  write: Write<Item>,
): Promise<WriteOutcome> {
  const { outbox, connectivity } = scope.account;
  const isReplacement = hasStalledCreate(scope, write.record.id);
  const { id: itemId } = await queueWrite(scope, write);
  if (!isOnline(connectivity.store.getState())) {
    return 'queued';
  }

  const unsentItem = await waitForItem(outbox, itemId, FORM_WAIT_TIMEOUT_MS);
  if (unsentItem?.state === 'rejected' && unsentItem.lastError) {
    // A replaced create stays in the outbox, so that closing the form loses nothing.
    if (!isReplacement) {
      await outbox.discardItems([itemId]);
    }
    throw new AppError(unsentItem.lastError);
  }
  return unsentItem ? 'queued' : 'sent';
}
