import type { Credentials } from '../../types/api';
import type { SessionEndReason } from '../../types/session';
import { createStore } from '../../utils/store';
import { ApiClient } from '../api/apiClient';
import { createToken, revokeToken } from '../resources/authApi';
import { Session, type SessionOptions } from './session';
import { loadSession, saveSession, type StoredSession } from './storedSession';

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signed_out'; reason?: SessionEndReason }
  | { status: 'signed_in'; session: Session };

type SessionManagerOptions = Pick<SessionOptions, 'dependencies' | 'clock' | 'connectivity'>;

/** Starts and ends the one current session. */
export class SessionManager {
  readonly state = createStore<SessionState>({ status: 'restoring' });
  private currentSession: Session | null = null;
  private restoration: Promise<void> | undefined;

  constructor(private readonly options: SessionManagerOptions) {}

  /** Returns the current session, after restoring the stored one. Background tasks call it too. */
  async restore(): Promise<Session | null> {
    this.restoration ??= this.startStoredSession().catch((error: unknown) => {
      // The keychain is unreadable until the first unlock after a reboot; the next call retries.
      console.warn('Could not restore the session', error);
      this.restoration = undefined;
      this.state.set({ status: 'signed_out' });
    });
    await this.restoration;
    return this.currentSession;
  }

  async signIn(credentials: Credentials): Promise<void> {
    const { token, ...account } = await createToken(new ApiClient(this.options), credentials);
    await saveSession(this.options.dependencies, { token, account });
    this.restoration = Promise.resolve();
    await this.startSession({ token, account });
  }

  /** Erases the account's cache, drafts and outbox. It works without a network. */
  async signOut(): Promise<void> {
    if (this.currentSession) await this.endSession(this.currentSession, 'sign_out');
  }

  private async startStoredSession(): Promise<void> {
    const { clock, dependencies } = this.options;
    const [storedSession] = await Promise.all([loadSession(dependencies), clock.restore()]);
    if (storedSession) await this.startSession(storedSession);
    else this.state.set({ status: 'signed_out' });
  }

  private async startSession(storedSession: StoredSession): Promise<void> {
    const session: Session = new Session({
      ...this.options,
      ...storedSession,
      onUnauthorized: () => this.endSession(session, 'unauthorized').catch(console.warn),
    });
    await session.start();
    this.currentSession = session;
    this.state.set({ status: 'signed_in', session });
  }

  private async endSession(session: Session, reason: SessionEndReason): Promise<void> {
    // A late 401 for an earlier token must not end the current session.
    if (session !== this.currentSession) return;
    this.currentSession = null;
    const { tokenStore, clearFileCache } = this.options.dependencies;
    try {
      await session.end();
      await tokenStore.clear();
      if (reason === 'sign_out') {
        // Offline, the token cannot be revoked. It has been deleted here, and expires when idle.
        revokeToken(session.client).catch(() => undefined);
        await Promise.all([session.eraseData(), clearFileCache()]);
      }
    } finally {
      this.state.set({ status: 'signed_out', reason });
      session.queryClient.clear();
    }
  }
}
