import type { FileRecordType } from '../../database/models/file-reference.js';
import type { CallerMembership } from '../../http/authentication.js';
import { canReadAnyClaim } from '../claims/claims.policy.js';
import { canReadAnyDocument } from '../documents/documents.policy.js';

type AccessCheck = (
  membership: CallerMembership,
  recordIds: string[],
) => boolean | Promise<boolean>;

/** For each type of record that holds files: whether a member can read any of the given records. */
export const RECORD_ACCESS_CHECKS: Partial<Record<FileRecordType, AccessCheck>> = {
  task: () => true,
  vehicle_log: () => true,
  claim: canReadAnyClaim,
  document: canReadAnyDocument,
};
