import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

const REQUEST_TIMEOUT_MS = 30_000;
const RETRY_TIMEOUT_MS = 120_000;
const MAX_BACKOFF_MS = 500;
const DROPPED_RESPONSE_PCT = 3;
const ABORTED_REQUEST_PCT = 2;

/** Sends JSON or a form to a server process, once. */
export async function sendOnce(url: string, token: string, body?, timeoutMs = REQUEST_TIMEOUT_MS) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(url, {
    method: body === undefined ? 'GET' : 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
    signal: AbortSignal.timeout(timeoutMs),
  });
  return { status: response.status, text: await response.text() };
}

/**
 * Repeats a request with the same body after a network error or a 5xx, as the app's outbox does.
 * It also loses some responses, and aborts some requests so that the retry races the original.
 */
export class RetryingClient {
  readonly counts = { acknowledgedWrites: 0, droppedResponses: 0, networkErrors: 0 };
  readonly countsByStatus: Record<number, number> = {};

  constructor(private readonly pickOrigin: () => string) {}

  get(sender, path: string) {
    return this.sendUntilAcknowledged(sender.token, path);
  }

  async post(sender, path: string, body = {}) {
    const result = await this.sendUntilAcknowledged(sender.token, path, body);
    this.counts.acknowledgedWrites++;
    return result;
  }

  private async sendUntilAcknowledged(token: string, path: string, body?) {
    const deadlineMs = Date.now() + RETRY_TIMEOUT_MS;
    for (let failureCount = 0; Date.now() < deadlineMs; failureCount++) {
      const response = await this.sendUnreliably(token, path, body);
      if (response !== undefined && response.status < 500) {
        if (response.status < 300) return response.text && JSON.parse(response.text);
        throw new Error(
          `path=${path} was refused: status=${response.status} body=${response.text}`,
        );
      }
      await setTimeout(Math.min(10 * 2 ** failureCount, MAX_BACKOFF_MS));
    }
    throw new Error(`path=${path} got no acknowledgement within timeoutMs=${RETRY_TIMEOUT_MS}`);
  }

  private async sendUnreliably(token: string, path: string, body?) {
    const timeoutMs = randomInt(100) < ABORTED_REQUEST_PCT ? randomInt(2, 30) : undefined;
    try {
      const response = await sendOnce(this.pickOrigin() + path, token, body, timeoutMs);
      this.countsByStatus[response.status] = (this.countsByStatus[response.status] ?? 0) + 1;
      if (randomInt(100) >= DROPPED_RESPONSE_PCT) return response;
      this.counts.droppedResponses++;
    } catch {
      this.counts.networkErrors++;
    }
    return undefined;
  }
}
