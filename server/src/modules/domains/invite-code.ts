import { randomInt } from 'node:crypto';
import { LIMITS } from '../../limits.js';

// Omits 0, 1, I and O, which are easily confused when a code is read aloud or retyped.
const ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';

export function generateInviteCode(): string {
  return Array.from({ length: LIMITS.inviteCodeLength }, () =>
    ALPHABET.charAt(randomInt(ALPHABET.length)),
  ).join('');
}

export function normalizeInviteCode(code: string): string {
  return code.replace(/[\s\p{Pd}]/gu, '').toUpperCase();
}
