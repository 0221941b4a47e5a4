import type { Unsubscribe } from '../../types/dependencies';
import type { PushBackend, PushGateway, PushHandler, PushMessage } from '../../types/push';
import { getSubjectKey } from '../../utils/notifications/pushSubject';
import { parseRecord, serializeRecord } from '../../utils/versionedRecord';

const HANDLED_IDS_KEY = 'push/handledIds';
const FORMAT_VERSION = 1;

/** Fetches from Drumway's own server. Calls of `fetchMessages` must not overlap. */
export class ServerPushGateway implements PushGateway {
  private readonly handlers = new Set<PushHandler>();
  private token: string | undefined;

  constructor(private readonly backend: PushBackend) {}

  async register(token: string): Promise<void> {
    await this.backend.registerInstallation(token);
    this.token = token;
  }

  onMessage(handler: PushHandler): Unsubscribe {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  async fetchMessages(): Promise<void> {
    const { backend, token } = this;
    if (token === undefined) throw new Error('fetchMessages was called before register(token)');
    const { items, hasMore } = await backend.fetchUndelivered(token);
    if (items.length === 0) return;
    await this.handleMessages(items);
    await backend.acknowledgeDeliveries(
      token,
      items.map(({ id }) => id),
    );
    if (hasMore) await this.fetchMessages();
  }

  /** Stores the handled ids, because the server repeats a message whose acknowledgement is lost. */
  private async handleMessages(messages: PushMessage[]): Promise<void> {
    const { storage } = this.backend;
    const storedIds = parseRecord<string[]>(FORMAT_VERSION, await storage.getItem(HANDLED_IDS_KEY));
    const handledIds = new Set(
      messages.map(({ id }) => id).filter((id) => storedIds?.includes(id)),
    );
    const latestBySubject = new Map(messages.map((message) => [getSubjectKey(message), message]));

    for (const message of latestBySubject.values()) {
      if (handledIds.has(message.id)) continue;
      await Promise.all([...this.handlers].map((handler) => handler(message)));
      handledIds.add(message.id);
      await storage.setItem(HANDLED_IDS_KEY, serializeRecord(FORMAT_VERSION, [...handledIds]));
    }
  }
}
