import { AxiosError } from 'axios';

import { RequestError, UNEXPECTED_ERROR_MESSAGE } from '../../utils/requestError';

interface ErrorBody {
  code?: string;
  message?: string;
  fieldErrors?: Record<string, string>;
}

export function createTimeoutError(): RequestError {
  return new RequestError({
    status: null,
    code: 'timeout',
    message: 'The server is taking too long to answer. Try again.',
  });
}

/** Describes a response that a reverse proxy sent in place of the API's error body. */
function getProxyErrorMessage(status: number): string {
  if (status === 413) return 'This is too large to send.';
  if (status >= 500) return 'The server is unavailable. Try again in a moment.';
  return UNEXPECTED_ERROR_MESSAGE;
}

export function parseRequestError({ code, response }: AxiosError<ErrorBody | null>): RequestError {
  if (code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT) {
    return createTimeoutError();
  }
  if (!response) {
    return new RequestError({
      status: null,
      code: 'network_error',
      message: 'Can’t reach the server. Check your connection.',
    });
  }

  const { status, data, headers } = response;
  const retryAfterSeconds = Number(headers['retry-after']);
  return new RequestError({
    status,
    code: data?.code ?? 'unexpected_response',
    message: data?.message ?? getProxyErrorMessage(status),
    fieldErrors: data?.fieldErrors,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1_000 : undefined,
  });
}
