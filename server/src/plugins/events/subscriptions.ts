import {
  DESK_AUDIENCE,
  getCompanyAudience,
  getUserAudience,
  type Audience,
  type EventEnvelope,
  type ServerEvent,
} from '../../lib/events.ts';
import type { Account } from '../../modules/auth/schemas.ts';

export interface Subscriber {
  receiveEvent: (event: ServerEvent) => void;
}

function getAudiences({ user, company, permissions }: Account): Audience[] {
  const audiences = [getUserAudience(user.id)];
  if (permissions.includes('desk')) audiences.push(DESK_AUDIENCE);
  if (company !== null)
    audiences.push(...permissions.map((permission) => getCompanyAudience(company.id, permission)));
  return audiences;
}

/** The sockets of this process, indexed by the audiences that their accounts belong to. */
export class Subscriptions {
  private readonly accounts = new Map<Subscriber, Account>();
  private readonly subscribersByAudience = new Map<Audience, Set<Subscriber>>();

  subscribe(subscriber: Subscriber, account: Account): void {
    this.unsubscribe(subscriber);
    this.accounts.set(subscriber, account);
    for (const audience of getAudiences(account)) {
      const subscribers = this.subscribersByAudience.get(audience) ?? new Set();
      this.subscribersByAudience.set(audience, subscribers.add(subscriber));
    }
  }

  unsubscribe(subscriber: Subscriber): void {
    const account = this.accounts.get(subscriber);
    if (account === undefined) return;
    this.accounts.delete(subscriber);
    for (const audience of getAudiences(account)) {
      const subscribers = this.subscribersByAudience.get(audience);
      subscribers?.delete(subscriber);
      if (subscribers?.size === 0) this.subscribersByAudience.delete(audience);
    }
  }

  deliver({ event, audiences, excludedUserId }: EventEnvelope): void {
    const recipients = new Set(
      audiences.flatMap((audience) => [...(this.subscribersByAudience.get(audience) ?? [])]),
    );
    for (const subscriber of recipients) {
      if (this.accounts.get(subscriber)?.user.id !== excludedUserId) subscriber.receiveEvent(event);
    }
  }

  broadcast(event: ServerEvent): void {
    for (const subscriber of this.accounts.keys()) subscriber.receiveEvent(event);
  }
}
