import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { NewOutboxEntry, OutboxEntry } from '../../types/outbox';
import { getBackoffMs } from '../../utils/backoff';
import { getErrorMessage, RequestError } from '../../utils/requestError';
import { createStore } from '../../utils/store';
import type { ServerClock } from '../api/serverClock';
import type { OutboxKind, SendContext } from './outboxKind';
import type { OutboxRepository } from './outboxRepository';

const MAX_RETRY_DELAY_MS = 30_000;

interface OutboxOptions {
  kinds: OutboxKind[];
  repository: OutboxRepository;
  clock: ServerClock;
  sendContext: Omit<SendContext, 'onProgress'>;
  /** Runs between an entry's delivery and its deletion, to store what its sender cached. */
  persistResults: () => Promise<void>;
}

/**
 * A durable queue of writes, delivered at least once. A retryable error blocks the entry's queue
 * until a later attempt succeeds. Any other error marks the entry failed, and the queue continues.
 */
export class Outbox {
  readonly entries = createStore<OutboxEntry[]>([]);
  private readonly queueRuns = new Map<string, Promise<void>>();
  private readonly queueTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private lastInsert: Promise<unknown> = Promise.resolve();
  private isStopped = false;

  constructor(private readonly options: OutboxOptions) {}

  async restore(): Promise<void> {
    this.entries.set(await this.options.repository.loadEntries());
  }

  /** Resolves once the entry is stored and visible; rejects if it could not be stored. */
  enqueue<Payload>(
    kind: OutboxKind<Payload>,
    input: NewOutboxEntry<Payload>,
  ): Promise<OutboxEntry<Payload>> {
    // Inserts run in call order, so a slow photo copy cannot reorder a queue.
    const insert = this.lastInsert.then(() => this.insertEntry(kind, input));
    this.lastInsert = insert.catch(() => undefined);
    return insert;
  }

  /** Attempts every queue now, without backoff, and resolves when each is empty or blocked. */
  async flush(): Promise<void> {
    const queueKeys = new Set(this.entries.get().map((entry) => entry.queueKey));
    await Promise.all([...queueKeys].map((queueKey) => this.runQueue(queueKey, true)));
  }

  /** Clears every `notBefore`, for when the app is about to be suspended. */
  releaseHeldEntries(): void {
    this.entries.set(this.entries.get().map((entry) => ({ ...entry, notBefore: undefined })));
  }

  /** Attempts a failed or waiting entry again now. It keeps its position in the queue. */
  async retry(id: string): Promise<void> {
    const entry = this.findEntry(id);
    if (!entry || entry.status === 'sending') return;
    await this.updateAndSaveEntry(id, { status: 'pending', error: undefined, failureCount: 0 });
    void this.runQueue(entry.queueKey, true);
  }

  /** Discards an entry. Returns false if it is being sent, or has been sent. */
  async remove(id: string): Promise<boolean> {
    const entry = this.findEntry(id);
    if (!entry || entry.status === 'sending') return false;
    await this.deleteEntry(entry);
    void this.runQueue(entry.queueKey, false);
    return true;
  }

  /** Stops sending, and resolves when no insert is in progress. Stored entries are kept. */
  async stop(): Promise<void> {
    this.isStopped = true;
    this.queueTimers.forEach((timer) => clearTimeout(timer));
    await this.lastInsert;
  }

  findKind(name: string): OutboxKind | undefined {
    return this.options.kinds.find((kind) => kind.name === name);
  }

  private async insertEntry<Payload>(
    kind: OutboxKind<Payload>,
    { id = randomUUID(), ...input }: NewOutboxEntry<Payload>,
  ): Promise<OutboxEntry<Payload>> {
    if (this.isStopped) throw new Error(`Cannot enqueue kind=${kind.name}: the session has ended`);
    if (!this.findKind(kind.name)) throw new Error(`kind=${kind.name} is not in outboxKinds`);
    const existingEntry = this.findEntry(id);
    if (existingEntry) return existingEntry as OutboxEntry<Payload>;

    const entry = await this.options.repository.insertEntry<OutboxEntry<Payload>>({
      ...input,
      id,
      kind: kind.name,
      sequence: (this.entries.get().at(-1)?.sequence ?? 0) + 1,
      createdAt: this.options.clock.getNow().toISOString(),
      status: 'pending',
      failureCount: 0,
    });
    this.entries.set([...this.entries.get(), entry]);
    void this.runQueue(entry.queueKey, false);
    return entry;
  }

  /** Runs are chained, so that a queue has one request in flight at most. */
  private runQueue(queueKey: string, isForced: boolean): Promise<void> {
    const previousRun = this.queueRuns.get(queueKey) ?? Promise.resolve();
    const run = previousRun.then(() => this.drainQueue(queueKey, isForced)).catch(console.warn);
    this.queueRuns.set(queueKey, run);
    return run;
  }

  /** With `isForced`, it ignores the backoff and the offline state until an attempt fails. */
  private async drainQueue(queueKey: string, isForced: boolean): Promise<void> {
    clearTimeout(this.queueTimers.get(queueKey));
    let mustAttempt = isForced;
    while (!this.isStopped && (mustAttempt || onlineManager.isOnline())) {
      const entry = this.entries
        .get()
        .find((candidate) => candidate.queueKey === queueKey && candidate.status === 'pending');
      if (!entry) return;

      const dueAt = Math.max(entry.notBefore ?? 0, mustAttempt ? 0 : (entry.retryAt ?? 0));
      if (dueAt > Date.now()) {
        const timer = setTimeout(() => void this.runQueue(queueKey, false), dueAt - Date.now());
        this.queueTimers.set(queueKey, timer);
        return;
      }
      await this.sendEntry(entry);
      if (this.findEntry(entry.id)?.status === 'pending') mustAttempt = false;
    }
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    this.updateEntry(entry.id, { status: 'sending', retryAt: undefined });
    try {
      const kind = this.findKind(entry.kind);
      if (!kind) throw new Error(`kind=${entry.kind} is not in outboxKinds`);
      await kind.send(entry, {
        ...this.options.sendContext,
        onProgress: (uploadProgress) => this.updateEntry(entry.id, { uploadProgress }),
      });
    } catch (error) {
      if (!this.isStopped) await this.recordFailure(entry, error);
      return;
    }
    if (this.isStopped) return;
    await this.options.persistResults();
    await this.deleteEntry(entry);
  }

  private async recordFailure(entry: OutboxEntry, cause: unknown): Promise<void> {
    const requestError = cause instanceof RequestError ? cause : undefined;
    if (!requestError) console.error(`The sender of kind=${entry.kind} threw`, cause);
    const failureCount = entry.failureCount + 1;
    const error = {
      code: requestError?.code ?? 'unexpected_error',
      message: getErrorMessage(cause),
    };
    const changes = { error, failureCount, uploadProgress: undefined };

    // A 401 ends the session; the entry waits for this account's next sign-in.
    if (requestError?.isRetryable || requestError?.status === 401) {
      const delayMs = requestError.retryAfterMs ?? getBackoffMs(failureCount, MAX_RETRY_DELAY_MS);
      this.updateEntry(entry.id, { ...changes, status: 'pending', retryAt: Date.now() + delayMs });
    } else {
      await this.updateAndSaveEntry(entry.id, { ...changes, status: 'failed' });
    }
  }

  private findEntry(id: string): OutboxEntry | undefined {
    return this.entries.get().find((entry) => entry.id === id);
  }

  private updateEntry(id: string, changes: Partial<OutboxEntry>): void {
    this.entries.set(
      this.entries.get().map((entry) => (entry.id === id ? { ...entry, ...changes } : entry)),
    );
  }

  /** If the write fails, a restart restores the previous status, which loses nothing. */
  private async updateAndSaveEntry(id: string, changes: Partial<OutboxEntry>): Promise<void> {
    this.updateEntry(id, changes);
    const entry = this.findEntry(id);
    if (entry) await this.options.repository.saveEntry(entry).catch(console.warn);
  }

  /** If the deletion fails, a restart sends the entry again, which is idempotent. */
  private async deleteEntry(entry: OutboxEntry): Promise<void> {
    this.entries.set(this.entries.get().filter(({ id }) => id !== entry.id));
    await this.options.repository.deleteEntry(entry).catch(console.warn);
  }
}
