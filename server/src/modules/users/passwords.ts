import { hash, verify } from '@node-rs/argon2';

// NFKC makes a password independent of how the keyboard composes accented characters.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize('NFKC'));
}
