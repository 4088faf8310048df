import { t } from 'i18next';
import { z } from 'zod';
import type { Member, Team } from '../../api/directory';
import { LIMITS } from '../../api/limits';
import type { Schemas } from '../../api/request';
import { createRequiredTextSchema } from '../../components/forms/text-schemas';
import { getChangedFields } from '../../utils/changed-fields';

export type TeamFormValues = Pick<Team, 'id' | 'name' | 'managerIds' | 'memberIds'>;
export type TeamUserField = 'managerIds' | 'memberIds';

export function getCandidates(activeMembers: Member[], field: TeamUserField): Member[] {
  return activeMembers.filter((member) => field === 'memberIds' || member.role !== 'member');
}

/** Drops people who left or were demoted while the form was open, as the form no longer lists them. */
function createUserIdsSchema(candidates: Member[]): z.ZodType<string[]> {
  const candidateIds = new Set(candidates.map((member) => member.userId));
  return z
    .array(z.string())
    .max(LIMITS.teamMemberCount, t('errors.limit_exceeded', { limit: LIMITS.teamMemberCount }))
    .transform((userIds) => userIds.filter((userId) => candidateIds.has(userId)));
}

export function createTeamFormSchema(activeMembers: Member[]): z.ZodType<TeamFormValues> {
  return z.object({
    id: z.string(),
    name: createRequiredTextSchema(LIMITS.titleLength, t('administration.teams.nameRequired')),
    managerIds: createUserIdsSchema(getCandidates(activeMembers, 'managerIds')),
    memberIds: createUserIdsSchema(getCandidates(activeMembers, 'memberIds')),
  });
}

/** A changed list is sent with its previous value, so that the server keeps other admins' edits. */
export function getTeamChanges(
  firstValues: TeamFormValues,
  values: TeamFormValues,
): Schemas['UpdateTeamInput'] {
  const changes = getChangedFields(firstValues, values);
  return {
    ...changes,
    previousManagerIds: changes.managerIds && firstValues.managerIds,
    previousMemberIds: changes.memberIds && firstValues.memberIds,
  };
}
