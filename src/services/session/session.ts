import {
  focusManager,
  onlineManager,
  QueryObserver,
  type QueryClient,
} from '@tanstack/react-query';

import type { Account } from '../../types/api';
import type { AppDependencies, Unsubscribe } from '../../types/dependencies';
import { createStore, type Store } from '../../utils/store';
import { ApiClient } from '../api/apiClient';
import type { Connectivity } from '../api/connectivity';
import { EventStream } from '../api/eventStream';
import type { ServerClock } from '../api/serverClock';
import { DraftPhotoStore } from '../chat/draftPhotoStore';
import { LocationReporter } from '../driver/locationReporter';
import { Outbox } from '../outbox/outbox';
import { outboxKinds } from '../outbox/outboxKinds';
import { OutboxRepository } from '../outbox/outboxRepository';
import { PushReceiver } from '../push/pushReceiver';
import { createQueryClient } from '../query/createQueryClient';
import { QueryInvalidator } from '../query/queryInvalidator';
import { QueryPersister } from '../query/queryPersister';
import { fetchAccount } from '../resources/authApi';
import { createPushBackend } from '../resources/notificationsApi';
import { AccountStorage } from './accountStorage';
import { DraftStore } from './draftStore';
import { saveAccount } from './storedSession';

const ACCOUNT_QUERY_KEY = ['account'];

export interface SessionOptions {
  dependencies: AppDependencies;
  clock: ServerClock;
  connectivity: Connectivity;
  token: string;
  account: Account;
  onUnauthorized: () => void;
}

/** Everything that belongs to one signed-in account. It needs no React tree. */
export class Session {
  readonly userId: string;
  readonly account: Store<Account>;
  readonly client: ApiClient;
  readonly events: EventStream;
  readonly queryClient: QueryClient;
  readonly invalidator: QueryInvalidator;
  /** Erased on sign-out, and kept when the token is refused. */
  readonly storage: AccountStorage;
  readonly drafts: DraftStore;
  readonly draftPhotos: DraftPhotoStore;
  readonly outbox: Outbox;
  readonly push: PushReceiver;
  readonly location: LocationReporter;
  private readonly outboxRepository: OutboxRepository;
  private readonly persister: QueryPersister;
  private subscriptions: Unsubscribe[] = [];

  constructor(options: SessionOptions) {
    const { dependencies, account, clock } = options;
    this.userId = account.user.id;
    this.account = createStore(account);
    this.client = new ApiClient(options);
    this.events = new EventStream(options);
    this.queryClient = createQueryClient((topics) => this.invalidator.invalidateTopics(topics));
    this.invalidator = new QueryInvalidator(this.queryClient);
    this.storage = new AccountStorage(dependencies.storage, this.userId);
    this.drafts = new DraftStore(this.storage);
    this.draftPhotos = new DraftPhotoStore(this.storage, dependencies.photos, this.userId);
    this.persister = new QueryPersister(this.queryClient, this.storage, dependencies.appVersion);
    this.outboxRepository = new OutboxRepository(this.storage, dependencies.photos, this.userId);
    this.outbox = new Outbox({
      kinds: outboxKinds,
      repository: this.outboxRepository,
      clock,
      sendContext: { client: this.client, queryClient: this.queryClient },
      persistResults: () => this.persister.flush(),
    });
    this.push = new PushReceiver({
      userId: this.userId,
      gateway: dependencies.createPushGateway(createPushBackend(this.client, this.storage)),
      notifier: dependencies.notifier,
      events: this.events,
      storage: this.storage,
    });
    this.location = new LocationReporter({
      gateway: dependencies.location,
      account: this.account,
      client: this.client,
      clock,
      outbox: this.outbox,
      queryClient: this.queryClient,
      storage: this.storage,
    });
  }

  /** Loads the stored data and starts synchronizing. It does not wait for the network. */
  async start(): Promise<void> {
    await Promise.all([
      this.persister.restore(),
      this.drafts.restore(),
      this.draftPhotos.restore(),
      this.outbox.restore(),
      this.location.restore(),
    ]);
    this.subscriptions = [
      this.persister.start(),
      this.observeAccount(),
      this.events.subscribe((event) => {
        if (event.topic === 'resync') this.invalidator.invalidateAll();
        else this.invalidator.invalidateTopics([event.topic]);
      }),
      this.events.start(),
      this.push.start(),
      onlineManager.subscribe((isOnline) => {
        if (isOnline) void this.outbox.flush();
      }),
      focusManager.subscribe((isFocused) => {
        // Timers stop in the background, so nothing may be left waiting for one.
        if (!isFocused) this.outbox.releaseHeldEntries();
        void this.outbox.flush();
        void this.persister.flush();
      }),
    ];
    this.location.start();
    void this.outbox.flush();
  }

  /** Fetches the account again, after a write that changed the user or the company. */
  refreshAccount(): Promise<void> {
    return this.queryClient.refetchQueries({ queryKey: ACCOUNT_QUERY_KEY, exact: true });
  }

  /** Removes every cached query except the account's. */
  discardCachedData(): void {
    this.queryClient.removeQueries({ predicate: (query) => query.queryKey !== ACCOUNT_QUERY_KEY });
  }

  async end(): Promise<void> {
    const outboxStopped = this.outbox.stop();
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.invalidator.stop();
    await Promise.allSettled([outboxStopped, this.location.stop()]);
  }

  async eraseData(): Promise<void> {
    await this.storage.erase();
    await this.outboxRepository.deleteAllCopies();
    await this.draftPhotos.deleteAllCopies();
  }

  private observeAccount(): Unsubscribe {
    const observer = new QueryObserver(this.queryClient, {
      queryKey: ACCOUNT_QUERY_KEY,
      queryFn: () => fetchAccount(this.client),
      initialData: this.account.get(),
      meta: { topics: ['account', 'company'], persist: false },
    });
    return observer.subscribe(({ data: account }) => {
      if (!account || account === this.account.get()) return;
      this.account.set(account);
      saveAccount(this.storage, account).catch(console.warn);
    });
  }
}
