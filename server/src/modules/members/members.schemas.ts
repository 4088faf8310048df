import { z } from 'zod';
import { ROLES } from '../../database/models/membership.js';
import { pageQuerySchema } from '../../http/pagination.js';
import { domainParamsSchema, idSchema, instantSchema } from '../../http/schemas.js';
import { userSchema } from '../users/users.schemas.js';

export const memberParamsSchema = domainParamsSchema.extend({ userId: idSchema });

export const listMembersQuerySchema = pageQuerySchema.extend({
  includeInactive: z.stringbool().optional(),
});

export const memberSchema = userSchema
  .omit({ id: true })
  .extend({
    userId: z.uuid(),
    domainId: z.uuid(),
    role: z.enum(ROLES),
    active: z.boolean(),
    isRemoved: z.boolean(),
    joinedAt: instantSchema,
  })
  .meta({ id: 'Member' });

export const updateMemberSchema = z.object({ role: z.enum(ROLES) });

export type ListMembersQuery = z.infer<typeof listMembersQuerySchema>;
export type MemberResponse = z.infer<typeof memberSchema>;
