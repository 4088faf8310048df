import { selectRows } from '../../database/connection.js';
import { FileReference } from '../../database/models/file-reference.js';
import type { StoredFile } from '../../database/models/stored-file.js';
import type { Caller } from '../../http/authentication.js';
import { RECORD_ACCESS_CHECKS } from './record-access.js';

async function canSeeProfile(callerId: string, userId: string): Promise<boolean> {
  const sharedDomains = await selectRows(
    `SELECT domain_id FROM memberships WHERE user_id = $callerId AND active
     INTERSECT SELECT domain_id FROM memberships WHERE user_id = $userId AND active`,
    { callerId, userId },
  );
  return callerId === userId || sharedDomains.length > 0;
}

/** `membership` is the caller's membership in the file's domain. */
export async function canReadFile(
  { session, membership }: Caller,
  file: StoredFile,
): Promise<boolean> {
  if (membership?.userId === file.uploaderId) {
    return true;
  }
  const references = await FileReference.findAll({
    where: { storageKey: file.storageKey },
    raw: true,
  });
  for (const [recordType, canReadRecords] of Object.entries(RECORD_ACCESS_CHECKS)) {
    const recordIds = references
      .filter((reference) => reference.recordType === recordType)
      .map((reference) => reference.recordId);
    if (membership && recordIds.length > 0 && (await canReadRecords(membership, recordIds))) {
      return true;
    }
  }
  const isProfilePhoto = references.some((reference) => reference.recordType === 'user');
  return isProfilePhoto && canSeeProfile(session.userId, file.uploaderId);
}
