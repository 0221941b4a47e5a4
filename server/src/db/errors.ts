import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE = /^(08|53|57)/;
const SOCKET_ERROR_CODE = /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
// node-postgres gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded|timeout expired|Client has encountered a connection error)/;

/** Returns the driver's error, because Drizzle's wrapper has the bound parameters in its message. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function getViolatedConstraint(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE.test(cause.code ?? '');
  if (!(cause instanceof Error)) return false;
  const code = 'code' in cause ? String(cause.code) : '';
  return SOCKET_ERROR_CODE.test(code) || CONNECTION_ERROR_MESSAGE.test(cause.message);
}

/** Use as `query.catch(translateConstraintErrors({ constraint_name: () => refusal }))`. */
export function translateConstraintErrors(
  errorFactories: Record<string, () => Error>,
): (error: unknown) => never {
  return (error) => {
    throw errorFactories[getViolatedConstraint(error) ?? '']?.() ?? error;
  };
}
