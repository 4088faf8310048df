import type { Schemas } from './request';

/** The server's input limits. The type holds each exact value, so a mismatch doesn't compile. */
export const LIMITS: Schemas['Limits'] = {
  titleLength: 120,
  domainNameMinLength: 2,
  domainNameLength: 60,
  fileNameLength: 255,
  longTextLength: 10_000,
  emailLength: 254,
  passwordMinLength: 10,
  passwordLength: 200,
  inviteCodeLength: 8,
  checklistItemCount: 100,
  attachmentCount: 20,
  attendeeCount: 500,
  teamMemberCount: 2000,
  templateFieldCount: 50,
  templateStepCount: 20,
  choiceOptionCount: 50,
  answerIntegerDigits: 11,
  answerDecimalDigits: 4,
  folderDepth: 20,
  pageSize: 200,
  jsonBodyBytes: 1_048_576,
  fileSizeBytes: 26_214_400,
};
