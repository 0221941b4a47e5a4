import type { Conversation, ServiceMessage, User } from '../../../src/types/api';
import { buildConversation, buildMessage } from '../../testing/factories/chat';
import { FakeReply, type FakeApi, type FakeRequest } from './fakeApi';

export interface MessageBody {
  id: string;
  text: string;
  photo?: string;
}

/** One conversation's log. A test changes `entries` and `conversation` directly. */
export class FakeChat {
  readonly entries: ServiceMessage[] = [];
  readonly conversation: Conversation = buildConversation();

  constructor(
    private readonly api: FakeApi,
    private readonly sender: User,
  ) {
    api.on('GET', '/service/conversation', () => ({
      ...this.conversation,
      lastSequence: this.entries.length,
    }));
    api.on('GET', '/service/messages', (request) => this.listMessages(request));
    api.on<MessageBody>('POST', '/service/messages', ({ body }) => this.storeMessage(body));
    api.on('POST', '/service/typing', () => new FakeReply(204));
    api.on<{ sequence: number }>('PUT', '/service/read-cursor', ({ body }) =>
      Object.assign(this.conversation, { readSequence: body.sequence }),
    );
  }

  /** Appends without an event. */
  append(overrides?: Partial<ServiceMessage>): ServiceMessage {
    const entry = buildMessage(this.entries.length + 1, overrides);
    this.entries.push(entry);
    return entry;
  }

  appendMany(count: number): void {
    for (let index = 0; index < count; index += 1) this.append();
  }

  storeMessage({ id, text }: MessageBody): ServiceMessage {
    const { id: userId, name: userName, role: userRole } = this.sender;
    const at = new Date(Date.now() + this.api.clockOffsetMs).toISOString();
    return this.append({ id, text, at, userId, userName, userRole, fromDesk: userRole === 'desk' });
  }

  private listMessages({ query }: FakeRequest): object {
    const {
      since,
      before = Infinity,
      limit,
    } = query as { since?: number; before?: number; limit: number };
    const entries = this.entries.filter(
      ({ sequence }) => sequence > (since ?? 0) && sequence < before,
    );
    return {
      items: since === undefined ? entries.slice(-limit) : entries.slice(0, limit),
      hasMore: entries.length > limit,
    };
  }
}
