import { createHash, randomBytes } from 'node:crypto';

/** A session token or an ingest key. */
export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** A fast hash suffices, because a generated secret has 256 bits of entropy. */
export function hashSecret(secret: string): string {
  return createHash('sha256').update(secret).digest('hex');
}
