import { z } from 'zod';
import { PRESENCES } from '../../database/models/user.js';
import { createTextSchema, idSchema, titleSchema } from '../../http/schemas.js';
import { LIMITS } from '../../limits.js';

export const emailSchema = createTextSchema(LIMITS.emailLength)
  .toLowerCase()
  .regex(/^[^\s@]+@[^\s@]+$/, 'Expected an e-mail address');

export const newPasswordSchema = z
  .string()
  .min(LIMITS.passwordMinLength)
  .max(LIMITS.passwordLength);

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    displayName: z.string(),
    photoKey: z.string().nullable(),
    presence: z.enum(PRESENCES),
  })
  .meta({ id: 'User' });

export const updateProfileSchema = z
  .object({ displayName: titleSchema, presence: z.enum(PRESENCES), photoKey: idSchema.nullable() })
  .partial()
  .meta({ id: 'UpdateProfileInput' });

export const changePasswordSchema = z
  .object({
    currentPassword: z.string().min(1).max(LIMITS.passwordLength),
    newPassword: newPasswordSchema,
  })
  .meta({ id: 'ChangePasswordInput' });

export type UpdateProfileInput = z.infer<typeof updateProfileSchema>;
export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;
