import type { KeyObject } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { z } from 'zod';
import { ApiError } from './errors.js';

export interface CallerSession {
  userId: string;
  sessionId: string;
}

const claimsSchema = z.object({ sub: z.uuid(), sid: z.uuid() });

export function signAccessToken({ userId, sessionId }: CallerSession, jwtKey: KeyObject): string {
  return jwt.sign({ sid: sessionId }, jwtKey, { subject: userId, expiresIn: '15m' });
}

export function verifyAccessToken(accessToken: string, jwtKey: KeyObject): CallerSession {
  try {
    const claims = claimsSchema.parse(jwt.verify(accessToken, jwtKey, { algorithms: ['HS256'] }));
    return { userId: claims.sub, sessionId: claims.sid };
  } catch {
    throw new ApiError(401, 'unauthenticated', 'The bearer token is missing, invalid or expired');
  }
}
