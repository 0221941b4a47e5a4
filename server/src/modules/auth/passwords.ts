import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose accented characters.
const UNICODE_FORM = 'NFKC';

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, password.normalize(UNICODE_FORM));
}
