import type { Unsubscribe } from '../../src/types/dependencies';
import type {
  NotificationPermission,
  NotificationTap,
  PushMessage,
  SystemNotifier,
} from '../../src/types/push';

export class FakeNotifier implements SystemNotifier {
  permission: NotificationPermission = 'granted';
  /** What the user answers to the system's prompt. */
  promptAnswer: NotificationPermission = 'granted';
  shownMessages: PushMessage[] = [];
  private launchTap: NotificationTap | undefined;
  private tapListener: ((tap: NotificationTap) => void) | undefined;

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.permission = this.promptAnswer;
    return this.permission;
  }

  async show(message: PushMessage): Promise<void> {
    this.shownMessages.push(message);
  }

  async dismissAll(): Promise<void> {
    this.shownMessages = [];
  }

  subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe {
    this.tapListener = listener;
    if (this.launchTap) listener(this.launchTap);
    this.launchTap = undefined;
    return () => {
      this.tapListener = undefined;
    };
  }

  /** Before the app subscribes, this is the tap that launches it. */
  emitTap(tap: NotificationTap): void {
    if (this.tapListener) this.tapListener(tap);
    else this.launchTap = tap;
  }
}
