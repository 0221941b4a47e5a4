import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

const COMMIT_COMMAND_TAG = 'COMMIT\0';

interface Link {
  sockets: Socket[];
  isSilent: boolean;
}

/** A loopback TCP proxy that injects network faults between one server and PostgreSQL. */
export class DatabaseProxy {
  url!: string;
  droppedCommitCount = 0;
  private mode: 'forward' | 'refuse' | 'silence' = 'forward';
  private pendingCommitDropCount = 0;
  private readonly links = new Set<Link>();
  private readonly server = createServer({ noDelay: true }, (socket) => this.accept(socket));

  constructor(private readonly databaseUrl: string) {}

  async start() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(this.databaseUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    this.url = url.href;
    return this;
  }

  async stop() {
    this.cutConnections();
    await once(this.server.close(), 'close');
  }

  cutConnections() {
    for (const link of this.links) this.cut(link);
  }

  /** Cuts the open connections, and resets new ones until `restore`. */
  refuse() {
    this.mode = 'refuse';
    this.cutConnections();
  }

  /** Passes on neither data nor a close, like a lost route. Open connections never recover. */
  silence() {
    this.mode = 'silence';
    for (const link of this.links) link.isSilent = true;
  }

  restore() {
    this.mode = 'forward';
  }

  /** Lets the next `count` transactions commit, and cuts their connections instead of confirming. */
  dropCommitResponses(count: number) {
    this.pendingCommitDropCount = count;
  }

  private accept(client: Socket) {
    if (this.mode === 'refuse') return client.resetAndDestroy();
    const { hostname, port } = new URL(this.databaseUrl);
    const link = { sockets: [client], isSilent: this.mode === 'silence' };
    this.links.add(link);

    if (!link.isSilent) {
      const database = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
      link.sockets.push(database);
      client.on('data', (chunk) => link.isSilent || database.write(chunk));
      database.on('data', (chunk) => link.isSilent || this.forwardResponse(link, chunk));
    }
    for (const socket of link.sockets) {
      // A 'close' event follows every error.
      socket.on('error', () => {}).on('close', () => link.isSilent || this.cut(link));
    }
  }

  private forwardResponse(link: Link, chunk: Buffer) {
    if (this.pendingCommitDropCount > 0 && chunk.includes(COMMIT_COMMAND_TAG)) {
      this.pendingCommitDropCount--;
      this.droppedCommitCount++;
      this.cut(link);
    } else {
      link.sockets[0].write(chunk);
    }
  }

  private cut(link: Link) {
    this.links.delete(link);
    for (const socket of link.sockets) socket.destroy();
  }
}
