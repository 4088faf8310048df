import { z } from 'zod';
import {
  createIdListSchema,
  domainParamsSchema,
  idSchema,
  instantSchema,
  titleSchema,
} from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';

const userIdsSchema = createIdListSchema(LIMITS.teamMemberCount);

export const teamParamsSchema = domainParamsSchema.extend({ teamId: idSchema });

export const teamSchema = z
  .object({
    id: z.uuid(),
    domainId: z.uuid(),
    name: z.string(),
    managerIds: z.array(z.uuid()),
    memberIds: z.array(z.uuid()),
    createdAt: instantSchema,
  })
  .meta({ id: 'Team' });

export const createTeamSchema = z
  .object({
    id: idSchema.optional(),
    name: titleSchema,
    managerIds: userIdsSchema.default([]),
    memberIds: userIdsSchema.default([]),
  })
  .meta({ id: 'CreateTeamInput' });

const previousUserIdsSchema = userIdsSchema.meta({
  description:
    'The list before the edit. If given, only the additions and removals are applied, so that concurrent edits are kept.',
});

export const updateTeamSchema = z
  .object({
    name: titleSchema,
    managerIds: userIdsSchema,
    memberIds: userIdsSchema,
    previousManagerIds: previousUserIdsSchema,
    previousMemberIds: previousUserIdsSchema,
  })
  .partial()
  .meta({ id: 'UpdateTeamInput' });

export type CreateTeamInput = z.infer<typeof createTeamSchema>;
export type UpdateTeamInput = z.infer<typeof updateTeamSchema>;
