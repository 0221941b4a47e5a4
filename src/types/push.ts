import type { AccountNotification, UndeliveredNotifications } from './api';
import type { KeyValueStorage, Unsubscribe } from './dependencies';

export type PushMessage = AccountNotification;
export type PushSubject = Pick<PushMessage, 'type' | 'subjectId'>;
export type PushHandler = (message: PushMessage) => Promise<void>;

/** Delivers one account's notifications to this installation. */
export interface PushGateway {
  /** `token` identifies the installation. It receives the notifications created from now on. */
  register(token: string): Promise<void>;
  /** A message counts as delivered once `handler` resolves. */
  onMessage(handler: PushHandler): Unsubscribe;
  /** Passes the waiting messages to the handlers. No vendor pushes them, so the app must ask. */
  fetchMessages(): Promise<void>;
}

/** What a gateway may use of the signed-in account. */
export interface PushBackend {
  storage: KeyValueStorage;
  registerInstallation(token: string): Promise<void>;
  fetchUndelivered(token: string): Promise<UndeliveredNotifications>;
  acknowledgeDeliveries(token: string, notificationIds: string[]): Promise<void>;
}

/** `blocked` can be changed only in the system's settings. */
export type NotificationPermission = 'granted' | 'requestable' | 'blocked';

export interface NotificationTap extends PushSubject {
  userId: string;
}

/** The operating system's notification centre. */
export interface SystemNotifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Replaces an earlier notification about the same subject. */
  show(message: PushMessage, userId: string): Promise<void>;
  dismissAll(): Promise<void>;
  /** Reports each tap once, starting with one that launched the app. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe;
}
