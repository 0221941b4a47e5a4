import { z } from 'zod';
import { isDatabaseUnavailable, unwrapQueryError } from '../db/errors.ts';
import { Refusal } from '../lib/refusal.ts';

function describeFailure(error: unknown): string {
  const cause = unwrapQueryError(error);
  if (cause instanceof Refusal) return cause.details.userMessage;
  if (cause instanceof z.ZodError) return z.prettifyError(cause);
  if (!(cause instanceof Error)) return String(cause);
  if (isDatabaseUnavailable(cause)) {
    return `Cannot reach PostgreSQL (${cause.message || 'connection refused'}). Start it, or set DATABASE_URL to its address.`;
  }
  if ('code' in cause && cause.code === 'EADDRINUSE') {
    return `The port is busy (${cause.message}). Stop the other program, or set PORT.`;
  }
  return cause.message;
}

/** Runs an entry point. A failure prints one message, without a stack trace, and exits with 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}
