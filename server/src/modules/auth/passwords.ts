import { hash, verify } from '@node-rs/argon2';
import fastq from 'fastq';
import { refuseUnavailable } from '../../lib/refusal.ts';

// Keyboards differ in how they compose accented characters.
const UNICODE_FORM = 'NFKC';
/** Leaves threads of libuv's pool to photo encoding and compression. */
const VERIFICATION_CONCURRENCY = 2;
/** A longer queue would outlast the app's request timeout. */
export const MAX_QUEUED_VERIFICATION_COUNT = 500;

const verificationQueue = fastq.promise(
  ({ passwordHash, password }: { passwordHash: string; password: string }) =>
    verify(passwordHash, password.normalize(UNICODE_FORM)),
  VERIFICATION_CONCURRENCY,
);

export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(UNICODE_FORM));
}

/** Call it before opening a transaction: it can wait for other sign-ins. */
export async function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  if (verificationQueue.length() >= MAX_QUEUED_VERIFICATION_COUNT) throw refuseUnavailable();
  return verificationQueue.push({ passwordHash, password });
}
