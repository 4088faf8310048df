import { createHash, createHmac, randomBytes, type KeyObject } from 'node:crypto';

export function generateRefreshToken(): string {
  return randomBytes(32).toString('base64url');
}

/** The successor is deterministic, so a delayed duplicate of a refresh can't invalidate it. */
export function deriveNextRefreshToken(refreshToken: string, key: KeyObject): string {
  return createHmac('sha256', key).update(`refresh-token:${refreshToken}`).digest('base64url');
}

export function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}
