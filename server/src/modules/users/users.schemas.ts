import { z } from 'zod';
import { PRESENCES } from '../../database/models/user.js';
import { createTextSchema } from '../../http/schemas.js';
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
