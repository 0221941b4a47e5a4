import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const UNAVAILABLE_SQLSTATE_PREFIXES = [
  '08', // connection_exception
  '25P03', // idle_in_transaction_session_timeout
  '3D000', // invalid_catalog_name: the database is dropped, as during a restore
  '53', // insufficient_resources
  '55000', // object_not_in_prerequisite_state: the database accepts no connections
  '57', // operator_intervention, which includes statement_timeout
];
const LOCK_NOT_AVAILABLE_SQLSTATE = '55P03';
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

export function isLockTimeout(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError && cause.code === LOCK_NOT_AVAILABLE_SQLSTATE;
}

export function isDatabaseUnavailable(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (cause instanceof pg.DatabaseError) {
    return UNAVAILABLE_SQLSTATE_PREFIXES.some((prefix) => cause.code?.startsWith(prefix));
  }
  if (!(cause instanceof Error)) return false;
  // Covers a missing Unix socket, whose code is ENOENT.
  if ('syscall' in cause && cause.syscall === 'connect') return true;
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
