import { randomInt } from 'node:crypto';
import { DatabaseProxy } from '../support/databaseProxy.ts';
import { startServerProcess } from '../support/serverProcess.ts';

export const POOL_SIZE = 5;
export const DATABASE_TIMEOUT_MS = 2_000;

/** One compiled server process, and the proxy through which it reaches PostgreSQL. */
class ClusterNode {
  /** Undefined while the process is down, so that no request goes to a port that it has freed. */
  process: Awaited<ReturnType<typeof startServerProcess>> | undefined;
  readonly proxy: DatabaseProxy;

  constructor(databaseUrl: string) {
    this.proxy = new DatabaseProxy(databaseUrl);
  }

  async startProcess() {
    this.process = await startServerProcess(this.proxy.url, {
      DATABASE_POOL_SIZE: String(POOL_SIZE),
      DATABASE_TIMEOUT_MS: String(DATABASE_TIMEOUT_MS),
    });
  }

  async killProcess() {
    const runningProcess = this.process;
    this.process = undefined;
    await runningProcess?.stop('SIGKILL');
  }
}

/** Two server processes on one database. */
export class Cluster {
  readonly nodes: ClusterNode[];

  constructor(databaseUrl: string) {
    this.nodes = [new ClusterNode(databaseUrl), new ClusterNode(databaseUrl)];
  }

  async start() {
    for (const node of this.nodes) {
      await node.proxy.start();
      await node.startProcess();
    }
  }

  async stop() {
    for (const node of this.nodes) {
      await node.killProcess();
      await node.proxy.stop();
    }
  }

  getOrigins() {
    return this.nodes.flatMap((node) => node.process?.origin ?? []);
  }

  /** Picks a running process at random, as a load balancer without sticky sessions does. */
  pickOrigin() {
    const origins = this.getOrigins();
    return origins[randomInt(origins.length)];
  }
}
