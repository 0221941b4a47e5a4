import { errorCodes, type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { getViolatedConstraint, isDatabaseUnavailable } from '../db/errors.ts';
import {
  Refusal,
  refuseByRule,
  refuseMalformed,
  refuseUnavailable,
  type FieldErrors,
} from '../lib/refusal.ts';

const MAX_REPORTED_ISSUE_COUNT = 20;

function refuseInvalidFields(issues: { instancePath: string; message?: string }[]): Refusal {
  const fieldErrors: FieldErrors = {};
  for (const issue of issues.slice(0, MAX_REPORTED_ISSUE_COUNT)) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || 'body';
    fieldErrors[field] ??= issue.message ?? 'This isn’t valid.';
  }
  const userMessage = [...new Set(Object.values(fieldErrors))].join(' ');
  return new Refusal({ statusCode: 400, code: 'invalid_input', userMessage, fieldErrors });
}

function classifyError(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) return refuseInvalidFields(error.validation);
  if (error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE) {
    return new Refusal({
      statusCode: 413,
      code: 'too_large',
      userMessage: 'That is too much to send at once. The limit is 1 MB.',
    });
  }
  const { statusCode }: FastifyError = error;
  // A parser's own message can quote the request, so it is not passed on.
  if (statusCode !== undefined && statusCode < 500) return refuseMalformed();
  if (isDatabaseUnavailable(error)) return refuseUnavailable();
  if (getViolatedConstraint(error)?.endsWith('_pkey')) {
    return refuseByRule('id_conflict', 'This couldn’t be saved. Start again with a new entry.');
  }
  return undefined;
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const refusal = classifyError(error);
  if (refusal === undefined) {
    request.log.error({ err: error }, 'Request failed');
    reply
      .code(500)
      .send({ code: 'internal_error', message: 'Something went wrong on our side. Try again.' });
    return;
  }

  const { statusCode, code, userMessage, fieldErrors, retryAfterSeconds } = refusal.details;
  if (statusCode === 503) request.log.warn({ err: error }, 'Service unavailable');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.code(statusCode).send({ code, message: userMessage, fieldErrors });
}
