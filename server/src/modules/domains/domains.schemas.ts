import { z } from 'zod';
import { ROLES } from '../../database/models/membership.js';
import {
  createTextSchema,
  currencySchema,
  instantSchema,
  titleSchema,
} from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';

export const domainNameSchema = createTextSchema(LIMITS.domainNameLength).min(
  LIMITS.domainNameMinLength,
);

export const domainSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    defaultCurrency: z.string(),
    inviteCode: z.string().optional().meta({ description: 'Present for admins only.' }),
    createdAt: instantSchema,
    role: z.enum(ROLES),
    unreadCount: z.int().meta({ description: "The caller's unread notifications." }),
    permissions: z.object({
      canAdminister: z.boolean(),
      canAssignTasks: z.boolean(),
      canReviewClaims: z.boolean(),
      canViewTeamStats: z.boolean(),
    }),
  })
  .meta({ id: 'Domain' });

export const joinDomainSchema = z.object({ code: titleSchema });

export const updateDomainSchema = z
  .object({ name: domainNameSchema, defaultCurrency: currencySchema })
  .partial()
  .meta({ id: 'UpdateDomainInput' });

export type DomainResponse = z.infer<typeof domainSchema>;
export type DomainPermissions = DomainResponse['permissions'];
export type UpdateDomainInput = z.infer<typeof updateDomainSchema>;
