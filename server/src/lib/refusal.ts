export type FieldErrors = Record<string, string>;

interface RefusalDetails {
  statusCode: 400 | 401 | 403 | 404 | 408 | 409 | 413 | 429 | 503;
  code: string;
  /** Shown in the app, so it is written in the user's words. */
  userMessage: string;
  fieldErrors?: FieldErrors;
  retryAfterSeconds?: number;
}

/** An expected rejection of a request. The error handler turns it into the response. */
export class Refusal extends Error {
  constructor(readonly details: RefusalDetails) {
    super(`Request refused with statusCode=${details.statusCode} code=${details.code}`);
  }
}

export function refuseInput(field: string, userMessage: string): Refusal {
  return new Refusal({
    statusCode: 400,
    code: 'invalid_input',
    userMessage,
    fieldErrors: { [field]: userMessage },
  });
}

export function refuseCredentials(userMessage = 'Your session has ended. Sign in again.'): Refusal {
  return new Refusal({ statusCode: 401, code: 'unauthorized', userMessage });
}

export function refuseAccess(userMessage = 'Your role doesn’t allow this.'): Refusal {
  return new Refusal({ statusCode: 403, code: 'forbidden', userMessage });
}

/** Also used for another company's record, so that its existence is not revealed. */
export function refuseUnknown(recordLabel: string): Refusal {
  return new Refusal({
    statusCode: 404,
    code: 'not_found',
    userMessage: `That ${recordLabel} wasn’t found.`,
  });
}

/** A business rule rejects the request. `field` names the form field that the message belongs to. */
export function refuseByRule(code: string, userMessage: string, field?: string): Refusal {
  const fieldErrors = field === undefined ? undefined : { [field]: userMessage };
  return new Refusal({ statusCode: 409, code, userMessage, fieldErrors });
}

export function refuseUnavailable(): Refusal {
  return new Refusal({
    statusCode: 503,
    code: 'service_unavailable',
    userMessage: 'Drumway is unavailable for a moment. Try again shortly.',
    retryAfterSeconds: 2,
  });
}

export function refuseMalformed(): Refusal {
  return new Refusal({
    statusCode: 400,
    code: 'malformed_request',
    userMessage: 'The request couldn’t be read. Check its address, content type and body.',
  });
}

export function requireFound<Row>(rows: Row[], recordLabel: string): Row {
  const [row] = rows;
  if (row === undefined) throw refuseUnknown(recordLabel);
  return row;
}
