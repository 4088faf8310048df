import { z } from 'zod';
import { LIMITS } from '../../limits.js';
import { emailSchema, userSchema } from '../users/users.schemas.js';

const MAX_REFRESH_TOKEN_LENGTH = 200;

export const loginSchema = z
  .object({ email: emailSchema, password: z.string().min(1).max(LIMITS.passwordLength) })
  .meta({ id: 'LoginInput' });

export const refreshTokenSchema = z.object({
  refreshToken: z.string().min(1).max(MAX_REFRESH_TOKEN_LENGTH),
});

export const authenticationSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string(), user: userSchema })
  .meta({ id: 'Authentication' });

export type LoginInput = z.infer<typeof loginSchema>;
export type AuthenticationResponse = z.infer<typeof authenticationSchema>;
