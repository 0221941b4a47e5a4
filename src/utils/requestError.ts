interface RequestErrorDetails {
  status: number | null;
  code: string;
  message: string;
  fieldErrors?: Record<string, string>;
  retryAfterMs?: number;
}

export const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Try again.';

/** A failed API request. `message` and `fieldErrors` are written for the user. */
export class RequestError extends Error {
  override readonly name = 'RequestError';
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  readonly code: string;
  readonly fieldErrors: Record<string, string>;
  readonly retryAfterMs: number | undefined;

  constructor({ status, code, message, fieldErrors = {}, retryAfterMs }: RequestErrorDetails) {
    super(message);
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
    this.retryAfterMs = retryAfterMs;
  }

  /** Whether the same request can succeed later without a change. */
  get isRetryable(): boolean {
    return this.status === null || this.status === 408 || this.status === 429 || this.status >= 500;
  }
}

/** Returns text for the user. Only a RequestError has a message that is fit to show. */
export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : UNEXPECTED_ERROR_MESSAGE;
}
