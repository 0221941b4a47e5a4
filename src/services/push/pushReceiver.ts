import { focusManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { KeyValueStorage, Unsubscribe } from '../../types/dependencies';
import type { PushGateway, PushMessage, SystemNotifier } from '../../types/push';
import { getSubjectKey } from '../../utils/notifications/pushSubject';
import { RequestError } from '../../utils/requestError';
import { createStore } from '../../utils/store';
import { parseRecord, serializeRecord } from '../../utils/versionedRecord';
import type { EventStream } from '../api/eventStream';

const TOKEN_KEY = 'push/installationToken';
const FORMAT_VERSION = 1;

interface PushReceiverOptions {
  userId: string;
  gateway: PushGateway;
  notifier: SystemNotifier;
  events: EventStream;
  storage: KeyValueStorage;
}

/** Shows an account's messages: as banners in the foreground, else as system notifications. */
export class PushReceiver {
  /** The messages that wait for the in-app banner, oldest first. */
  readonly banners = createStore<PushMessage[]>([]);
  private isRegistered = false;
  private currentFetch = Promise.resolve();
  private nextFetch: Promise<void> | undefined;

  constructor(private readonly options: PushReceiverOptions) {}

  /** Returns the function that stops receiving and removes the account's system notifications. */
  start(): Unsubscribe {
    const { gateway, notifier, events } = this.options;
    const subscriptions = [
      gateway.onMessage((message) => this.showMessage(message)),
      events.subscribe(({ topic }) => {
        if (topic === 'notifications' || topic === 'resync') void this.receive();
      }),
      focusManager.subscribe((isFocused) => {
        if (isFocused) void this.receive();
      }),
    ];
    void this.receive();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      notifier.dismissAll().catch(console.warn);
    };
  }

  /**
   * Fetches and shows the undelivered messages. It never rejects: they stay on the server for the
   * next call. A fetch in progress may have missed a message, so one more follows it.
   */
  receive(): Promise<void> {
    this.nextFetch ??= this.currentFetch.then(() => {
      this.nextFetch = undefined;
      this.currentFetch = this.fetchMessages().catch((error: unknown) => {
        if (!(error instanceof RequestError)) console.warn('Could not show a notification', error);
      });
      return this.currentFetch;
    });
    return this.nextFetch;
  }

  dismissBanner(messageId: string): void {
    this.banners.set(this.banners.get().filter(({ id }) => id !== messageId));
  }

  private async fetchMessages(): Promise<void> {
    const { gateway } = this.options;
    if (!this.isRegistered) await gateway.register(await this.loadToken());
    this.isRegistered = true;
    await gateway.fetchMessages();
  }

  private async loadToken(): Promise<string> {
    const { storage } = this.options;
    const storedToken = parseRecord<string>(FORMAT_VERSION, await storage.getItem(TOKEN_KEY));
    if (storedToken) return storedToken;
    const token = randomUUID();
    await storage.setItem(TOKEN_KEY, serializeRecord(FORMAT_VERSION, token));
    return token;
  }

  private async showMessage(message: PushMessage): Promise<void> {
    const { notifier, userId } = this.options;
    // Without the permission the system would drop the message, so it waits for a banner instead.
    if (!focusManager.isFocused() && (await notifier.getPermission()) === 'granted') {
      await notifier.show(message, userId);
      return;
    }
    const subjectKey = getSubjectKey(message);
    const otherBanners = this.banners.get().filter((each) => getSubjectKey(each) !== subjectKey);
    this.banners.set([...otherBanners, message]);
  }
}
